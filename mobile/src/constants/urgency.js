/** The tone and icon of a Tag, by the result of getMeetingUrgency. */
export const URGENCY_STYLES = {
  overdue: { tone: "danger", icon: "alert-circle" },
  due_soon: { tone: "warning", icon: "time" },
  on_track: { tone: "success", icon: "checkmark-circle" },
};
