// The Date header has one-second resolution and arrives late, so a smaller difference is noise.
const MIN_OFFSET_CHANGE_MS = 5000;

let serverOffsetMs = 0;

/** The phone's time, corrected by its last known offset from the server's. */
export const getNow = () => new Date(Date.now() + serverOffsetMs);

/** Returns whether `offsetMs` differed enough from the current offset to replace it. */
export function updateServerOffset(offsetMs) {
  const hasChanged = Math.abs(offsetMs - serverOffsetMs) >= MIN_OFFSET_CHANGE_MS;
  if (hasChanged) serverOffsetMs = offsetMs;
  return hasChanged;
}
