import { useTranslation } from "react-i18next";

import Tag from "../ui/Tag";

const STATUS_STYLES = {
  planned: { tone: "info", icon: "calendar" },
  confirmed: { tone: "info", icon: "checkmark-done" },
  in_progress: { tone: "info", icon: "hourglass" },
  done: { tone: "success", icon: "checkmark-circle" },
  overdue: { tone: "danger", icon: "alert-circle" },
  cancelled: { tone: "neutral", icon: "close-circle-outline" },
};
const INACTIVE_STYLE = { tone: "neutral", icon: "remove-circle-outline" };

/** The status of a task or of a checklist duty. */
export default function DutyStatusTag({ status }) {
  const { t } = useTranslation();
  return <Tag {...(STATUS_STYLES[status] ?? INACTIVE_STYLE)} label={t(`duties:statuses.${status}`)} />;
}
