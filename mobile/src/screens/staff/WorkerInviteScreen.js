import { useTranslation } from "react-i18next";

import InviteIssuer from "../../components/invites/InviteIssuer";
import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import QueryContent from "../../components/ui/QueryContent";
import { createWorkerInvite, useWorker } from "../../hooks/useWorkers";

export default function WorkerInviteScreen({ route }) {
  const { t } = useTranslation();
  const query = useWorker(route.params.workerId);
  return (
    <Screen title={t("workersOffice:invite.title")} eyebrow={query.data?.displayName}>
      <ScrollBody>
        <QueryContent query={query}>
          {(worker) => <InviteIssuer person={worker} onIssue={createWorkerInvite} />}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
