import { useTranslation } from "react-i18next";

import JobChangeDetails from "../../components/jobChange/JobChangeDetails";
import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import QueryContent from "../../components/ui/QueryContent";
import { useJobChangeCase } from "../../hooks/useJobChangeCases";
import { useCurrentUser } from "../../hooks/useSession";

export default function JobChangeCaseScreen({ route }) {
  const { t } = useTranslation();
  const isStaff = useCurrentUser().role === "staff";
  const query = useJobChangeCase(route.params.caseId);
  return (
    <Screen title={t("duties:workerNames.job_change")} eyebrow={isStaff && query.data?.workerName}>
      <ScrollBody isRefreshable>
        <QueryContent query={query} skeletonShape="detail">
          {(jobChange) => <JobChangeDetails jobChange={jobChange} />}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
