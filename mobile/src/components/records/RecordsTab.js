import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useDeadlines } from "../../hooks/useDeadlines";
import { useUnreadyWorkers } from "../../hooks/useInspection";
import DeadlineRow from "../deadlines/DeadlineRow";
import ListRow from "../ui/ListRow";
import Notice from "../ui/Notice";
import QueryContent from "../ui/QueryContent";
import RowGroup from "../ui/RowGroup";
import SectionHeading from "../ui/SectionHeading";

import ResidenceSection from "./ResidenceSection";
import WorkerGapsCard from "./WorkerGapsCard";

export default function RecordsTab({ worker: { id: workerId } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deadlinesQuery = useDeadlines({ workerId, isClosed: false });
  const readinessQuery = useUnreadyWorkers(workerId);

  function renderDeadlines(deadlines) {
    if (deadlines.length === 0) return <Notice tone="success" message={t("deadlinesOffice:emptyTitle")} />;
    return (
      <RowGroup>
        {deadlines.map((deadline) => (
          <DeadlineRow key={deadline.id} deadline={deadline} hidesOwner />
        ))}
      </RowGroup>
    );
  }

  function renderGaps([unreadyWorker]) {
    if (unreadyWorker) return <WorkerGapsCard worker={unreadyWorker} />;
    return <Notice tone="success" message={t("recordsOffice:readiness.emptyTitle")} />;
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="print"
          title={t("recordsOffice:documents.ledger")}
          subtitle={t("recordsOffice:documents.ledgerHint")}
          onPress={() => navigation.navigate("PrintPeriod", { workerId })}
        />
        <ListRow
          icon="time"
          title={t("recordsOffice:timeline.title")}
          subtitle={t("recordsOffice:timeline.caseHint")}
          onPress={() => navigation.navigate("Timeline", { workerId })}
        />
      </RowGroup>
      <ResidenceSection workerId={workerId} />
      <SectionHeading title={t("deadlinesOffice:title")} />
      <QueryContent query={deadlinesQuery} isInline skeletonRowCount={1}>
        {renderDeadlines}
      </QueryContent>
      <SectionHeading title={t("recordsOffice:readiness.missing")} />
      <QueryContent query={readinessQuery} isInline skeletonRowCount={1}>
        {renderGaps}
      </QueryContent>
    </>
  );
}
