import { useTranslation } from "react-i18next";

import BuddyProfilePanel from "../../components/buddies/BuddyProfilePanel";
import NoBuddyMessage from "../../components/buddies/NoBuddyMessage";
import VisitLogList from "../../components/buddies/VisitLogList";
import WorkerRequestSection from "../../components/buddies/WorkerRequestSection";
import QueryGate from "../../components/layout/QueryGate";
import Screen from "../../components/layout/Screen";
import { useBuddyPairs } from "../../hooks/useBuddyPairs";
import { useCurrentUser } from "../../hooks/useSession";
import { listActivePairs } from "../../utils/buddies";

export default function BuddyScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();

  function renderHeader(pairs) {
    const [pair] = listActivePairs(pairs);
    return (
      <>
        {pair ? <BuddyProfilePanel pair={pair} /> : <NoBuddyMessage pairs={pairs} />}
        <WorkerRequestSection workerId={user.id} />
      </>
    );
  }

  return (
    <QueryGate query={useBuddyPairs(user.id)} title={t("buddy:title")}>
      {(pairs) => (
        <Screen title={t("buddy:title")}>
          <VisitLogList workerId={user.id} header={renderHeader(pairs)} />
        </Screen>
      )}
    </QueryGate>
  );
}
