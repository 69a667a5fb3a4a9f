import omit from "lodash/omit";
import pickBy from "lodash/pickBy";

import { fetchEvent, fetchEvents } from "../api/events";
import { buildCreateMutation, buildUpdateMutation } from "../api/mutations";
import i18n from "../i18n";
import { requestConfirmation } from "../store/dialog";
import { submitMutation } from "../store/outboxActions";
import { showSaveToast } from "../store/toast";
import { getJapanToday, toJapanDate } from "../utils/dates";

import { useRecord } from "./useRecord";
import { useRecordList } from "./useRecordList";

const resource = "events";

function defineEventList({ dateFrom, dateTo, kind }) {
  function matchesRecord(event) {
    const date = toJapanDate(event.date);
    return date >= dateFrom && (!dateTo || date <= dateTo) && (!kind || event.kind === kind);
  }
  const params = pickBy({ dateFrom, dateTo, kind });
  return { resource, fetchPage: fetchEvents, params, matchesRecord, loadsAllPages: Boolean(dateTo) };
}

/** The query key omits today's date, so that the cached list is still found offline tomorrow. */
export function defineUpcomingEventList(kind) {
  return {
    ...defineEventList({ dateFrom: getJapanToday(), kind }),
    params: pickBy({ kind }),
    fetchPage: (params) => fetchEvents({ ...params, dateFrom: getJapanToday() }),
  };
}

export const useUpcomingEvents = (kind) => useRecordList(defineUpcomingEventList(kind));

export const useEventsBetween = (dateFrom, dateTo, kind) =>
  useRecordList(defineEventList({ dateFrom, dateTo, kind }));

export const useLocalEvent = (eventId) => useRecord({ resource, recordId: eventId, fetchRecord: fetchEvent });

export function createEvent(author, values, formContext) {
  const preview = { createdBy: author.id, createdByName: author.displayName, orgId: author.orgId };
  return submitMutation(
    { ...buildCreateMutation(resource, values), title: values.title, preview },
    formContext,
  );
}

export function updateEvent(event, values, formContext) {
  // A time has several equivalent encodings, so it cannot serve as a base value.
  const mutation = omit(buildUpdateMutation(resource, event, values), "body.baseValues.date");
  return submitMutation({ ...mutation, title: event.title }, formContext);
}

export async function cancelEvent(event) {
  const isCancelled = await requestConfirmation({
    title: i18n.t("eventsOffice:cancel.title"),
    message: i18n.t("eventsOffice:cancel.message"),
    confirmLabel: i18n.t("eventsOffice:cancel.action"),
    isDestructive: true,
  });
  if (isCancelled) showSaveToast(await updateEvent(event, { isCancelled }));
}
