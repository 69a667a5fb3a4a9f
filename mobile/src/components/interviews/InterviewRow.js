import { useTranslation } from "react-i18next";

import {
  describeProblemCount,
  formatInterviewProgress,
  listIncompleteItems,
  listProblemItems,
} from "../../utils/interviews";
import ListRow from "../ui/ListRow";
import Tag from "../ui/Tag";

import AnswerTag from "./AnswerTag";

const ICONS = { worker: "person", supervisor: "briefcase" };

function ProgressTag({ answers }) {
  const { t } = useTranslation();
  const incompleteCount = listIncompleteItems(answers).length;
  if (Object.keys(answers).length === 0)
    return <Tag tone="neutral" icon="add-circle-outline" label={t("interviewsOffice:notRecorded")} />;
  if (incompleteCount > 0) return <Tag tone="warning" icon="time" label={formatInterviewProgress(answers)} />;
  return (
    <AnswerTag hasProblem={listProblemItems(answers).length > 0} label={describeProblemCount(answers)} />
  );
}

export default function InterviewRow({ kind, answers = {}, subtitle, onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      isCompact
      icon={ICONS[kind]}
      title={t(`interviewsOffice:titles.${kind}`)}
      subtitle={subtitle}
      trailing={<ProgressTag answers={answers} />}
      onPress={onPress}
    />
  );
}
