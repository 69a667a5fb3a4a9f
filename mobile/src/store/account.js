// Starts, restores and ends the signed-in state.
import { getAdapters } from "../adapters/registry";
import { abortDownloads } from "../api/files";
import { INTERFACE_LANGUAGES } from "../i18n/languages";
import { reportError } from "../utils/errors";

import { clearDeviceNotifications } from "./deviceNotifications";
import { closeDialog } from "./dialog";
import { loadDrafts, unloadDrafts } from "./drafts";
import { loadOutbox, unloadOutbox } from "./outbox";
import { resetOutboxRetries } from "./outboxSender";
import { queryClient } from "./queryClient";
import { getSessionUserId, session$ } from "./session";
import { loadSettings, setDeviceLanguage } from "./settings";
import { restoreStartupQueries } from "./startupQueries";
import {
  buildDeviceKey,
  buildUserKey,
  eraseCaches,
  listKeys,
  readJson,
  removeKeys,
  writeJson,
} from "./storage";
import { watchUploads } from "./uploads";

const USER_KEY = buildDeviceKey("user");

async function activateSession(user, token) {
  await Promise.all([loadOutbox(user.id), loadDrafts(user.id)]);
  watchUploads();
  session$.set({ user, token, isTokenRejected: false });
}

/** Rejects if the secure store cannot be read, which is not a sign-out. */
export async function restoreSession() {
  const [user] = await Promise.all([readJson(USER_KEY), loadSettings()]);
  // The iOS keychain survives a reinstall, so a token without a stored user is ignored.
  const token = user && (await getAdapters().tokenStore.readToken());
  if (!token) return;
  await activateSession(user, token);
  await restoreStartupQueries().catch(reportError);
}

/** @param {import("../api/schema").components["schemas"]["SignInResponse"]} response */
export async function completeSignIn({ user, token }, language = user.language) {
  await getAdapters().tokenStore.writeToken(token);
  await writeJson(USER_KEY, user);
  if (INTERFACE_LANGUAGES.includes(language)) await setDeviceLanguage(language);
  await activateSession(user, token);
}

export async function updateSessionToken(token) {
  session$.token.set(token);
  await getAdapters().tokenStore.writeToken(token);
}

export async function updateSessionUser(user) {
  if (user.id !== getSessionUserId()) return;
  session$.user.set(user);
  await writeJson(USER_KEY, user);
}

/** Ends the session and erases what the server can supply again. The outbox and drafts stay stored. */
export async function resetAccountState() {
  session$.assign({ user: null, token: null });
  closeDialog();
  resetOutboxRetries();
  unloadOutbox();
  unloadDrafts();
  abortDownloads();
  queryClient.clear();
  await Promise.all([
    removeKeys([USER_KEY]),
    eraseCaches(),
    clearDeviceNotifications(),
    getAdapters().tokenStore.deleteToken(),
    getAdapters().fileStore.eraseTemporaryFiles(),
  ]);
}

/** Like resetAccountState, and also erases the user's unsent data. */
export async function eraseAccountData(userId = getSessionUserId()) {
  await resetAccountState();
  await removeKeys(await listKeys(buildUserKey(userId, "")));
  await getAdapters().fileStore.eraseUploads(userId);
  session$.isTokenRejected.set(false);
}
