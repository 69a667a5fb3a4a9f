import { useTranslation } from "react-i18next";

import PairedWorkerCard from "../../components/buddies/PairedWorkerCard";
import VisitLogList from "../../components/buddies/VisitLogList";
import QueryGate from "../../components/layout/QueryGate";
import Screen from "../../components/layout/Screen";
import StateMessage from "../../components/ui/StateMessage";
import { useBuddyPairs } from "../../hooks/useBuddyPairs";
import { listActivePairs } from "../../utils/buddies";

export default function BuddiesScreen({ navigation }) {
  const { t } = useTranslation();
  const title = t("buddyOffice:buddies");

  function renderPairs(pairs) {
    if (pairs.length === 0) return <StateMessage icon="heart" message={t("buddyOffice:noBuddies")} />;
    return pairs.map((pair) => <PairedWorkerCard key={pair.id} pair={pair} />);
  }

  return (
    <QueryGate skeletonShape="cards" query={useBuddyPairs()} title={title}>
      {(pairs) => (
        <Screen title={title}>
          <VisitLogList
            header={renderPairs(listActivePairs(pairs))}
            onEdit={(visitLog) => navigation.navigate("VisitLogForm", { visitLogId: visitLog.id })}
          />
        </Screen>
      )}
    </QueryGate>
  );
}
