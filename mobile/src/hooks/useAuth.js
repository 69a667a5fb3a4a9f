import { useSelector } from "@legendapp/state/react";

import { getAdapters } from "../adapters/registry";
import { redeemInviteCode, revokeToken, verifyEmailCode } from "../api/auth";
import i18n from "../i18n";
import { completeSignIn, eraseAccountData } from "../store/account";
import { requestConfirmation } from "../store/dialog";
import { getOutboxEntries } from "../store/outbox";
import { session$ } from "../store/session";
import { reportError } from "../utils/errors";

import { updateAccount } from "./useAccount";

export { requestEmailCode } from "../api/auth";

export const useIsSessionExpired = () => useSelector(session$.isTokenRejected);

/**
 * Signs in with an email code, or with an invite code when `email` is absent.
 * A `chosenLanguage` from the sign-in screen replaces the account's language.
 */
export async function signIn({ email, code, chosenLanguage }) {
  const body = { code, deviceName: getAdapters().environment.deviceName };
  const response = await (email ? verifyEmailCode({ ...body, email }) : redeemInviteCode(body));
  await completeSignIn(response, chosenLanguage);
  if (chosenLanguage) await updateAccount(response.user, { language: chosenLanguage });
}

export async function confirmSignOut() {
  const unsentCount = getOutboxEntries().length;
  const consequences = [
    unsentCount > 0 && i18n.t("auth:signOut.unsentWarning", { count: unsentCount }),
    i18n.t(session$.user.peek().email ? "auth:signOut.message" : "auth:signOut.noEmailWarning"),
  ];
  const isConfirmed = await requestConfirmation({
    title: i18n.t("auth:signOut.title"),
    message: consequences.filter(Boolean).join("\n\n"),
    confirmLabel: i18n.t("auth:signOut.action"),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  // Not awaited, so that signing out works offline too.
  revokeToken().catch(reportError);
  await eraseAccountData();
}
