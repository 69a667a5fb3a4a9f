import { useTranslation } from "react-i18next";

import { useField } from "../../hooks/useField";
import { useReusableInterviews } from "../../hooks/useReusableInterviews";
import { formatDate } from "../../utils/formatDates";
import { describeProblemCount } from "../../utils/interviews";
import { joinDetails } from "../../utils/text";
import Notice from "../ui/Notice";

/** Offers recent interviews of the worker's supervisor in place of a new one. */
export default function SharedInterviewField({ worker, onSelect }) {
  const { t } = useTranslation();
  const { value: sharedInterview, onChange } = useField("sharedInterview");
  const reusableInterviews = useReusableInterviews(worker);

  function selectInterview(interview) {
    onChange(interview);
    onSelect();
  }

  const describeInterview = ({ supervisorName, heldOn, answers }) =>
    joinDetails(supervisorName, formatDate(heldOn), describeProblemCount(answers));

  if (sharedInterview) {
    return (
      <Notice
        tone="success"
        message={t("interviewsOffice:shared.selected", { interview: describeInterview(sharedInterview) })}
        actionLabel={t("interviewsOffice:shared.undo")}
        onAction={() => onChange(null)}
      />
    );
  }
  return reusableInterviews.map((interview) => (
    <Notice
      key={interview.id}
      icon="people"
      message={t("interviewsOffice:shared.offer", { interview: describeInterview(interview) })}
      actionLabel={t("interviewsOffice:shared.use")}
      onAction={() => selectInterview(interview)}
    />
  ));
}
