import { usePreventRemove } from "@react-navigation/native";
import isEmpty from "lodash/isEmpty";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { INTERVIEW_GROUPS, INTERVIEW_KINDS } from "../../constants/interviews";
import { requestConfirmation } from "../../hooks/useFeedback";
import { findIncompleteStep, formatInterviewProgress, getAdjacentStep } from "../../utils/interviews";
import { getEntryStep, getFormAnswers } from "../../utils/meetingForm";
import FormScreen from "../form/FormScreen";
import MenuButton from "../layout/MenuButton";
import Button from "../ui/Button";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import SegmentedControl from "../ui/SegmentedControl";
import Typography from "../ui/Typography";

import InterviewDetailsFields from "./InterviewDetailsFields";
import InterviewQuestions from "./InterviewQuestions";
import SharedInterviewField from "./SharedInterviewField";

function StepFooter({ step, hasDraft, onStepChange }) {
  const { t } = useTranslation();
  const previousStep = getAdjacentStep(step, -1);
  const isShared = useWatch({ name: "sharedInterview" }) && step.kind === "supervisor";
  const nextStep = isShared ? null : getAdjacentStep(step, 1);

  function getNextStepName() {
    if (!nextStep) return t("meetings:fields.summary");
    return nextStep.kind === step.kind
      ? t(`domain:interviewGroups.${nextStep.group}`)
      : t(`meetings:attendees.${nextStep.kind}`);
  }

  return (
    <Row gap="sm">
      {previousStep && (
        <IconButton
          icon="arrow-back"
          label={t("interviewsOffice:previous")}
          onPress={() => onStepChange(previousStep)}
        />
      )}
      <Row gap="xs" style={styles.draftStatus}>
        {hasDraft && <Icon name="checkmark" size={14} />}
        {hasDraft && <Typography variant="secondary">{t("interviewsOffice:draftSaved")}</Typography>}
      </Row>
      <Button
        label={t("interviewsOffice:next", { name: getNextStepName() })}
        onPress={() => onStepChange(nextStep)}
        style={styles.next}
      />
    </Row>
  );
}

/** One page of an interview within the meeting form. A null step returns to the form's summary. */
export default function InterviewStep({ form, worker, selfCheckQuery, step, onStepChange }) {
  const { t } = useTranslation();
  const values = useWatch({ control: form.control });
  const { isDirty } = useFormState({ control: form.control });
  const { kind, group } = step;
  const isFirstGroup = group === INTERVIEW_GROUPS[0];
  const isShared = kind === "supervisor" && Boolean(values.sharedInterview);
  const offersSharing = kind === "supervisor" && isFirstGroup && isEmpty(values.supervisorAnswers);
  usePreventRemove(true, () => onStepChange(null));

  function openIncompleteStep(answers) {
    const supervisorStep =
      kind === "worker" ? findIncompleteStep("supervisor", getFormAnswers(values, "supervisor")) : null;
    onStepChange(findIncompleteStep(kind, answers) ?? supervisorStep);
  }

  async function clearAnswers() {
    const isConfirmed = await requestConfirmation({
      title: t("interviewsOffice:clear.title"),
      message: t("interviewsOffice:clear.message"),
      confirmLabel: t("common:clear"),
      isDestructive: true,
    });
    if (isConfirmed) form.setValue(`${kind}Answers`, {});
  }

  const menuItems = [
    { label: t("interviewsOffice:clear.title"), icon: "trash", tone: "danger", onPress: clearAnswers },
  ];
  const kindOptions = INTERVIEW_KINDS.map((value) => ({
    value,
    label: `${t(`meetings:attendees.${value}`)}  ${formatInterviewProgress(getFormAnswers(values, value))}`,
  }));

  return (
    // The key resets the scroll position on each step.
    <FormScreen
      key={`${kind}.${group}`}
      form={{ ...form, hasRestoredDraft: false }}
      title={t("duties:staffNames.meeting")}
      eyebrow={worker.displayName}
      headerAction={
        !isEmpty(values[`${kind}Answers`]) && (
          <MenuButton title={t(`interviewsOffice:titles.${kind}`)} items={menuItems} />
        )
      }
      audience={t(kind === "worker" ? "common:audience.workerAndStaff" : "common:audience.staff")}
      footer={
        <StepFooter step={step} hasDraft={isDirty || form.hasRestoredDraft} onStepChange={onStepChange} />
      }
    >
      <SegmentedControl
        options={kindOptions}
        value={kind}
        onChange={(newKind) => onStepChange(getEntryStep(values, newKind))}
      />
      {(isShared || offersSharing) && (
        <SharedInterviewField worker={worker} onSelect={() => onStepChange(null)} />
      )}
      {!isShared && isFirstGroup && <InterviewDetailsFields kind={kind} />}
      {!isShared && (
        <InterviewQuestions
          step={step}
          worker={worker}
          selfCheckQuery={selfCheckQuery}
          onFill={openIncompleteStep}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  draftStatus: { flexGrow: 1, flexBasis: 72 },
  next: { flexGrow: 1, flexShrink: 1 },
});
