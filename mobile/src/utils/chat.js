import i18n from "../i18n";

/** A message as the current user reads it: a quick phrase is in their language. */
export function getMessageText({ kind, body, phraseKey }) {
  if (kind === "text") return body;
  return kind === "phrase"
    ? i18n.t(`domain:quickPhrases.${phraseKey}`)
    : i18n.t(`domain:messageKinds.${kind}`);
}

export const getThreadTitle = (thread) => thread.peer?.displayName ?? i18n.t("chat:supportTeam");

export function getThreadCaption({ kind, peer, isClosed }, user) {
  if (kind === "direct") {
    const isBuddy = !isClosed && ![user.role, peer.role].includes("staff");
    return i18n.t(isBuddy ? "chat:buddy" : `common:roles.${peer.role}`);
  }
  return peer ? i18n.t("chatOffice:caseThread") : i18n.t("chat:allStaff");
}

export function getThreadAudience({ kind, peer }) {
  if (kind === "direct") return i18n.t("chat:audience.direct");
  return peer ? i18n.t("common:audience.workerAndStaff") : i18n.t("chat:audience.case");
}
