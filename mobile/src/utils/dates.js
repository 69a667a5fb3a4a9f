// A "date" is a YYYY-MM-DD string in Japan. A "dateTime" is an ISO 8601 string with an offset.
import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

import { getNow } from "./clock";

export const JAPAN_OFFSET_MINUTES = 9 * 60;
const DATE_LENGTH = "YYYY-MM-DD".length;

export const toTimestamp = (dateTime) => parseISO(dateTime).getTime();

function toJapanWallClock(dateTime) {
  return new Date(toTimestamp(dateTime) + JAPAN_OFFSET_MINUTES * 60_000).toISOString();
}

/** Accepts a date or a dateTime. */
export function toJapanDate(value) {
  return value.length === DATE_LENGTH ? value : toJapanWallClock(value).slice(0, DATE_LENGTH);
}

/** Returns HH:mm. */
export const toJapanTime = (dateTime) => toJapanWallClock(dateTime).slice(11, 16);

export const buildJapanDateTime = (date, time) => `${date}T${time}:00+09:00`;

export const getCurrentDateTime = () => getNow().toISOString();

export const getJapanToday = () => toJapanDate(getCurrentDateTime());

export const addDaysToDate = (date, dayCount) => lightFormat(addDays(parseISO(date), dayCount), "yyyy-MM-dd");

/** Calendar days in Japan from today to a date or dateTime; negative in the past. */
export function countDaysUntil(value) {
  return differenceInCalendarDays(parseISO(toJapanDate(value)), parseISO(getJapanToday()));
}
