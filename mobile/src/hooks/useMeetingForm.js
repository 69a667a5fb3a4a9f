import { useNavigation } from "@react-navigation/native";
import isEmpty from "lodash/isEmpty";
import { useRef } from "react";

import { INTERVIEW_KINDS } from "../constants/interviews";
import i18n from "../i18n";
import { getItemNumber, listIncompleteItems } from "../utils/interviews";
import {
  buildMeetingFormValues,
  buildMeetingRequestValues,
  fillSupervisorDetails,
  hasInterviewIssues,
  isInterviewComplete,
  isMeetingCorrection,
} from "../utils/meetingForm";
import { buildMeetingPrintParams } from "../utils/meetings";

import { correctMeeting, createMeeting, defineMeetingList } from "./useMeetings";
import { useRecordForm } from "./useRecordForm";
import { useRecordList } from "./useRecordList";

function validateAnswers(answers) {
  const incompleteItems = listIncompleteItems(answers);
  if (isEmpty(answers) || incompleteItems.length === 0) return null;
  return i18n.t("interviewsOffice:unfinished", { numbers: incompleteItems.map(getItemNumber).join(", ") });
}

/**
 * The form that records a meeting, or changes `meeting` if it is not null. It adds `submitAndPrint`
 * and `prefillSupervisor`.
 */
export function useMeetingForm({ worker, meeting, taskId }) {
  const navigation = useNavigation();
  const earlierMeetings = useRecordList(defineMeetingList(worker.id)).data ?? [];
  const shouldPrintRef = useRef(false);

  function openNextScreen({ recordId: meetingId, status }, values) {
    const needsReport = (values.issuesFound || hasInterviewIssues(values)) && !meeting?.issuesFound;
    const hasInterview = INTERVIEW_KINDS.some((kind) => isInterviewComplete(values, kind));
    if (meeting || !hasInterview) {
      if (needsReport) navigation.replace("ViolationReport", { meetingId });
      else navigation.goBack();
      return;
    }
    navigation.replace("MeetingDetail", { workerId: worker.id, meetingId });
    if (needsReport) navigation.navigate("ViolationReport", { meetingId });
    else if (shouldPrintRef.current && status === "saved")
      navigation.navigate("PrintPreview", buildMeetingPrintParams(meetingId));
  }

  const form = useRecordForm({
    schemaName: "MeetingUpdate",
    defaultValues: buildMeetingFormValues(worker, meeting),
    getRequiredFields: (values) =>
      meeting && isMeetingCorrection(meeting, values) ? ["correctionReason"] : [],
    validate: (values) => ({
      workerAnswers: validateAnswers(values.workerAnswers),
      supervisorAnswers: validateAnswers(values.supervisorAnswers),
    }),
    onSave(values, formContext) {
      const requestValues = buildMeetingRequestValues(values);
      return meeting
        ? correctMeeting(
            meeting,
            { ...requestValues, correctionReason: values.correctionReason },
            formContext,
          )
        : createMeeting(worker, { ...requestValues, taskId }, formContext);
    },
    onSaved: openNextScreen,
  });

  async function submitAndPrint() {
    shouldPrintRef.current = true;
    await form.submit();
    shouldPrintRef.current = false;
  }

  // These are not default values, so that the form opens without waiting for earlierMeetings.
  function prefillSupervisor() {
    const { supervisorInterview, supervisorAnswers } = form.getValues();
    if (isEmpty(supervisorAnswers))
      form.setValue("supervisorInterview", fillSupervisorDetails(supervisorInterview, earlierMeetings));
  }

  return { ...form, submitAndPrint, prefillSupervisor };
}
