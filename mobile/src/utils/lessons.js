import i18n from "../i18n";

import { countDaysUntil, toTimestamp } from "./dates";
import { formatAppointment } from "./formatDates";
import { joinDetails } from "./text";

const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const ROOM_OPENING_LEAD_MS = 10 * MINUTE_MS;

const getOpeningTime = (lesson) => toTimestamp(lesson.startsAt) - ROOM_OPENING_LEAD_MS;

export const getLessonTitle = (lesson) => lesson.title ?? i18n.t("domain:lessonDefaultTitle");

export const formatLessonTime = ({ startsAt, durationMin }) =>
  joinDetails(formatAppointment(startsAt), i18n.t("lessons:minutes", { minutes: durationMin }));

/** "cancelled", "upcoming", "open" (the room can be joined) or "ended". */
export function getLessonPhase(lesson, now) {
  if (lesson.status === "cancelled") return "cancelled";
  if (now < getOpeningTime(lesson)) return "upcoming";
  return now < toTimestamp(lesson.startsAt) + lesson.durationMin * MINUTE_MS ? "open" : "ended";
}

/** The time until the room of an upcoming lesson opens: days, then hours and minutes, then mm:ss. */
export function formatCountdown(lesson, now) {
  const remainingMs = Math.ceil((getOpeningTime(lesson) - now) / SECOND_MS) * SECOND_MS;
  if (remainingMs >= DAY_MS) return i18n.t("lessons:opensInDays", { count: countDaysUntil(lesson.startsAt) });
  const hours = Math.floor(remainingMs / HOUR_MS);
  const minutes = Math.floor((remainingMs % HOUR_MS) / MINUTE_MS);
  if (hours > 0) return i18n.t("lessons:opensInHours", { hours, minutes });
  const seconds = String((remainingMs % MINUTE_MS) / SECOND_MS).padStart(2, "0");
  return i18n.t("lessons:opensIn", { time: `${minutes}:${seconds}` });
}
