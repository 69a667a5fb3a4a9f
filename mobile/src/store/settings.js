// Settings of the device, which outlive a sign-out.
import i18n from "../i18n";
import { updateServerOffset } from "../utils/clock";
import { reportError } from "../utils/errors";

import { buildDeviceKey, readJson, writeJson } from "./storage";

// changeLanguage re-renders every translated component, even for the current language.
async function applyLanguage(language) {
  if (language !== i18n.language) await i18n.changeLanguage(language);
}

export async function loadSettings() {
  const [language, clockOffsetMs] = await Promise.all(
    ["language", "clock-offset"].map(buildDeviceKey).map(readJson),
  );
  if (language) await applyLanguage(language);
  updateServerOffset(clockOffsetMs ?? 0);
}

export async function setDeviceLanguage(language) {
  await applyLanguage(language);
  await writeJson(buildDeviceKey("language"), language);
}

export function recordServerTime(serverTimestamp) {
  const offsetMs = serverTimestamp - Date.now();
  if (updateServerOffset(offsetMs)) writeJson(buildDeviceKey("clock-offset"), offsetMs).catch(reportError);
}
