import { deleteAccount, deleteSession, fetchSessions, putEmail } from "../api/account";
import { eraseAccountData, updateSessionUser } from "../store/account";
import { refetchAfterWrite } from "../store/onlineWrites";
import { getSessionUserId } from "../store/session";
import { getJapanToday } from "../utils/dates";
import { applyPendingMutations } from "../utils/pendingMutations";

import { downloadFile, saveFile } from "./useFiles";
import { useResourceEntries } from "./useOutbox";
import { useRecordList } from "./useRecordList";
import { useCurrentUser } from "./useSession";

export { requestEmailChange } from "../api/account";

/** The signed-in user, with the outbox's unsent changes applied. */
export const useProfile = () => applyPendingMutations([useCurrentUser()], useResourceEntries("me"))[0];

export async function changeEmail(email, code) {
  await updateSessionUser(await refetchAfterWrite(putEmail({ email, code }), "me"));
}

export const useDevices = () => useRecordList({ resource: "sessions", fetchPage: fetchSessions });

export const signOutDevice = (sessionId) => refetchAfterWrite(deleteSession(sessionId), "sessions");

export async function downloadAccountData() {
  const name = `otonari-${getJapanToday()}.json`;
  await saveFile(await downloadFile({ path: "/me/export", name, mimeType: "application/json" }));
}

export async function deleteOwnAccount() {
  // The server closes the socket, which may end the local session before the response arrives.
  const userId = getSessionUserId();
  try {
    await deleteAccount();
  } catch (error) {
    if (error.code !== "session_changed") throw error;
  }
  await eraseAccountData(userId);
}
