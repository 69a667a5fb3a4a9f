/** The icon and tone of each notification category, in the order of the settings screen. */
export const NOTIFICATION_APPEARANCES = {
  messages: { icon: "chatbubbles", tone: "guidance" },
  announcements: { icon: "megaphone", tone: "housing" },
  tasks: { icon: "checkbox", tone: "procedures" },
  meetings: { icon: "calendar", tone: "meeting" },
  requests: { icon: "hand-left", tone: "exchange" },
  community: { icon: "heart", tone: "job_change" },
};

export const NOTIFICATION_CATEGORIES_BY_ROLE = {
  worker: Object.keys(NOTIFICATION_APPEARANCES),
  staff: ["messages", "tasks", "meetings", "requests", "community"],
  supporter: ["messages", "tasks", "requests", "community"],
  admin: ["requests", "community"],
};
