import { AccessibilityInfo } from "react-native";

/**
 * `aria-live` works only on Android and `role="alert"` announces nothing on a phone, so messages are posted.
 * With `queue`, VoiceOver finishes its current speech first, so that several errors are all read.
 */
export function announceMessage(message) {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
