import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";

import { BRIEFING_HOURS } from "../constants/briefings";
import i18n from "../i18n";

import { getNow } from "./clock";
import { buildJapanDateTime, toTimestamp } from "./dates";

const getSittingTimestamp = (sitting, key) => toTimestamp(buildJapanDateTime(sitting.date, sitting[key]));

const isSittingFilled = ({ date, start, end }) => Boolean(date && start && end);

export const sortSittings = (sittings) => sortBy(sittings, ["date", "start"]);

export function calculateTotalMinutes(sittings) {
  return sumBy(sittings.filter(isSittingFilled), (sitting) =>
    Math.max(0, (getSittingTimestamp(sitting, "end") - getSittingTimestamp(sitting, "start")) / 60_000),
  );
}

/** "8 h 30 min" or "8 h" */
export function formatTotalDuration(sittings) {
  const totalMinutes = calculateTotalMinutes(sittings);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return i18n.t(minutes === 0 ? "briefingsOffice:durationInHours" : "briefingsOffice:duration", {
    hours,
    minutes,
  });
}

/** @returns {"inadequate" | "short" | "adequate"} */
export function classifyDuration(kind, sittings) {
  const totalHours = calculateTotalMinutes(sittings) / 60;
  if (totalHours < BRIEFING_HOURS[kind].minimum) return "inadequate";
  return totalHours < BRIEFING_HOURS[kind].recommended ? "short" : "adequate";
}

/** @returns {"incomplete" | "reversed" | "overlapping" | "future" | null} */
export function findSittingError(sittings) {
  if (!sittings.every(isSittingFilled)) return "incomplete";
  if (sittings.some(({ start, end }) => end <= start)) return "reversed";
  const overlapsNext = (sitting, index, sorted) =>
    sorted[index + 1]?.date === sitting.date && sorted[index + 1].start < sitting.end;
  if (sortSittings(sittings).some(overlapsNext)) return "overlapping";
  return sittings.some((sitting) => getSittingTimestamp(sitting, "start") > getNow().getTime())
    ? "future"
    : null;
}
