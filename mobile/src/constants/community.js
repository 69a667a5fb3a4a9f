export const PURPOSE_ICONS = {
  hospital: "medkit",
  dentist: "medical",
  city_hall: "business",
  bank: "card",
  shopping: "cart",
  conversation: "cafe",
};

export const EVENT_KIND_STYLES = {
  festival: { icon: "balloon", tone: "housing" },
  association: { icon: "people", tone: "exchange" },
  other: { icon: "sparkles", tone: "japanese" },
};

export const CONSULTATION_TOPIC_STYLES = {
  pay: { icon: "cash", tone: "exchange" },
  work: { icon: "briefcase", tone: "guidance" },
  health: { icon: "medkit", tone: "orientation" },
  housing: { icon: "home", tone: "housing" },
  documents: { icon: "document-text", tone: "procedures" },
  safety: { icon: "shield", tone: "job_change" },
  buddy: { icon: "heart", tone: "japanese" },
  other: { icon: "chatbubble-ellipses", tone: "info" },
};
