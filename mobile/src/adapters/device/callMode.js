import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import InCallManager from "react-native-incall-manager";

const KEEP_AWAKE_TAG = "call";

/** Keeps the screen on, and routes sound to a headset or the loudspeaker instead of the earpiece. */
export async function enterCallMode() {
  InCallManager.start({ media: "video" });
  await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
}

export async function exitCallMode() {
  InCallManager.stop();
  await deactivateKeepAwake(KEEP_AWAKE_TAG);
}
