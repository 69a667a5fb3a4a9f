import { AppState, PermissionsAndroid, Platform } from "react-native";
import BackgroundService from "react-native-background-actions";
import InCallManager from "react-native-incall-manager";

import { colors } from "../../constants/theme";
import i18n from "../../i18n";

// Android 12. From this API level, InCallManager ignores a Bluetooth headset without BLUETOOTH_CONNECT.
const BLUETOOTH_PERMISSION_API_LEVEL = 31;

let isInCall = false;

/**
 * In the background, Android stops timers and silences the microphone unless a foreground service runs.
 * plugins/withCallService.js declares its type. iOS needs only the "audio" background mode.
 */
function startForegroundService() {
  const runUntilStopped = () => new Promise(() => {});
  return BackgroundService.start(runUntilStopped, {
    taskName: "call",
    taskTitle: i18n.t("rooms:inProgress"),
    taskDesc: "",
    taskIcon: { name: "notification_icon", type: "drawable" },
    color: colors.primary,
    foregroundServiceType: ["microphone"],
  });
}

/** Keeps the screen on and the call running, and routes sound to a headset or else the loudspeaker. */
export async function enterCallMode() {
  const isAndroid = Platform.OS === "android";
  isInCall = true;
  if (isAndroid && Platform.Version >= BLUETOOTH_PERMISSION_API_LEVEL) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
  }
  // The call may have ended during the permission prompt.
  if (!isInCall) return;
  InCallManager.start({ media: "video" });
  // Android throws a SecurityException if a microphone service starts in the background.
  if (isAndroid && AppState.currentState !== "background") await startForegroundService();
}

export async function exitCallMode() {
  isInCall = false;
  InCallManager.stop();
  if (Platform.OS === "android") await BackgroundService.stop();
}
