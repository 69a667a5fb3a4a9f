import { useState } from "react";
import { useTranslation } from "react-i18next";

import InviteCodeCard from "../../components/invites/InviteCodeCard";
import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import NeedsConnection from "../../components/ui/NeedsConnection";
import QueryContent from "../../components/ui/QueryContent";
import StateMessage from "../../components/ui/StateMessage";
import { useIsOnline } from "../../hooks/useConnection";
import { requestConfirmation } from "../../hooks/useFeedback";
import { createWorkerInvite, useWorker } from "../../hooks/useWorkers";

export default function WorkerInviteScreen({ route }) {
  const { t } = useTranslation();
  const query = useWorker(route.params.workerId);
  const isOnline = useIsOnline();
  const [invite, setInvite] = useState(null);

  async function issueInvite(worker) {
    const warning = {
      title: t("workers:invite.reset.title"),
      message: t("workers:invite.reset.message"),
      confirmLabel: t("workers:invite.reset.confirm"),
      isDestructive: true,
    };
    if (worker.firstSignedInAt && !(await requestConfirmation(warning))) return;
    setInvite(await createWorkerInvite(worker.id));
  }

  function renderContent(worker) {
    if (invite) return <InviteCodeCard invite={invite} language={worker.language} />;
    if (!isOnline) return <NeedsConnection />;
    if (worker.firstSignedInAt && worker.email) {
      return (
        <StateMessage
          icon="mail"
          tone="success"
          title={t("workers:invite.signedIn")}
          message={t("workers:invite.recoverByEmail")}
        />
      );
    }
    return (
      <StateMessage
        icon="qr-code"
        title={t(worker.firstSignedInAt ? "workers:invite.signedIn" : "workers:invite.notSignedIn")}
        message={t(worker.firstSignedInAt ? "workers:invite.lostPhone" : "workers:invite.explanation")}
        actionLabel={t("workers:invite.create")}
        onAction={() => issueInvite(worker)}
      />
    );
  }

  return (
    <Screen title={t("workers:invite.title")} eyebrow={query.data?.displayName}>
      <ScrollBody>
        <QueryContent query={query}>{renderContent}</QueryContent>
      </ScrollBody>
    </Screen>
  );
}
