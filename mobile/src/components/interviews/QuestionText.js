import { getItemNumber } from "../../utils/interviews";

import BilingualText from "./BilingualText";

/** The numbered question of `item`, as it is put to the worker or the supervisor (`kind`). */
export default function QuestionText({ kind, item, ...textProps }) {
  const textKey = kind === "worker" ? `domain:workerQuestions.${item}` : `domain:supervisorQuestions.${item}`;
  return <BilingualText {...textProps} prefix={`${getItemNumber(item)}. `} textKey={textKey} />;
}
