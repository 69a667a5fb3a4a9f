// Unsaved form input. Drafts are loaded at sign-in so that a form can read its own synchronously.
import { getSessionUserId } from "./session";
import { buildUserKey, listKeys, readJson, removeKeys, writeJson } from "./storage";

const draftsByStorageKey = new Map();

const buildStorageKey = (draftKey) => buildUserKey(getSessionUserId(), `draft:${draftKey}`);

export async function loadDrafts(userId) {
  for (const key of await listKeys(buildUserKey(userId, "draft:"))) {
    draftsByStorageKey.set(key, await readJson(key));
  }
}

export const unloadDrafts = () => draftsByStorageKey.clear();

export const getDraft = (draftKey) => draftsByStorageKey.get(buildStorageKey(draftKey));

export async function saveDraft(draftKey, draft) {
  if (!getSessionUserId()) return;
  draftsByStorageKey.set(buildStorageKey(draftKey), draft);
  await writeJson(buildStorageKey(draftKey), draft);
}

export async function deleteDraft(draftKey) {
  draftsByStorageKey.delete(buildStorageKey(draftKey));
  await removeKeys([buildStorageKey(draftKey)]);
}
