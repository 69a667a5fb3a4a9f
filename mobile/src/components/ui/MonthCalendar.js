import { addMonths } from "date-fns/addMonths";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Calendar } from "react-native-calendars";

import { colors, radii, spacing } from "../../constants/theme";
import { getJapanToday } from "../../utils/dates";
import { formatFullDate, formatMonth } from "../../utils/formatDates";
import { joinDetails } from "../../utils/text";

import Card from "./Card";
import IconButton from "./IconButton";
import Row from "./Row";
import Touchable from "./Touchable";
import Typography from "./Typography";

function CalendarDay({ date, marking, onPress }) {
  const { selected: isSelected, dots = [] } = marking ?? {};
  return (
    <Touchable
      aria-label={joinDetails(formatFullDate(date.dateString), ...dots.map((dot) => dot.label))}
      accessibilityState={{ selected: Boolean(isSelected) }}
      hasHaptics
      onPress={() => onPress(date)}
      style={[
        styles.day,
        date.dateString === getJapanToday() && styles.today,
        isSelected && styles.selectedDay,
      ]}
    >
      <Typography
        variant={isSelected ? "label" : "body"}
        color={isSelected ? "onPrimary" : "text"}
        language="en"
        maxFontSizeMultiplier={1.3}
      >
        {date.day}
      </Typography>
      <View style={styles.dots}>
        {dots.map(({ label, color }) => (
          <View
            key={label}
            style={[styles.dot, { backgroundColor: isSelected ? colors.onPrimary : color }]}
          />
        ))}
      </View>
    </Touchable>
  );
}

function WeekdayHeader() {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.weekdays}>
      {t("dates:weekdays", { returnObjects: true }).map((weekday) => (
        <Typography
          key={weekday}
          variant="badge"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={1.2}
          style={styles.expanded}
        >
          {weekday}
        </Typography>
      ))}
    </View>
  );
}

function buildMarkedDates(selectedDate, markers) {
  const markedDates = { [selectedDate]: { selected: true, dots: [] } };
  for (const { dates, ...dot } of markers) {
    for (const date of new Set(dates)) {
      markedDates[date] ??= { dots: [] };
      markedDates[date].dots.push(dot);
    }
  }
  return markedDates;
}

/**
 * The month of `selectedDate`. Changing the month selects its first day.
 * Each of `markers` is `{label, color, dates}` and appears as a dot on its dates and in the legend.
 */
export default function MonthCalendar({ selectedDate, onSelectDate, markers }) {
  const { t, i18n } = useTranslation();
  const shiftMonth = (monthCount) =>
    onSelectDate(lightFormat(addMonths(parseISO(selectedDate), monthCount), "yyyy-MM-01"));

  return (
    <Card style={styles.card}>
      <Row>
        <IconButton
          variant="plain"
          icon="chevron-back"
          label={t("dates:previousMonth")}
          onPress={() => shiftMonth(-1)}
        />
        <Typography role="heading" variant="cardTitle" isCentered style={styles.expanded}>
          {formatMonth(selectedDate)}
        </Typography>
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label={t("dates:nextMonth")}
          onPress={() => shiftMonth(1)}
        />
      </Row>
      <Calendar
        key={`${selectedDate.slice(0, 7)}:${i18n.language}`}
        current={selectedDate}
        hideExtraDays
        customHeader={WeekdayHeader}
        dayComponent={CalendarDay}
        markedDates={buildMarkedDates(selectedDate, markers)}
        onDayPress={({ dateString }) => onSelectDate(dateString)}
        theme={{ weekVerticalMargin: 0 }}
      />
      <Row gap="lg" isWrapping style={styles.legend}>
        {markers.map(({ label, color }) => (
          <Row key={label} gap="xs">
            <View style={[styles.dot, { backgroundColor: color }]} />
            <Typography variant="secondary">{label}</Typography>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.xs },
  expanded: { flex: 1 },
  weekdays: { flexDirection: "row", paddingBottom: spacing.xs },
  day: {
    alignSelf: "stretch",
    minHeight: 44,
    alignItems: "center",
    justifyContent: "center",
    paddingTop: spacing.xs,
    borderRadius: radii.control,
  },
  today: { backgroundColor: colors.primaryContainer },
  selectedDay: { backgroundColor: colors.primary },
  dots: { flexDirection: "row", gap: 3, height: 8 },
  dot: { width: 6, height: 6, borderRadius: radii.round },
  legend: { justifyContent: "center", padding: spacing.sm },
});
