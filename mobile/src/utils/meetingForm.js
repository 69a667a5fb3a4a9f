import { randomUUID } from "expo-crypto";
import isEmpty from "lodash/isEmpty";
import isEqual from "lodash/isEqual";
import mapValues from "lodash/mapValues";
import pick from "lodash/pick";

import { INTERVIEW_GROUPS, INTERVIEW_KINDS } from "../constants/interviews";

import { getCurrentDateTime, toJapanDate } from "./dates";
import {
  findIncompleteStep,
  hasComplianceProblem,
  listIncompleteItems,
  normalizeAnswers,
} from "./interviews";

// The meeting form holds each interview as `<kind>Interview` (its details) and `<kind>Answers`.
// `sharedInterview` is another worker's supervisor interview that the meeting will refer to.

const MEETING_FIELDS = ["heldAt", "attendees", "summary", "issuesFound", "reportNeeded"];
export const SUPERVISOR_FIELDS = ["supervisorName", "supervisorTitle", "supervisorDepartment"];
const INTERVIEW_FIELDS = [
  "id",
  "heldOn",
  "format",
  "recordingLocation",
  "language",
  "interpreterName",
  ...SUPERVISOR_FIELDS,
];

function buildNewInterview(language) {
  return {
    id: randomUUID(),
    heldOn: null,
    format: "in_person",
    recordingLocation: "",
    language,
    interpreterName: "",
  };
}

/** Fills the empty supervisor fields of `details` from the latest earlier interview of the same supervisor. */
export function fillSupervisorDetails(details, earlierMeetings) {
  const previous = earlierMeetings.find((meeting) => meeting.supervisorInterview)?.supervisorInterview;
  if (!previous || (details.supervisorName && details.supervisorName !== previous.supervisorName))
    return details;
  return {
    ...details,
    ...pick(
      previous,
      SUPERVISOR_FIELDS.filter((name) => !details[name]),
    ),
  };
}

/** A null `heldOn` follows the meeting's date. */
function loadInterviewDetails(interview, heldAt) {
  if (!interview) return null;
  const followsMeeting = !interview.isShared && interview.heldOn === toJapanDate(heldAt);
  return { ...pick(interview, INTERVIEW_FIELDS), heldOn: followsMeeting ? null : interview.heldOn };
}

/** `meeting` is null for a new one. */
export function buildMeetingFormValues(worker, meeting) {
  const newValues = {
    heldAt: getCurrentDateTime(),
    attendees: INTERVIEW_KINDS,
    summary: "",
    issuesFound: false,
    reportNeeded: false,
  };
  return {
    ...(meeting ? { ...pick(meeting, MEETING_FIELDS), correctionReason: "" } : newValues),
    workerInterview:
      loadInterviewDetails(meeting?.workerInterview, meeting?.heldAt) ?? buildNewInterview(worker.language),
    workerAnswers: meeting?.workerInterview?.answers ?? {},
    supervisorInterview: loadInterviewDetails(meeting?.supervisorInterview, meeting?.heldAt) ?? {
      ...buildNewInterview("ja"),
      supervisorName: worker.supervisorName ?? "",
      supervisorTitle: "",
      supervisorDepartment: "",
    },
    supervisorAnswers: meeting?.supervisorInterview?.answers ?? {},
    sharedInterview: null,
  };
}

export function getFormAnswers(values, kind) {
  return (kind === "supervisor" && values.sharedInterview?.answers) || values[`${kind}Answers`];
}

export const isInterviewComplete = (values, kind) =>
  listIncompleteItems(getFormAnswers(values, kind)).length === 0;

/** The step at which an interview opens: its first incomplete item, or else its start. */
export function getEntryStep(values, kind) {
  return findIncompleteStep(kind, getFormAnswers(values, kind)) ?? { kind, group: INTERVIEW_GROUPS[0] };
}

export const hasInterviewIssues = (values) =>
  INTERVIEW_KINDS.some((kind) => hasComplianceProblem(getFormAnswers(values, kind)));

/** Converts a stored interview to the shape of its request body. */
export const toInterviewBody = (interview) =>
  interview ? pick(interview, [...INTERVIEW_FIELDS, "answers"]) : null;

function buildInterviewBody(values, kind) {
  const answers = values[`${kind}Answers`];
  if (isEmpty(answers)) return null;
  const details = mapValues(values[`${kind}Interview`], (value) => value?.trim());
  return {
    ...details,
    heldOn: details.heldOn ?? toJapanDate(values.heldAt),
    recordingLocation: details.format === "online" ? details.recordingLocation : "",
    answers: normalizeAnswers(answers),
  };
}

export function buildMeetingRequestValues(values) {
  return {
    ...pick(values, MEETING_FIELDS),
    reportNeeded: values.reportNeeded && (values.issuesFound || hasInterviewIssues(values)),
    workerInterview: buildInterviewBody(values, "worker"),
    ...(values.sharedInterview
      ? { sharedInterview: values.sharedInterview }
      : { supervisorInterview: buildInterviewBody(values, "supervisor") }),
  };
}

/** Whether the form `values` change `meeting` in another way than by adding a missing interview. */
export function isMeetingCorrection(meeting, values) {
  const requestValues = buildMeetingRequestValues(values);
  const isInterviewChanged = (name) =>
    meeting[name] && !isEqual(toInterviewBody(meeting[name]), requestValues[name]);
  return (
    !isEqual(pick(meeting, MEETING_FIELDS), pick(requestValues, MEETING_FIELDS)) ||
    INTERVIEW_KINDS.some((kind) => isInterviewChanged(`${kind}Interview`))
  );
}
