import { DUTY_CATEGORIES } from "../constants/duties";

import { getLastMeetingDate, getMeetingUrgency } from "./meetingDue";
import { getEffectiveTime, getTaskDisplayStatus, isTaskOpen, sortTasksByRelevance } from "./tasks";

function deriveDutyStatus({ worker, category, tasks, override, jobChangeCases }) {
  if (category === "meeting" && getMeetingUrgency(worker.meetingDueDate) === "overdue") {
    return { status: "overdue", date: worker.meetingDueDate };
  }
  const nextTask = tasks.find(isTaskOpen);
  if (nextTask) return { status: getTaskDisplayStatus(nextTask), date: nextTask.scheduledAt };
  if (category === "job_change" && worker.employmentStatus === "job_change") return { status: "in_progress" };

  const doneTask = tasks.find((task) => task.status === "done");
  const taskDate = doneTask ? getEffectiveTime(doneTask) : override?.completedOn;
  const completionDate = category === "meeting" ? getLastMeetingDate(worker) : taskDate;
  if (completionDate) return { status: "done", date: completionDate };
  if (category === "job_change" && jobChangeCases.length > 0) {
    return { status: jobChangeCases.some(({ status }) => status === "open") ? "in_progress" : "done" };
  }
  if (override) return { status: "not_applicable" };
  return { status: category === "job_change" ? "not_needed" : "not_started" };
}

/** One item per duty category: `{category, status, date, tasks, override}`. */
export function buildChecklist(worker, tasks, overrides, jobChangeCases = []) {
  return DUTY_CATEGORIES.map((category) => {
    const duty = {
      category,
      tasks: sortTasksByRelevance(tasks.filter((task) => task.category === category)),
      override: overrides.find((override) => override.category === category),
    };
    return { ...duty, ...deriveDutyStatus({ worker, jobChangeCases, ...duty }) };
  });
}

export function countChecklistProgress(checklist) {
  const countDuties = (...statuses) => checklist.filter((duty) => statuses.includes(duty.status)).length;
  return {
    doneCount: countDuties("done"),
    activeCount: countDuties("planned", "confirmed", "overdue", "in_progress"),
    totalCount: checklist.length - countDuties("not_needed", "not_applicable"),
  };
}
