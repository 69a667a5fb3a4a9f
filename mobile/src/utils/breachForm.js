import omit from "lodash/omit";

/** The form's three actions after a breach, each with the fields that it needs once it is done. */
const DONE_FIELDS_BY_ACTION = {
  referral: ["referralAgency"],
  employerNotice: ["employerNoticeRecipient", "employerNoticeDate"],
  isaDirection: [],
};

export const EMPTY_BREACH_VALUES = {
  isBreach: false,
  breachDate: null,
  referralStatus: null,
  referralAgency: "",
  referralReason: "",
  employerNoticeStatus: null,
  employerNoticeRecipient: "",
  employerNoticeDate: null,
  employerNoticeReason: "",
  isaDirectionStatus: null,
  isaDirectionReason: "",
};

/** The fields that the current status of `action` requires. */
export function listActionFields(values, action) {
  const status = values[`${action}Status`];
  if (!status) return [];
  return status === "done" ? DONE_FIELDS_BY_ACTION[action] : [`${action}Reason`];
}

export const BREACH_ACTIONS = Object.keys(DONE_FIELDS_BY_ACTION);

export function listRequiredBreachFields(values) {
  if (!values.isBreach) return [];
  return ["summary", "breachDate", ...BREACH_ACTIONS.flatMap((action) => listActionFields(values, action))];
}

/** Empties the breach fields that the form hides, so that a changed answer leaves no stale text in the record. */
export function clearHiddenBreachFields(values) {
  const statusFields = values.isBreach ? BREACH_ACTIONS.map((action) => `${action}Status`) : [];
  const visibleFields = ["isBreach", ...statusFields, ...listRequiredBreachFields(values)];
  return { ...values, ...omit(EMPTY_BREACH_VALUES, visibleFields) };
}
