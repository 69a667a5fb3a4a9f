import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import FormScreen from "../../components/form/FormScreen";
import SubmitButton from "../../components/form/SubmitButton";
import TextField from "../../components/form/TextField";
import InterviewStep from "../../components/interviews/InterviewStep";
import QueryGate from "../../components/layout/QueryGate";
import MeetingFields from "../../components/meetings/MeetingFields";
import Button from "../../components/ui/Button";
import Notice from "../../components/ui/Notice";
import { INTERVIEW_KINDS } from "../../constants/interviews";
import { combineQueries } from "../../hooks/useCachedQuery";
import { useIsOnline } from "../../hooks/useConnection";
import { useMeetingForm } from "../../hooks/useMeetingForm";
import { useMeeting } from "../../hooks/useMeetings";
import { useSnapshot } from "../../hooks/useRecordForm";
import { useSelfChecks } from "../../hooks/useSelfChecks";
import { useWorker } from "../../hooks/useWorkers";
import {
  getEntryStep,
  hasInterviewIssues,
  isInterviewComplete,
  isMeetingCorrection,
} from "../../utils/meetingForm";

function MeetingForm({ worker, currentMeeting, taskId, interviewKind }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const meeting = useSnapshot(currentMeeting);
  const form = useMeetingForm({ worker, meeting, taskId });
  const values = useWatch({ control: form.control });
  const selfCheckQuery = useSelfChecks(worker.id, meeting?.id);
  const [step, setStep] = useState(interviewKind ? getEntryStep(values, interviewKind) : null);
  if (step) {
    return (
      <InterviewStep
        form={form}
        worker={worker}
        selfCheckQuery={selfCheckQuery}
        step={step}
        onStepChange={setStep}
      />
    );
  }

  function openInterview(kind) {
    form.prefillSupervisor();
    setStep(getEntryStep(values, kind));
  }

  const isCorrection = Boolean(meeting) && (!interviewKind || isMeetingCorrection(meeting, values));
  const hasIssues = values.issuesFound || hasInterviewIssues(values);
  const canPrint =
    isOnline && !meeting && !hasIssues && INTERVIEW_KINDS.every((kind) => isInterviewComplete(values, kind));
  const footer = (
    <>
      <SubmitButton form={form} label={t("common:save")} />
      {canPrint && (
        <Button
          variant="tonal"
          icon="print"
          label={t("interviewsOffice:saveAndPrint")}
          onPress={form.submitAndPrint}
        />
      )}
    </>
  );

  return (
    <FormScreen
      form={form}
      title={t(isCorrection ? "meetings:correct" : "meetings:recordAction")}
      eyebrow={worker.displayName}
      audience={t("meetings:audience")}
      footer={footer}
    >
      <MeetingFields values={values} onOpenInterview={openInterview} />
      {isCorrection && meeting.supervisorInterview?.isShared && (
        <Notice icon="people" message={t("interviewsOffice:shared.hint")} />
      )}
      {isCorrection && <TextField name="correctionReason" label={t("meetings:fields.correctionReason")} />}
    </FormScreen>
  );
}

/**
 * Route params: `workerId`; `taskId` to complete a booking; `meetingId` to correct a meeting, and with it
 * `interviewKind` to add a missing interview.
 */
export default function MeetingFormScreen({ route }) {
  const { t } = useTranslation();
  const { workerId, meetingId, taskId, interviewKind } = route.params;
  const query = combineQueries([useWorker(workerId), useMeeting(meetingId)], (worker, currentMeeting) => ({
    worker,
    currentMeeting,
  }));
  return (
    <QueryGate skeletonShape="form" query={query} title={t("meetings:recordAction")}>
      {(records) => <MeetingForm {...records} taskId={taskId} interviewKind={interviewKind} />}
    </QueryGate>
  );
}
