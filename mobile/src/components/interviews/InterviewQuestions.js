import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ITEMS_BY_GROUP } from "../../constants/interviews";
import { spacing } from "../../constants/theme";
import { useField } from "../../hooks/useField";
import { fillRemainingAnswers } from "../../utils/interviews";
import Notice from "../ui/Notice";
import SectionHeading from "../ui/SectionHeading";

import QuestionCard from "./QuestionCard";
import SelfCheckAnswers from "./SelfCheckAnswers";

/** One group of questions, with the action that marks all remaining items. `onFill` gets the resulting answers. */
export default function InterviewQuestions({ step: { kind, group }, worker, selfCheckQuery, onFill }) {
  const { t } = useTranslation();
  const { value: answers, onChange } = useField(`${kind}Answers`);
  // The supervisor may see the screen, so their interview never shows the self-check.
  const { data: selfChecks, error } = kind === "worker" ? selfCheckQuery : { data: [] };
  const filledAnswers = fillRemainingAnswers(answers, selfChecks ?? []);
  const isLoading = !selfChecks && !error;
  const canFill = !isLoading && Object.keys(filledAnswers).length > Object.keys(answers).length;
  const options = [
    { hasProblem: false, label: t("interviews:noProblem"), icon: "checkmark-circle", tone: "success" },
    { hasProblem: true, label: t("interviews:problem"), icon: "alert-circle", tone: "danger" },
  ];

  function fillAnswers() {
    onChange(filledAnswers);
    onFill(filledAnswers);
  }

  return (
    <View style={styles.group}>
      <SectionHeading
        title={t(`domain:interviewGroups.${group}`)}
        actionLabel={t("interviewsOffice:fillRemaining")}
        onAction={canFill ? fillAnswers : undefined}
      />
      {!selfChecks && error && (
        <Notice tone="warning" message={t("interviewsOffice:selfCheck.unavailable")} />
      )}
      {ITEMS_BY_GROUP[group].map((item) => (
        <QuestionCard
          key={item}
          kind={kind}
          item={item}
          language={kind === "worker" ? worker.language : undefined}
          options={options}
          detailsLabel={t("interviewsOffice:problemDetails")}
          answer={answers[item]}
          onChange={(answer) => onChange({ ...answers, [item]: answer })}
        >
          <SelfCheckAnswers selfChecks={selfChecks ?? []} item={item} />
        </QuestionCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.md } });
