/** In a mesh a phone encodes its video once per peer, so a larger call is audio-only. */
export const MAX_VIDEO_PARTICIPANT_COUNT = 6;

export const MAX_VIDEO_BITS_PER_SECOND = 400_000;

export const VIDEO_CONSTRAINTS = { width: 640, height: 480, frameRate: 20 };
