import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ElapsedDaysTag from "../../components/compliance/ElapsedDaysTag";
import RemindButton from "../../components/compliance/RemindButton";
import QueryGate from "../../components/layout/QueryGate";
import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import ListRow from "../../components/ui/ListRow";
import Notice from "../../components/ui/Notice";
import RowGroup from "../../components/ui/RowGroup";
import SectionHeading from "../../components/ui/SectionHeading";
import ContactCard from "../../components/users/ContactCard";
import MeetingDueTag from "../../components/workers/MeetingDueTag";
import { useComplianceRow } from "../../hooks/useCompliance";
import { formatDate, formatFullDate } from "../../utils/formatDates";
import { getMeetingUrgency } from "../../utils/meetingDue";

function ComplianceDetail({ row }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const needsMeeting = ["overdue", "due_soon"].includes(getMeetingUrgency(row.meetingDueDate));

  return (
    <Screen title={row.displayName} eyebrow={row.orgName} footer={needsMeeting && <RemindButton row={row} />}>
      <ScrollBody isRefreshable>
        <RowGroup>
          <ListRow
            icon="calendar"
            title={t("duties:staffNames.meeting")}
            subtitle={t("workersOffice:due", { date: formatDate(row.meetingDueDate) })}
            trailing={<MeetingDueTag dueDate={row.meetingDueDate} />}
          />
          <ListRow
            icon="time"
            title={t("adminOffice:compliance.sinceLastMeeting")}
            subtitle={
              row.lastMeetingDate
                ? formatFullDate(row.lastMeetingDate)
                : t("adminOffice:compliance.sinceArrival")
            }
            trailing={<ElapsedDaysTag row={row} />}
          />
        </RowGroup>
        {row.remindedAt && (
          <Notice
            icon="notifications"
            message={t("adminOffice:compliance.remindedOn", { date: formatDate(row.remindedAt) })}
          />
        )}
        <SectionHeading title={t("adminOffice:supportLead")} />
        {row.supportLead ? (
          <ContactCard person={row.supportLead} subtitle={row.orgName} />
        ) : (
          <Notice
            tone="warning"
            message={t("adminOffice:organisations.noLeadMessage")}
            actionLabel={t("common:view")}
            onAction={() => navigation.navigate("Organisation", { orgId: row.orgId })}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

export default function ComplianceDetailScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryGate query={useComplianceRow(route.params.workerId)} title={t("adminOffice:compliance.title")}>
      {(row) => <ComplianceDetail row={row} />}
    </QueryGate>
  );
}
