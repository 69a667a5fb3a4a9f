import sortBy from "lodash/sortBy";

import { createEnrollment, deleteEnrollment, fetchLesson, fetchLessons } from "../api/lessons";
import { buildActionMutation, buildCreateMutation, buildUpdateMutation } from "../api/mutations";
import i18n from "../i18n";
import { requestConfirmation } from "../store/dialog";
import { submitMutation } from "../store/outboxActions";
import { invalidateResources } from "../store/queryClient";
import { cacheMutationResponse } from "../store/recordCache";
import { showSaveToast } from "../store/toast";
import { toTimestamp } from "../utils/dates";
import { formatDate } from "../utils/formatDates";
import { getLessonTitle } from "../utils/lessons";

import { useRecord } from "./useRecord";
import { useRecordList } from "./useRecordList";

const resource = "lessons";

/** `period` is "upcoming" or "past". */
export function defineLessonList(period) {
  const matchesRecord = () => period === "upcoming";
  return { resource, fetchPage: fetchLessons, params: { period }, matchesRecord };
}

/** Refetched on every open, because a worker gets events only for the lessons that they are enrolled in. */
export function useLessons(period) {
  const query = useRecordList(defineLessonList(period), { staleTime: 0 });
  const direction = period === "upcoming" ? 1 : -1;
  return {
    ...query,
    data: query.data && sortBy(query.data, (lesson) => direction * toTimestamp(lesson.startsAt)),
  };
}

export const useLesson = (lessonId) => useRecord({ resource, recordId: lessonId, fetchRecord: fetchLesson });

const describeMutation = (lesson) => ({
  title: getLessonTitle(lesson),
  subtitle: formatDate(lesson.startsAt),
});

export function createLesson({ teacherName, ...values }, formContext) {
  const preview = { teacherName, status: "scheduled", enrollmentCount: 0, workerIds: [], enrollments: [] };
  return submitMutation(
    { ...buildCreateMutation(resource, values), ...describeMutation(values), preview },
    formContext,
  );
}

export function updateLesson(lesson, { teacherName, ...values }, formContext) {
  return submitMutation(
    {
      ...buildUpdateMutation(resource, lesson, values),
      ...describeMutation(lesson),
      preview: { teacherName },
    },
    formContext,
  );
}

export async function cancelLesson(lesson, { includesLaterWeeks }) {
  const label = i18n.t(includesLaterWeeks ? "lessonsOffice:cancel.series" : "lessonsOffice:cancel.single");
  const isConfirmed = await requestConfirmation({
    title: getLessonTitle(lesson),
    message: i18n.t("lessonsOffice:cancel.message"),
    confirmLabel: label,
    isDestructive: true,
  });
  if (!isConfirmed) return;
  const mutation = {
    ...describeMutation(lesson),
    ...buildActionMutation(resource, lesson, "cancel", { includesLaterWeeks }),
    preview: { status: "cancelled" },
  };
  showSaveToast(await submitMutation(mutation));
}

/** Enrollment bypasses the outbox: only the server knows whether the lesson has capacity. */
async function changeEnrollment(lesson, sendRequest) {
  try {
    cacheMutationResponse({ resource, recordId: lesson.id }, await sendRequest(lesson.id));
  } finally {
    invalidateResources(resource);
  }
}

export const enrollInLesson = (lesson) => changeEnrollment(lesson, createEnrollment);

export async function cancelEnrollment(lesson) {
  const isConfirmed = await requestConfirmation({
    title: getLessonTitle(lesson),
    message: i18n.t("lessons:cancelSeatMessage"),
    confirmLabel: i18n.t("lessons:cancelSeat"),
    isDestructive: true,
  });
  if (isConfirmed) await changeEnrollment(lesson, deleteEnrollment);
}
