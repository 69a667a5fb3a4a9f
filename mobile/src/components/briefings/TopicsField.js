import { useTranslation } from "react-i18next";

import { TOPICS_BY_KIND } from "../../constants/briefings";
import { useField } from "../../hooks/useField";
import { useSecondLanguage } from "../../hooks/useSecondLanguage";
import Field from "../form/Field";
import Button from "../ui/Button";
import CheckboxRow from "../ui/CheckboxRow";
import RowGroup from "../ui/RowGroup";

/** The value lists the checked topics of `kind`, in form order. */
export default function TopicsField({ name, kind, language }) {
  const { t } = useTranslation();
  const translateSecondLine = useSecondLanguage(language);
  const { value: checkedTopics, onChange, focusRef, error } = useField(name);
  const topics = TOPICS_BY_KIND[kind];
  const setTopic = (changedTopic, isChecked) =>
    onChange(topics.filter((topic) => (topic === changedTopic ? isChecked : checkedTopics.includes(topic))));
  return (
    <Field label={t("briefings:topics")} error={error} focusRef={focusRef}>
      <RowGroup>
        {topics.map((topic) => (
          <CheckboxRow
            key={topic}
            label={t(`domain:briefingTopics.${kind}.${topic}`)}
            description={translateSecondLine(`domain:briefingTopics.${kind}.${topic}`)}
            isChecked={checkedTopics.includes(topic)}
            onChange={(isChecked) => setTopic(topic, isChecked)}
          />
        ))}
      </RowGroup>
      {checkedTopics.length < topics.length && (
        <Button
          variant="tonal"
          icon="checkmark-done"
          label={t("briefingsOffice:checkAll")}
          onPress={() => onChange(topics)}
        />
      )}
    </Field>
  );
}
