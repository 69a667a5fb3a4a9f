// A browser tab keeps its socket open in the background, so it has nothing to poll.
export function defineBackgroundTask() {}

export async function startBackgroundTask() {}

export async function stopBackgroundTask() {}
