import { useTranslation } from "react-i18next";

import DocumentsTab from "../../components/attachments/DocumentsTab";
import HousingTab from "../../components/housing/HousingTab";
import JobChangeTab from "../../components/jobChange/JobChangeTab";
import QueryGate from "../../components/layout/QueryGate";
import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import MeetingsTab from "../../components/meetings/MeetingsTab";
import RecordsTab from "../../components/records/RecordsTab";
import TasksTab from "../../components/tasks/TasksTab";
import TabStrip from "../../components/ui/TabStrip";
import CaseMenuButton from "../../components/workers/CaseMenuButton";
import CaseNotices from "../../components/workers/CaseNotices";
import CaseSummaryPanel from "../../components/workers/CaseSummaryPanel";
import { useWorker } from "../../hooks/useWorkers";

const TAB_COMPONENTS = {
  tasks: TasksTab,
  meetings: MeetingsTab,
  housing: HousingTab,
  job_change: JobChangeTab,
  documents: DocumentsTab,
  records: RecordsTab,
};

/** Route params: `workerId`, and optionally the `tab` to open. */
export default function WorkerCaseScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useWorker(route.params.workerId);
  const { tab = "tasks" } = route.params;
  const TabComponent = TAB_COMPONENTS[tab];
  const tabOptions = Object.keys(TAB_COMPONENTS).map((value) => ({
    value,
    label: t(`workersOffice:tabs.${value}`),
  }));

  return (
    <QueryGate query={query} title={t("workersOffice:case")}>
      {(worker) => (
        <Screen
          title={worker.displayName}
          eyebrow={worker.caseNumber}
          headerAction={<CaseMenuButton worker={worker} />}
        >
          <ScrollBody isRefreshable>
            <CaseSummaryPanel worker={worker} />
            <CaseNotices worker={worker} />
            <TabStrip
              options={tabOptions}
              value={tab}
              onChange={(value) => navigation.setParams({ tab: value })}
            />
            <TabComponent worker={worker} />
          </ScrollBody>
        </Screen>
      )}
    </QueryGate>
  );
}
