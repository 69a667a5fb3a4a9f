import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getAdapters } from "../../adapters/registry";
import { useField } from "../../hooks/useField";
import Field from "../form/Field";
import Button from "../ui/Button";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import InputBox from "../ui/InputBox";
import Row from "../ui/Row";
import TitleBlock from "../ui/TitleBlock";

import DurationNotice from "./DurationNotice";

function SittingCard({ number, sitting, onChange, onRemove }) {
  const { t } = useTranslation();
  const { DateTimeInput } = getAdapters().datePicker;
  const renderInput = (key, label) => (
    <Field label={label}>
      <InputBox>
        <DateTimeInput
          mode={key === "date" ? "date" : "time"}
          label={label}
          value={sitting[key]}
          onChange={(value) => onChange({ ...sitting, [key]: value })}
        />
      </InputBox>
    </Field>
  );
  return (
    <Card>
      <Row>
        <TitleBlock title={t("briefingsOffice:sitting", { number })} />
        {onRemove && (
          <IconButton
            variant="plain"
            icon="trash-outline"
            label={t("briefingsOffice:removeSitting")}
            onPress={onRemove}
          />
        )}
      </Row>
      {renderInput("date", t("dates:date"))}
      <Row gap="sm" isWrapping>
        <View style={styles.time}>{renderInput("start", t("briefingsOffice:start"))}</View>
        <View style={styles.time}>{renderInput("end", t("briefingsOffice:end"))}</View>
      </Row>
    </Card>
  );
}

/** The value is a list of `{date, start, end}`. */
export default function SittingsField({ name, kind }) {
  const { t } = useTranslation();
  const { value: sittings, onChange, focusRef, error } = useField(name);
  const replaceSitting = (index, replacements) =>
    onChange([...sittings.slice(0, index), ...replacements, ...sittings.slice(index + 1)]);
  return (
    <Field
      label={t("dates:inJapanTime", { label: t("briefings:sittings") })}
      error={error}
      focusRef={focusRef}
    >
      {sittings.map((sitting, index) => (
        <SittingCard
          key={index}
          number={index + 1}
          sitting={sitting}
          onChange={(changedSitting) => replaceSitting(index, [changedSitting])}
          onRemove={sittings.length > 1 ? () => replaceSitting(index, []) : undefined}
        />
      ))}
      <Button
        variant="tonal"
        icon="add"
        label={t("briefingsOffice:addSitting")}
        onPress={() => onChange([...sittings, { date: sittings.at(-1).date, start: null, end: null }])}
      />
      <DurationNotice kind={kind} sittings={sittings} />
    </Field>
  );
}

const styles = StyleSheet.create({ time: { flexGrow: 1, flexBasis: 125 } });
