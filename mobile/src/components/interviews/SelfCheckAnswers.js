import { useTranslation } from "react-i18next";

import { formatDate } from "../../utils/formatDates";
import { isYesAnswer } from "../../utils/interviews";
import Notice from "../ui/Notice";

/** What the worker answered to `item` in each of `selfChecks`. */
export default function SelfCheckAnswers({ selfChecks, item }) {
  const { t } = useTranslation();
  return selfChecks
    .filter(({ answers }) => answers[item])
    .map(({ id, answers, createdAt }) => {
      const { hasProblem, details } = answers[item];
      const heading = t("interviewsOffice:selfCheck.answer", {
        answer: t(isYesAnswer(item, hasProblem) ? "common:yes" : "common:no"),
        date: formatDate(createdAt),
      });
      return (
        <Notice
          key={id}
          tone={hasProblem ? "warning" : "neutral"}
          icon="chatbox-ellipses"
          message={details ? `${heading}\n${details}` : heading}
        />
      );
    });
}
