/** A browser announces the "alert" and "status" roles by itself. */
export function announceMessage() {}
