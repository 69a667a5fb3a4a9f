import { VIDEO_CATEGORIES } from "../constants/duties";

import { addDaysToDate, getJapanToday } from "./dates";
import { getTaskNotes, getTaskTitle, getTemplateText } from "./tasks";

/** Tomorrow, or the arrival date if it is later. Guidance precedes the arrival, so it is always tomorrow. */
export function getDefaultTaskDate(category, worker) {
  const tomorrow = addDaysToDate(getJapanToday(), 1);
  return category !== "guidance" && worker?.arrivalDate > tomorrow ? worker.arrivalDate : tomorrow;
}

/** The form values of a task, or the defaults of a `{category, templateKey}` template. */
export function buildTaskFormValues(task) {
  const defaultDirection = task.templateKey === "departure" ? "departure" : "arrival";
  return {
    title: getTaskTitle(task),
    scheduledAt: task.scheduledAt,
    ...(VIDEO_CATEGORIES.includes(task.category) && { guidanceFormat: task.guidanceFormat ?? "in_person" }),
    ...(task.category === "transport" && { transportDirection: task.transportDirection ?? defaultDirection }),
    place: task.place ?? null,
    assigneeId: task.assigneeId ?? null,
    notes: getTaskNotes(task),
  };
}

/** Text that still equals the template's is sent as null, so that each reader sees it translated. */
export function buildTaskRequestValues(template, values) {
  const omitTemplateText = (field) =>
    values[field] === getTemplateText(template, field) ? null : (values[field] ?? "");
  return { ...values, title: omitTemplateText("title"), notes: omitTemplateText("notes") };
}

export const listRequiredTaskFields = ({ category }) =>
  category === "transport" ? ["title", "place"] : ["title"];
