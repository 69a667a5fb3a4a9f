import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { useIsDueDatePending } from "../../hooks/useOutbox";
import { getCountryName } from "../../utils/countries";
import { getJapanToday } from "../../utils/dates";
import { formatDate, formatFullDate } from "../../utils/formatDates";
import { getLastMeetingDate, getMeetingUrgency } from "../../utils/meetingDue";
import { joinDetails } from "../../utils/text";
import { needsArrivalConfirmation } from "../../utils/workerLifecycle";
import SyncTag from "../outbox/SyncTag";
import Card from "../ui/Card";
import PersonHeader from "../ui/PersonHeader";
import Row from "../ui/Row";
import Tag from "../ui/Tag";
import Typography from "../ui/Typography";

import MeetingDueTag from "./MeetingDueTag";

function StatusTag({ worker }) {
  const { t } = useTranslation();
  if (worker.employmentStatus === "departed")
    return <Tag tone="neutral" icon="remove-circle-outline" label={t("workersOffice:statuses.departed")} />;
  if (needsArrivalConfirmation(worker) && getMeetingUrgency(worker.meetingDueDate) !== "overdue")
    return <Tag tone="warning" icon="airplane" label={t("lifecycleOffice:arrival.title")} />;
  if (!worker.meetingDueDate)
    return <Tag tone="neutral" icon="help-circle-outline" label={t("workersOffice:needsArrivalDate")} />;
  if (worker.employmentStatus === "pre_entry" && getMeetingUrgency(worker.meetingDueDate) === "on_track") {
    return <Tag icon="airplane" label={t("workersOffice:statuses.pre_entry")} />;
  }
  return <MeetingDueTag dueDate={worker.meetingDueDate} />;
}

// The dashboard renders again for every refetch and for each character typed in its search field.
const MemoizedWorkerCard = memo(function MemoizedWorkerCard({ worker }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDueDatePending = useIsDueDatePending(worker.id);
  const dueDateKey =
    getMeetingUrgency(worker.meetingDueDate) === "overdue" ? "workersOffice:wasDue" : "workersOffice:due";
  const dueDateText = worker.meetingDueDate && t(dueDateKey, { date: formatDate(worker.meetingDueDate) });
  const meetingLines = [
    isDueDatePending ? t("workersOffice:dueDatePending") : dueDateText,
    worker.nextMeetingAt && t("workersOffice:bookedFor", { date: formatDate(worker.nextMeetingAt) }),
    !getLastMeetingDate(worker) && !isDueDatePending && t("workersOffice:noMeetingYet"),
  ].filter(Boolean);
  const dateLines = worker.supportEndedOn ? [formatFullDate(worker.supportEndedOn)] : meetingLines;

  return (
    <Card onPress={() => navigation.navigate("WorkerCase", { workerId: worker.id })}>
      <PersonHeader
        hasChevron
        name={worker.displayName}
        userId={worker.id}
        subtitle={joinDetails(getCountryName(worker.nationality), worker.caseNumber)}
      />
      <Row isSpread>
        <View style={styles.tags}>
          <SyncTag record={worker}>
            <StatusTag worker={worker} />
          </SyncTag>
          {worker.pendingReportCount > 0 && (
            <Tag tone="warning" icon="flag" label={t("workersOffice:filters.to_report")} />
          )}
        </View>
        <View style={styles.dates}>
          {dateLines.map((line) => (
            <Typography key={line} variant="secondary">
              {line}
            </Typography>
          ))}
        </View>
      </Row>
    </Card>
  );
});

/** Opens the worker's case. The key renews the urgency and the dates when the day changes. */
export default function WorkerCard({ worker }) {
  return <MemoizedWorkerCard key={getJapanToday()} worker={worker} />;
}

const styles = StyleSheet.create({
  tags: { flexShrink: 1, alignItems: "flex-start", gap: spacing.xs },
  dates: { flexShrink: 1, alignItems: "flex-end" },
});
