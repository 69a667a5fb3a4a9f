/** A desktop browser has no haptic engine. */
export async function playSelectionFeedback() {}
