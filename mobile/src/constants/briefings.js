/** The topics of reference forms 5-9 and 5-8, in form order. */
export const TOPICS_BY_KIND = {
  guidance: [
    "working_conditions",
    "permitted_activities",
    "entry_procedures",
    "no_deposit",
    "agent_fees",
    "free_support",
    "airport_pickup",
    "housing_support",
    "consultation",
  ],
  orientation: [
    "daily_life",
    "filings",
    "complaint_contacts",
    "medical_care",
    "emergencies",
    "legal_protection",
  ],
};

export const BRIEFING_HOURS = {
  guidance: { minimum: 1, recommended: 3 },
  orientation: { minimum: 4, recommended: 8 },
};

/** The coordinate space of a signature's SVG path. */
export const SIGNATURE_SIZE = { width: 600, height: 300 };
