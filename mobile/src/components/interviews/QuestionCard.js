import { INTERVIEW_MAX_DETAILS_LENGTH } from "../../constants/interviews";
import Card from "../ui/Card";
import Row from "../ui/Row";
import TextBox from "../ui/TextBox";

import AnswerOption from "./AnswerOption";
import QuestionText from "./QuestionText";

/**
 * A question, its two `options` and, for a problem, a box for the details.
 * An option has the props of AnswerOption and its `hasProblem` value. `children` follow the question.
 */
export default function QuestionCard({
  kind,
  item,
  language,
  options,
  detailsLabel,
  answer,
  onChange,
  children,
}) {
  return (
    <Card testID={`question-${item}`}>
      <QuestionText kind={kind} item={item} language={language} />
      {children}
      <Row gap="sm">
        {options.map(({ hasProblem, ...optionProps }) => (
          <AnswerOption
            {...optionProps}
            key={optionProps.label}
            isSelected={answer?.hasProblem === hasProblem}
            onPress={() => onChange({ details: "", ...answer, hasProblem })}
          />
        ))}
      </Row>
      {answer?.hasProblem && (
        <TextBox
          multiline
          aria-label={detailsLabel}
          placeholder={detailsLabel}
          maxLength={INTERVIEW_MAX_DETAILS_LENGTH}
          value={answer.details}
          onChangeText={(details) => onChange({ ...answer, details })}
        />
      )}
    </Card>
  );
}
