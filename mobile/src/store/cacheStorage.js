// The query persister's storage: keyed by user, and bounded, because Android allows 6 MB in total.
import AsyncStorage from "@react-native-async-storage/async-storage";
import sortBy from "lodash/sortBy";

import { getSessionUserId } from "./session";
import { buildUserKey, listCacheKeys, listKeys, removeKeys } from "./storage";

const MAX_ENTRY_LENGTH = 500_000;
const MAX_TOTAL_LENGTH = 2_500_000;
const TRIM_INTERVAL_LENGTH = 500_000;

// Starts at the threshold, so that every launch trims once.
let lengthWrittenSinceTrim = TRIM_INTERVAL_LENGTH;

const buildCacheKey = (key) => buildUserKey(getSessionUserId(), `cache:${key}`);

const parseUpdateTime = (serializedQuery) => Number(/"dataUpdatedAt":(\d+)/.exec(serializedQuery)?.[1] ?? 0);

async function evictOldestEntries() {
  const entries = await AsyncStorage.multiGet(await listCacheKeys());
  let totalLength = 0;
  const excessEntries = sortBy(entries, ([, value]) => -parseUpdateTime(value)).filter(([, value]) => {
    totalLength += value?.length ?? 0;
    return totalLength > MAX_TOTAL_LENGTH;
  });
  await removeKeys(excessEntries.map(([key]) => key));
}

/** Returns `[key, value]` for each of `storageKeys` that exists, without the key's user prefix. */
async function readEntries(storageKeys) {
  const prefix = buildCacheKey("");
  const entries = await AsyncStorage.multiGet(storageKeys);
  return entries.filter(([, value]) => value).map(([key, value]) => [key.slice(prefix.length), value]);
}

export const cacheStorage = {
  getItem: (key) => AsyncStorage.getItem(buildCacheKey(key)),
  getUpdateTime: (key) => AsyncStorage.getItem(buildCacheKey(key)).then(parseUpdateTime),
  removeItem: (key) => AsyncStorage.removeItem(buildCacheKey(key)),
  getItems: (keys) => readEntries(keys.map(buildCacheKey)),
  entries: async () => readEntries(await listKeys(buildCacheKey(""))),
  async setItem(key, value) {
    if (!getSessionUserId() || value.length > MAX_ENTRY_LENGTH) return;
    await AsyncStorage.setItem(buildCacheKey(key), value);
    lengthWrittenSinceTrim += value.length;
    if (lengthWrittenSinceTrim >= TRIM_INTERVAL_LENGTH) {
      lengthWrittenSinceTrim = 0;
      await evictOldestEntries();
    }
  },
};
