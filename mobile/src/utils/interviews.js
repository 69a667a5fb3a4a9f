import findKey from "lodash/findKey";
import mapValues from "lodash/mapValues";

import {
  COMPLIANCE_ITEMS,
  INTERVIEW_GROUPS,
  INTERVIEW_ITEMS,
  INTERVIEW_KINDS,
  ITEMS_BY_GROUP,
  PROBLEM_IF_YES_ITEMS,
} from "../constants/interviews";
import i18n from "../i18n";

// `answers` is `{item: {hasProblem, details}}`. A `step` is `{kind, group}`: one page of an interview.

const STEPS = INTERVIEW_KINDS.flatMap((kind) => INTERVIEW_GROUPS.map((group) => ({ kind, group })));

export const getItemNumber = (item) => INTERVIEW_ITEMS.indexOf(item) + 1;

export const listProblemItems = (answers) => INTERVIEW_ITEMS.filter((item) => answers?.[item]?.hasProblem);

export const hasComplianceProblem = (answers) => COMPLIANCE_ITEMS.some((item) => answers?.[item]?.hasProblem);

export const isYesAnswer = (item, hasProblem) => hasProblem === PROBLEM_IF_YES_ITEMS.includes(item);

/** The items that have no answer, or a problem without details. */
export function listIncompleteItems(answers) {
  return INTERVIEW_ITEMS.filter(
    (item) => !answers[item] || (answers[item].hasProblem && !answers[item].details.trim()),
  );
}

/** Answers "no problem" to each unanswered item that none of `selfChecks` flags. */
export function fillRemainingAnswers(answers, selfChecks) {
  const flaggedItems = selfChecks.flatMap((selfCheck) => listProblemItems(selfCheck.answers));
  const items = INTERVIEW_ITEMS.filter((item) => !flaggedItems.includes(item));
  return {
    ...Object.fromEntries(items.map((item) => [item, { hasProblem: false, details: "" }])),
    ...answers,
  };
}

/** Drops the details that were typed before an answer changed to "no problem". */
export function normalizeAnswers(answers) {
  return mapValues(answers, ({ hasProblem, details }) => ({
    hasProblem,
    details: hasProblem ? details.trim() : "",
  }));
}

/** The step of the first incomplete item, or null if `answers` are complete. */
export function findIncompleteStep(kind, answers) {
  const [item] = listIncompleteItems(answers);
  return item ? { kind, group: findKey(ITEMS_BY_GROUP, (items) => items.includes(item)) } : null;
}

/** The step `offset` positions after `step`, or null beyond either end. */
export function getAdjacentStep(step, offset) {
  const index = STEPS.findIndex(({ kind, group }) => kind === step.kind && group === step.group);
  return STEPS[index + offset] ?? null;
}

/** "5 / 18" */
export function formatInterviewProgress(answers) {
  return `${INTERVIEW_ITEMS.length - listIncompleteItems(answers).length} / ${INTERVIEW_ITEMS.length}`;
}

export function describeProblemCount(answers) {
  const count = listProblemItems(answers).length;
  return count > 0 ? i18n.t("interviewsOffice:problemCount", { count }) : i18n.t("interviews:noProblem");
}

export function isMeetingIncomplete({ status, workerInterview, supervisorInterview }) {
  return status !== "voided" && !(workerInterview && supervisorInterview);
}

/** The daily life and health items that have a problem in either interview. */
export function listFollowUpItems(meeting) {
  return ITEMS_BY_GROUP.life.filter((item) =>
    INTERVIEW_KINDS.some((kind) => meeting[`${kind}Interview`]?.answers[item].hasProblem),
  );
}

/** The meeting's summary, followed by the details of each compliance problem in its interviews. */
export function summarizeIssues(meeting) {
  const problemLines = INTERVIEW_KINDS.flatMap((kind) => {
    const answers = meeting[`${kind}Interview`]?.answers;
    const items = listProblemItems(answers).filter((item) => COMPLIANCE_ITEMS.includes(item));
    return items.map((item) => `${i18n.t(`domain:interviewItems.${item}`)}: ${answers[item].details}`);
  });
  return [meeting.summary, ...problemLines].filter(Boolean).join("\n");
}
