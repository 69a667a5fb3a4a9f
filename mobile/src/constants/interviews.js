export const INTERVIEW_KINDS = ["worker", "supervisor"];

/** The 18 items of reference forms 5-5 and 5-6, in form order. */
export const ITEMS_BY_GROUP = {
  work: ["job_duties", "other_employer", "workplace_safety"],
  treatment: ["pay", "working_hours", "leave", "housing", "living_charges", "support"],
  protection: ["violence", "deposit", "property_control", "passport", "private_life"],
  life: ["daily_life", "health"],
  other: ["unauthorised_workers", "other"],
};

export const INTERVIEW_GROUPS = Object.keys(ITEMS_BY_GROUP);

export const INTERVIEW_ITEMS = Object.values(ITEMS_BY_GROUP).flat();

/** A problem in one of these sets the meeting's `issuesFound`. */
export const COMPLIANCE_ITEMS = [...INTERVIEW_ITEMS.slice(0, 14), "unauthorised_workers"];

/**
 * The items whose problem answer is "yes". No question is negated, because "yes" to a negated question
 * has opposite meanings in English and Japanese.
 */
export const PROBLEM_IF_YES_ITEMS = [
  "other_employer",
  "violence",
  "deposit",
  "property_control",
  "daily_life",
  "unauthorised_workers",
  "other",
];

// The server's limits. The generated request rules do not apply to nested fields.
export const INTERVIEW_MAX_NAME_LENGTH = 200;
export const INTERVIEW_MAX_DETAILS_LENGTH = 20_000;
