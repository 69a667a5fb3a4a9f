// A desktop browser routes sound itself, and keeps the screen on while a video plays.

export async function enterCallMode() {}

export async function exitCallMode() {}
