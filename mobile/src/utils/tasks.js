import minBy from "lodash/minBy";
import sortBy from "lodash/sortBy";

import i18n from "../i18n";

import { countDaysUntil, toTimestamp } from "./dates";

export function listTemplateKeys(category) {
  return Object.keys(i18n.t(`domain:taskTemplates.${category}`, { returnObjects: true }));
}

/** `field` is "title" or "notes". Returns "" for a task without a template. */
export function getTemplateText({ category, templateKey }, field) {
  return templateKey ? i18n.t(`domain:taskTemplates.${category}.${templateKey}.${field}`) : "";
}

export const getTaskTitle = (task) => task.title ?? getTemplateText(task, "title");

export const getTaskNotes = (task) => task.notes ?? getTemplateText(task, "notes");

export const getTaskPlace = (task) =>
  task.guidanceFormat === "video" ? i18n.t("tasks:formats.video") : task.place;

export const isTaskOpen = (task) => task.status === "planned" || task.status === "confirmed";

/** The stored status, or "overdue" for an open task whose day has passed. */
export function getTaskDisplayStatus(task) {
  return isTaskOpen(task) && countDaysUntil(task.scheduledAt) < 0 ? "overdue" : task.status;
}

/** `scheduledAt`, or `closedAt` for a task that was done before its scheduled time. */
export function getEffectiveTime({ status, scheduledAt, closedAt }) {
  return status === "done" && closedAt ? minBy([scheduledAt, closedAt], toTimestamp) : scheduledAt;
}

export const sortTasksByTime = (tasks) => sortBy(tasks, (task) => toTimestamp(getEffectiveTime(task)));

/** Open tasks, earliest first, then closed tasks, latest first. */
export function sortTasksByRelevance(tasks) {
  const sortedTasks = sortTasksByTime(tasks);
  return [...sortedTasks.filter(isTaskOpen), ...sortedTasks.filter((task) => !isTaskOpen(task)).reverse()];
}

export function listUpcomingTasks(tasks) {
  return sortTasksByTime(tasks).filter((task) => isTaskOpen(task) && countDaysUntil(task.scheduledAt) >= 0);
}
