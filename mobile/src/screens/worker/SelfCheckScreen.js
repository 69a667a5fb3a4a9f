import isEmpty from "lodash/isEmpty";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import ReaderField from "../../components/consultations/ReaderField";
import Field from "../../components/form/Field";
import FormScreen from "../../components/form/FormScreen";
import QuestionCard from "../../components/interviews/QuestionCard";
import QueryGate from "../../components/layout/QueryGate";
import Notice from "../../components/ui/Notice";
import SectionHeading from "../../components/ui/SectionHeading";
import { INTERVIEW_GROUPS, ITEMS_BY_GROUP } from "../../constants/interviews";
import { spacing } from "../../constants/theme";
import { useField } from "../../hooks/useField";
import { useRecordForm, useSnapshot } from "../../hooks/useRecordForm";
import { saveSelfCheck, useSelfChecks } from "../../hooks/useSelfChecks";
import { useCurrentUser } from "../../hooks/useSession";
import { isYesAnswer, normalizeAnswers } from "../../utils/interviews";

function AnswersField({ name }) {
  const { t } = useTranslation();
  const { value: answers, onChange, focusRef, error } = useField(name);

  function buildOptions(item) {
    const isYesProblem = isYesAnswer(item, true);
    return [
      { hasProblem: isYesProblem, label: t("common:yes"), icon: "checkmark-circle", tone: "info" },
      { hasProblem: !isYesProblem, label: t("common:no"), icon: "close-circle", tone: "info" },
    ];
  }

  return (
    <>
      <Field error={error} focusRef={focusRef}>
        <Notice icon="lock-closed" message={t("interviews:selfCheck.introduction")} />
      </Field>
      {INTERVIEW_GROUPS.map((group) => (
        <View key={group} style={styles.group}>
          <SectionHeading title={t(`domain:interviewGroups.${group}`)} />
          {ITEMS_BY_GROUP[group].map((item) => (
            <QuestionCard
              key={item}
              kind="worker"
              item={item}
              options={buildOptions(item)}
              detailsLabel={t("interviews:selfCheck.details")}
              answer={answers[item]}
              onChange={(answer) => onChange({ ...answers, [item]: answer })}
            />
          ))}
        </View>
      ))}
    </>
  );
}

function SelfCheckForm({ workerId, currentSelfCheck }) {
  const { t, i18n } = useTranslation();
  const selfCheck = useSnapshot(currentSelfCheck);
  const form = useRecordForm({
    schemaName: "SelfCheckCreate",
    defaultValues: { answers: selfCheck?.answers ?? {}, soleReaderId: selfCheck?.soleReaderId ?? null },
    validate: ({ answers }) => ({ answers: isEmpty(answers) && t("interviews:selfCheck.answerRequired") }),
    onSave({ answers, soleReaderId }, formContext) {
      const values = { answers: normalizeAnswers(answers), soleReaderId, language: i18n.language };
      return saveSelfCheck({ workerId, selfCheck }, values, formContext);
    },
  });
  return (
    <FormScreen
      form={form}
      title={t("interviews:selfCheck.title")}
      submitLabel={t("interviews:selfCheck.send")}
    >
      <AnswersField name="answers" />
      <ReaderField workerId={workerId} />
    </FormScreen>
  );
}

export default function SelfCheckScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <QueryGate skeletonShape="form" query={useSelfChecks(user.id)} title={t("interviews:selfCheck.title")}>
      {([selfCheck]) => <SelfCheckForm workerId={user.id} currentSelfCheck={selfCheck} />}
    </QueryGate>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.md } });
