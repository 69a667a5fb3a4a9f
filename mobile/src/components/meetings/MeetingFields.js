import { useTranslation } from "react-i18next";

import { INTERVIEW_KINDS } from "../../constants/interviews";
import { useField } from "../../hooks/useField";
import { getFormAnswers, hasInterviewIssues } from "../../utils/meetingForm";
import CheckboxField from "../form/CheckboxField";
import ChoiceField from "../form/ChoiceField";
import DateTimeField from "../form/DateTimeField";
import Field from "../form/Field";
import TextField from "../form/TextField";
import InterviewRow from "../interviews/InterviewRow";
import Notice from "../ui/Notice";
import RowGroup from "../ui/RowGroup";

function InterviewField({ kind, answers, onPress }) {
  const { focusRef, error } = useField(`${kind}Answers`);
  return (
    <Field error={error} focusRef={focusRef}>
      <InterviewRow kind={kind} answers={answers} onPress={onPress} />
    </Field>
  );
}

/** The meeting's own fields, and a row per interview that calls `onOpenInterview(kind)`. */
export default function MeetingFields({ values, onOpenInterview }) {
  const { t } = useTranslation();
  const hasIssuesFromInterview = hasInterviewIssues(values);
  return (
    <>
      <DateTimeField name="heldAt" label={t("meetings:fields.heldAt")} />
      <ChoiceField
        name="attendees"
        isMultiple
        label={t("meetings:fields.attendees")}
        options={INTERVIEW_KINDS.map((value) => ({ value, label: t(`meetings:attendees.${value}`) }))}
      />
      <Field label={t("interviewsOffice:heading")}>
        <RowGroup>
          {INTERVIEW_KINDS.map((kind) => (
            <InterviewField
              key={kind}
              kind={kind}
              answers={getFormAnswers(values, kind)}
              onPress={() => onOpenInterview(kind)}
            />
          ))}
        </RowGroup>
      </Field>
      <TextField name="summary" multiline isOptional label={t("meetings:fields.summary")} />
      {hasIssuesFromInterview ? (
        <Notice tone="warning" message={t("interviewsOffice:issuesFromInterview")} />
      ) : (
        <CheckboxField
          name="issuesFound"
          label={t("meetings:fields.issuesFound")}
          description={t("meetings:issuesHint")}
        />
      )}
      {(values.issuesFound || hasIssuesFromInterview) && (
        <CheckboxField
          name="reportNeeded"
          label={t("meetings:fields.reportNeeded")}
          description={t("meetings:reportNeededHint")}
        />
      )}
    </>
  );
}
