import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getAdapters } from "../../adapters/registry";
import { useField } from "../../hooks/useField";
import { buildJapanDateTime, getJapanToday, toJapanDate, toJapanTime } from "../../utils/dates";
import InputBox from "../ui/InputBox";
import Row from "../ui/Row";

import Field from "./Field";

const DEFAULT_TIME = "10:00";

/** The value is an ISO 8601 string or null. It is entered in Japan time, wherever the phone is. */
export default function DateTimeField({ name, label, hint }) {
  const { t } = useTranslation();
  const { value, onChange, focusRef, error } = useField(name);
  const { DateTimeInput } = getAdapters().datePicker;
  const date = value && toJapanDate(value);
  const time = value && toJapanTime(value);
  return (
    <Field label={t("dates:inJapanTime", { label })} hint={hint} error={error} focusRef={focusRef}>
      <Row gap="sm" isWrapping>
        <InputBox isInvalid={Boolean(error)} style={styles.date}>
          <DateTimeInput
            mode="date"
            label={t("dates:date")}
            value={date}
            onChange={(newDate) => onChange(buildJapanDateTime(newDate, time ?? DEFAULT_TIME))}
          />
        </InputBox>
        <InputBox isInvalid={Boolean(error)} style={styles.time}>
          <DateTimeInput
            mode="time"
            label={t("dates:time")}
            value={time}
            onChange={(newTime) => onChange(buildJapanDateTime(date ?? getJapanToday(), newTime))}
          />
        </InputBox>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 3, flexBasis: 145 },
  time: { flexGrow: 1, flexBasis: 125 },
});
