import { Fragment } from "react";
import { useTranslation } from "react-i18next";

import { INTERVIEW_ITEMS } from "../../constants/interviews";
import { useSelfChecks } from "../../hooks/useSelfChecks";
import Card from "../ui/Card";
import SectionHeading from "../ui/SectionHeading";
import Typography from "../ui/Typography";

import QuestionText from "./QuestionText";
import SelfCheckAnswers from "./SelfCheckAnswers";

/** For staff who may read it: what the worker flagged before the meeting `meetingId`, or the next one. */
export default function SelfCheckSummary({ workerId, meetingId }) {
  const { t } = useTranslation();
  const { data: selfChecks } = useSelfChecks(workerId, meetingId);
  if (!selfChecks?.length) return null;
  const flaggedItems = INTERVIEW_ITEMS.filter((item) =>
    selfChecks.some(({ answers }) => answers[item]?.hasProblem),
  );
  return (
    <>
      <SectionHeading title={t("interviewsOffice:selfCheck.title")} />
      <Card>
        {flaggedItems.length === 0 && (
          <Typography>{t("interviewsOffice:selfCheck.nothingFlagged")}</Typography>
        )}
        {flaggedItems.map((item) => (
          <Fragment key={item}>
            <QuestionText kind="worker" item={item} variant="label" />
            <SelfCheckAnswers selfChecks={selfChecks} item={item} />
          </Fragment>
        ))}
        <Typography variant="secondary">{t("interviewsOffice:selfCheck.confidential")}</Typography>
      </Card>
    </>
  );
}
