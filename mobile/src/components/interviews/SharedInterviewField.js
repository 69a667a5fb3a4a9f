import { useTranslation } from "react-i18next";

import { showMenu } from "../../hooks/useFeedback";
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
  if (reusableInterviews.length === 0) return null;

  const menuItems = reusableInterviews.map((interview) => ({
    label: describeInterview(interview),
    icon: "briefcase",
    onPress: () => selectInterview(interview),
  }));
  return (
    <Notice
      icon="people"
      message={t("interviewsOffice:shared.offer")}
      actionLabel={t("interviewsOffice:shared.use")}
      onAction={() => showMenu({ title: t("interviewsOffice:shared.question"), items: menuItems })}
    />
  );
}
