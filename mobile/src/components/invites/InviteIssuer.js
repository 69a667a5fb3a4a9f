import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../hooks/useConnection";
import { requestConfirmation } from "../../hooks/useFeedback";
import NeedsConnection from "../ui/NeedsConnection";
import StateMessage from "../ui/StateMessage";

import InviteCodeCard from "./InviteCodeCard";

/** Creates and shows an invite code for `person`, a worker or a user. `onIssue` resolves to the invite. */
export default function InviteIssuer({ person, onIssue }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [invite, setInvite] = useState(null);
  const hasSignedIn = Boolean(person.firstSignedInAt);

  async function issueInvite() {
    const warning = {
      title: t("workersOffice:invite.reset.title"),
      message: t("workersOffice:invite.reset.message"),
      confirmLabel: t("workersOffice:invite.reset.confirm"),
      isDestructive: true,
    };
    if (hasSignedIn && !(await requestConfirmation(warning))) return;
    setInvite(await onIssue(person.id));
  }

  if (invite) return <InviteCodeCard invite={invite} language={person.language} />;
  if (!isOnline) return <NeedsConnection />;
  if (hasSignedIn && person.email) {
    return (
      <StateMessage
        icon="mail"
        tone="success"
        title={t("workersOffice:invite.signedIn")}
        message={t("workersOffice:invite.recoverByEmail")}
      />
    );
  }
  return (
    <StateMessage
      icon="qr-code"
      title={t(hasSignedIn ? "workersOffice:invite.signedIn" : "workersOffice:invite.notSignedIn")}
      message={t(hasSignedIn ? "workersOffice:invite.lostPhone" : "workersOffice:invite.explanation")}
      actionLabel={t("workersOffice:invite.create")}
      onAction={issueInvite}
    />
  );
}
