export const JOB_CHANGE_REASONS = [
  "downsizing",
  "closure",
  "bankruptcy",
  "contract_not_renewed",
  "other_employer_side",
];

export const JOB_CHANGE_PROCEDURES = [
  "immigration_notice",
  "hello_work",
  "health_insurance",
  "pension",
  "status_change",
];

export const JOB_CHANGE_STATUS_TAGS = {
  open: { tone: "info", icon: "search" },
  placed: { tone: "success", icon: "checkmark-circle" },
  closed: { tone: "neutral", icon: "archive" },
};

export const CANDIDATE_STATUS_TAGS = {
  contacted: { tone: "info", icon: "call" },
  interview: { tone: "warning", icon: "chatbubbles" },
  offer: { tone: "success", icon: "checkmark-circle" },
  rejected: { tone: "neutral", icon: "close-circle" },
};
