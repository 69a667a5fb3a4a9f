import { useNavigation, useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { formatDate } from "../../utils/formatDates";
import { needsArrivalConfirmation } from "../../utils/workerLifecycle";
import FailedChanges from "../outbox/FailedChanges";
import Notice from "../ui/Notice";

/** What the case needs from staff next. */
export default function CaseNotices({ worker }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMeetingsTab = useRoute().params.tab === "meetings";
  const needsInvite = worker.isActive && !worker.firstSignedInAt && worker.employmentStatus !== "departed";
  return (
    <>
      <FailedChanges recordId={worker.id} />
      {needsArrivalConfirmation(worker) && (
        <Notice
          tone="warning"
          icon="airplane"
          message={t("lifecycleOffice:arrival.prompt", { date: formatDate(worker.arrivalDate) })}
          actionLabel={t("lifecycleOffice:arrival.title")}
          onAction={() => navigation.navigate("ArrivalConfirmation", { workerId: worker.id })}
        />
      )}
      {worker.pendingReportCount > 0 && !isMeetingsTab && (
        <Notice
          tone="warning"
          icon="flag"
          message={t("lifecycleOffice:reportPending")}
          actionLabel={t("common:view")}
          onAction={() => navigation.setParams({ tab: "meetings" })}
        />
      )}
      {worker.isActive === false && <Notice tone="neutral" message={t("lifecycleOffice:accountDeleted")} />}
      {needsInvite && (
        <Notice
          icon="phone-portrait-outline"
          message={t("workersOffice:invite.notSignedIn")}
          actionLabel={t("workersOffice:invite.action")}
          onAction={() => navigation.navigate("WorkerInvite", { workerId: worker.id })}
        />
      )}
    </>
  );
}
