import { useTranslation } from "react-i18next";

import StaffPairCard from "../../components/buddies/StaffPairCard";
import VisitLogList from "../../components/buddies/VisitLogList";
import WorkerRequestSection from "../../components/buddies/WorkerRequestSection";
import QueryGate from "../../components/layout/QueryGate";
import Screen from "../../components/layout/Screen";
import Button from "../../components/ui/Button";
import StateMessage from "../../components/ui/StateMessage";
import { useBuddyPairs } from "../../hooks/useBuddyPairs";
import { useWorker } from "../../hooks/useWorkers";

const isCurrentPair = (pair) => pair.status !== "ended";

export default function BuddyPairingScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { workerId } = route.params;
  const worker = useWorker(workerId).data;

  function renderHeader(pairs) {
    const currentPairs = pairs.filter(isCurrentPair);
    return (
      <>
        {currentPairs.length === 0 && (
          <StateMessage
            icon="heart"
            title={t("buddyOffice:pairing.none")}
            message={t("buddyOffice:pairing.empty.active")}
          />
        )}
        {currentPairs.map((pair) => (
          <StaffPairCard key={pair.id} pair={pair} />
        ))}
        <WorkerRequestSection workerId={workerId} />
      </>
    );
  }

  const renderFooter = (pairs) => (
    <Button
      variant={pairs.some(isCurrentPair) ? "tonal" : "primary"}
      icon="person-add"
      label={t("buddyOffice:candidates.title")}
      onPress={() => navigation.navigate("BuddyCandidates", { workerId })}
    />
  );
  return (
    <QueryGate query={useBuddyPairs(workerId)} title={t("buddy:title")}>
      {(pairs) => (
        <Screen title={t("buddy:title")} eyebrow={worker?.displayName} footer={renderFooter(pairs)}>
          <VisitLogList workerId={workerId} header={renderHeader(pairs)} />
        </Screen>
      )}
    </QueryGate>
  );
}
