import { useTranslation } from "react-i18next";

import MeetingInterviews from "../../components/interviews/MeetingInterviews";
import SelfCheckSummary from "../../components/interviews/SelfCheckSummary";
import MenuButton from "../../components/layout/MenuButton";
import QueryGate from "../../components/layout/QueryGate";
import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import MeetingCard from "../../components/meetings/MeetingCard";
import MeetingStateTag from "../../components/meetings/MeetingStateTag";
import ReportSummary from "../../components/meetings/ReportSummary";
import FailedChanges from "../../components/outbox/FailedChanges";
import Button from "../../components/ui/Button";
import ButtonRow from "../../components/ui/ButtonRow";
import DetailRow from "../../components/ui/DetailRow";
import Notice from "../../components/ui/Notice";
import QueryStatus from "../../components/ui/QueryStatus";
import RowGroup from "../../components/ui/RowGroup";
import { useMeetingWithReport } from "../../hooks/useMeetings";
import { getMeetingState, buildMeetingPrintParams } from "../../utils/meetings";

export default function MeetingDetailScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { workerId, meetingId } = route.params;
  const query = useMeetingWithReport({ workerId, meetingId });
  const formatFinding = (isFound) =>
    t(isFound ? "interviewsOffice:findings.yes" : "interviewsOffice:findings.no");

  const menuItems = [
    {
      label: t("meetings:correct"),
      icon: "create",
      onPress: () => navigation.navigate("MeetingForm", { workerId, meetingId }),
    },
    {
      label: t("meetings:void.title"),
      icon: "close-circle",
      tone: "danger",
      onPress: () => navigation.navigate("MeetingVoid", { meetingId }),
    },
  ];

  function renderMeeting(meeting) {
    const isVoided = meeting.status === "voided";
    const openReport = () =>
      navigation.navigate("ViolationReport", { meetingId, reportId: meeting.report?.id });
    const reportButton = (
      <Button
        icon="flag"
        label={t(meeting.report ? "meetings:report.edit" : "meetings:report.write")}
        onPress={openReport}
      />
    );
    const footer = (
      <ButtonRow>
        <Button
          variant="outline"
          icon="print"
          label={t("interviewsOffice:print")}
          onPress={() => navigation.navigate("PrintPreview", buildMeetingPrintParams(meetingId))}
        />
        {meeting.issuesFound && reportButton}
      </ButtonRow>
    );
    return (
      <Screen
        title={t("meetings:record")}
        eyebrow={meeting.workerName}
        headerAction={!isVoided && <MenuButton title={t("meetings:record")} items={menuItems} />}
        footer={!isVoided && footer}
      >
        <ScrollBody isRefreshable>
          <QueryStatus query={query} />
          <FailedChanges recordId={meetingId} />
          <MeetingCard meeting={meeting}>
            <MeetingStateTag meeting={meeting} />
          </MeetingCard>
          {getMeetingState(meeting) === "open" && <Notice tone="warning" message={t("meetings:staysOpen")} />}
          <MeetingInterviews meeting={meeting} />
          <RowGroup>
            <DetailRow
              label={t("interviewsOffice:findings.issuesFound")}
              value={formatFinding(meeting.issuesFound)}
            />
            {!meeting.reportId && (
              <DetailRow
                label={t("interviewsOffice:findings.reportNeeded")}
                value={formatFinding(meeting.reportNeeded)}
              />
            )}
            {meeting.correctionReason && (
              <DetailRow
                label={t(isVoided ? "common:reason" : "meetings:fields.correctionReason")}
                value={meeting.correctionReason}
              />
            )}
          </RowGroup>
          {meeting.report && <ReportSummary report={meeting.report} />}
          <SelfCheckSummary workerId={workerId} meetingId={meetingId} />
        </ScrollBody>
      </Screen>
    );
  }

  return (
    <QueryGate query={query} title={t("meetings:record")}>
      {renderMeeting}
    </QueryGate>
  );
}
