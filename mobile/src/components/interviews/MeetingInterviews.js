import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { INTERVIEW_KINDS } from "../../constants/interviews";
import { formatDate } from "../../utils/formatDates";
import { isMeetingIncomplete, listFollowUpItems } from "../../utils/interviews";
import Notice from "../ui/Notice";
import RowGroup from "../ui/RowGroup";
import SectionHeading from "../ui/SectionHeading";

import InterviewRow from "./InterviewRow";

/** A recorded meeting's two interviews, and the follow-up tasks that they suggest. */
export default function MeetingInterviews({ meeting }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: meetingId, workerId } = meeting;
  const isVoided = meeting.status === "voided";

  function renderRow(kind) {
    const interview = meeting[`${kind}Interview`];
    if (!interview) {
      const openForm = () => navigation.navigate("MeetingForm", { workerId, meetingId, interviewKind: kind });
      return <InterviewRow key={kind} kind={kind} onPress={isVoided ? undefined : openForm} />;
    }
    return (
      <InterviewRow
        key={kind}
        kind={kind}
        answers={interview.answers}
        subtitle={formatDate(interview.heldOn)}
        onPress={() => navigation.navigate("InterviewDetail", { meetingId, kind })}
      />
    );
  }

  function renderFollowUp(item) {
    const topic = t(`domain:interviewItems.${item}`);
    const params = {
      workerId,
      category: "procedures",
      title: t("interviewsOffice:followUp.taskTitle", { topic }),
    };
    return (
      <Notice
        key={item}
        icon="heart"
        message={t("interviewsOffice:followUp.message", { topic })}
        actionLabel={t("interviewsOffice:followUp.action")}
        onAction={() => navigation.navigate("TaskCreate", params)}
      />
    );
  }

  return (
    <>
      <SectionHeading title={t("interviewsOffice:heading")} />
      {isMeetingIncomplete(meeting) && (
        <Notice tone="warning" message={t("interviewsOffice:incompleteHint")} />
      )}
      <RowGroup>{INTERVIEW_KINDS.map(renderRow)}</RowGroup>
      {!isVoided && listFollowUpItems(meeting).map(renderFollowUp)}
    </>
  );
}
