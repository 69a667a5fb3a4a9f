// The AsyncStorage layout. docs/architecture.md describes the format and its versioning.
import AsyncStorage from "@react-native-async-storage/async-storage";

import i18n from "../i18n";
import { UserFacingError } from "../utils/errors";

const KEY_PREFIX = "otonari:v1";

export const buildDeviceKey = (name) => `${KEY_PREFIX}:device:${name}`;

export const buildUserKey = (userId, name) => `${KEY_PREFIX}:${userId}:${name}`;

export async function listKeys(prefix) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeKeys(keys) {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export async function listCacheKeys() {
  return (await listKeys(KEY_PREFIX)).filter((key) => key.split(":")[3] === "cache");
}

export const eraseCaches = async () => removeKeys(await listCacheKeys());

export const readJson = async (key) => JSON.parse(await AsyncStorage.getItem(key));

/** Writes data of which the phone holds the only copy. If storage is full, the cache is evicted for it. */
export async function writeJson(key, value) {
  const writeValue = () => AsyncStorage.setItem(key, JSON.stringify(value));
  try {
    await writeValue().catch(() => eraseCaches().then(writeValue));
  } catch (error) {
    throw new UserFacingError(i18n.t("common:errors.storageFull"), { cause: error });
  }
}
