import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import PickerTrigger from "../../components/form/PickerTrigger";
import Button from "../../components/ui/Button";
import Sheet from "../../components/ui/Sheet";
import { getJapanToday } from "../../utils/dates";
import { formatFullDate } from "../../utils/formatDates";

// Values are wall-clock strings, so the phone's time zone cannot shift them.
const VALUE_PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };

function parsePickerDate(mode, value) {
  return parseISO(mode === "date" ? `${value ?? getJapanToday()}T12:00` : `2001-01-15T${value ?? "10:00"}`);
}

/** The platform's picker. `mode` is "date" (YYYY-MM-DD) or "time" (HH:mm). */
export function DateTimeInput({ mode, value, label, onChange }) {
  const { t, i18n } = useTranslation();
  const [sheetDate, setSheetDate] = useState(null);

  function confirmDate(date) {
    setSheetDate(null);
    onChange(lightFormat(date, VALUE_PATTERNS[mode]));
  }

  function openPicker() {
    const initialDate = parsePickerDate(mode, value);
    if (Platform.OS === "android") {
      DateTimePickerAndroid.open({
        mode,
        value: initialDate,
        is24Hour: true,
        onValueChange: (_event, date) => confirmDate(date),
      });
    } else {
      setSheetDate(initialDate);
    }
  }

  return (
    <>
      <PickerTrigger
        label={label}
        text={value && mode === "date" ? formatFullDate(value) : value}
        onPress={openPicker}
      />
      {sheetDate && (
        <Sheet isVisible title={label} onClose={() => setSheetDate(null)}>
          <DateTimePicker
            mode={mode}
            display="spinner"
            themeVariant="light"
            locale={i18n.language}
            value={sheetDate}
            onValueChange={(_event, date) => setSheetDate(date)}
            style={styles.picker}
          />
          <Button label={t("common:done")} onPress={() => confirmDate(sheetDate)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
