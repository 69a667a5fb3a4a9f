import { useTranslation } from "react-i18next";

import CaseloadNotice from "../../components/deadlines/CaseloadNotice";
import DeadlineNotice from "../../components/deadlines/DeadlineNotice";
import ListBody from "../../components/layout/ListBody";
import Screen from "../../components/layout/Screen";
import ReadinessPanel from "../../components/records/ReadinessPanel";
import WorkerGapsCard from "../../components/records/WorkerGapsCard";
import Avatar from "../../components/ui/Avatar";
import ListRow from "../../components/ui/ListRow";
import RowGroup from "../../components/ui/RowGroup";
import SectionHeading from "../../components/ui/SectionHeading";
import StateMessage from "../../components/ui/StateMessage";
import { useUnreadyWorkers } from "../../hooks/useInspection";
import { useCurrentUser } from "../../hooks/useSession";
import { joinDetails } from "../../utils/text";

export default function ReadinessScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useUnreadyWorkers();
  const header = (
    <>
      <ReadinessPanel />
      <DeadlineNotice />
      <CaseloadNotice />
      <RowGroup>
        <ListRow
          icon="print"
          title={t("recordsOffice:documents.consultationLog")}
          subtitle={t("recordsOffice:documents.consultationLogHint")}
          onPress={() => navigation.navigate("PrintPeriod")}
        />
        <ListRow
          icon="time"
          title={t("recordsOffice:timeline.title")}
          subtitle={t("recordsOffice:timeline.organisationHint")}
          onPress={() => navigation.navigate("Timeline")}
        />
      </RowGroup>
      <SectionHeading title={t("recordsOffice:readiness.missing")} />
    </>
  );

  function renderWorker(worker) {
    const workerRow = (
      <ListRow
        leading={<Avatar name={worker.displayName} userId={worker.id} />}
        title={worker.displayName}
        subtitle={joinDetails(worker.caseNumber, worker.employerName)}
        onPress={() => navigation.navigate("WorkerCase", { workerId: worker.id, tab: "records" })}
      />
    );
    return <WorkerGapsCard worker={worker} header={workerRow} />;
  }

  return (
    <Screen title={t("recordsOffice:readiness.title")} eyebrow={user.orgName}>
      <ListBody
        query={query}
        header={header}
        empty={
          <StateMessage
            icon="shield-checkmark"
            tone="success"
            title={t("recordsOffice:readiness.emptyTitle")}
            message={t("recordsOffice:readiness.emptyMessage")}
          />
        }
        renderRecord={renderWorker}
      />
    </Screen>
  );
}
