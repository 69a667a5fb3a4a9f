import sortBy from "lodash/sortBy";

import { PURPOSE_ICONS } from "../constants/community";
import i18n from "../i18n";

import { getCountryName } from "./countries";
import { countDaysUntil, toTimestamp } from "./dates";
import { formatLanguageList, getLanguageLabel } from "./languageList";
import { joinDetails } from "./text";

export const listActivePairs = (pairs = []) => pairs.filter((pair) => pair.status === "active");

export const describeSupporter = (area, languages) => joinDetails(area, formatLanguageList(languages ?? []));

export const describePairedWorker = (pair) =>
  joinDetails(getCountryName(pair.workerNationality), getLanguageLabel(pair.workerLanguage));

export function getRequestTitle({ purposeKey, eventTitle, purpose }) {
  return purposeKey ? i18n.t(`buddy:purposes.${purposeKey}`) : (eventTitle ?? purpose);
}

/** The free text of a request whose title is a common purpose or an event. */
export const getRequestNote = (request) => (request.purposeKey || request.eventId ? request.purpose : "");

export const getRequestIcon = (request) =>
  PURPOSE_ICONS[request.purposeKey] ?? (request.eventId ? "balloon" : "walk");

export const isRequestOpen = (request) => request.status === "pending" || request.status === "accepted";

export const isAwaitingVisitLog = (request) =>
  request.status === "accepted" && countDaysUntil(request.date) <= 0;

/** Sorts requests or events, earliest first. */
export const sortByDate = (records) => sortBy(records, (record) => toTimestamp(record.date));

/** The latest of a worker's `requests` to attend `event`. */
export function findEventRequest(requests, event) {
  const eventRequests = requests.filter((request) => request.eventId === event.id);
  return sortBy(eventRequests, (request) => toTimestamp(request.createdAt)).at(-1);
}
