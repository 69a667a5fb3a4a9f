// Patterns come from the "dates" namespace, because date-fns lacks several of our languages.
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

import i18n from "../i18n";

import { countDaysUntil, getJapanToday, JAPAN_OFFSET_MINUTES, toJapanDate, toJapanTime } from "./dates";

const RELATIVE_DAY_KEYS = { "-1": "dates:yesterday", 0: "dates:today", 1: "dates:tomorrow" };

function formatWithPattern(patternKey, value) {
  const date = parseISO(toJapanDate(value));
  return i18n.t(patternKey, {
    year: date.getFullYear(),
    month: i18n.t(`dates:months.${date.getMonth()}`),
    day: date.getDate(),
    weekday: i18n.t(`dates:weekdays.${date.getDay()}`),
  });
}

const isInCurrentYear = (value) => toJapanDate(value).slice(0, 4) === getJapanToday().slice(0, 4);

/** "Jan 2027" */
export const formatMonth = (value) => formatWithPattern("dates:yearMonth", value);

/** "7 Jan 2027" */
export const formatFullDate = (value) => formatWithPattern("dates:yearMonthDay", value);

/** "7 Jan", with the year unless it is the current one. */
export function formatDate(value) {
  return isInCurrentYear(value) ? formatWithPattern("dates:monthDay", value) : formatFullDate(value);
}

/** "Tomorrow" or "Thu 14 Jan" */
export function formatDay(value) {
  const relativeKey = RELATIVE_DAY_KEYS[countDaysUntil(value)];
  if (relativeKey) return i18n.t(relativeKey);
  return isInCurrentYear(value) ? formatWithPattern("dates:weekdayMonthDay", value) : formatFullDate(value);
}

/** "Thu 14 Jan 13:30", in Japan time. */
export const formatDateTime = (dateTime) => `${formatDay(dateTime)} ${toJapanTime(dateTime)}`;

/** Like formatDateTime; a phone outside Japan's time zone also gets its local time. */
export function formatAppointment(dateTime) {
  const instant = parseISO(dateTime);
  if (instant.getTimezoneOffset() === -JAPAN_OFFSET_MINUTES) return formatDateTime(dateTime);
  const localDate = lightFormat(instant, "yyyy-MM-dd");
  const localTime = lightFormat(instant, "HH:mm");
  return i18n.t("dates:withLocalTime", {
    japanTime: formatDateTime(dateTime),
    localTime: localDate === toJapanDate(dateTime) ? localTime : `${formatDate(localDate)} ${localTime}`,
  });
}
