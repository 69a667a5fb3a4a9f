import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useDeadlineSummary } from "../../hooks/useDeadlines";
import { countDaysUntil } from "../../utils/dates";
import { formatDueCountdown } from "../../utils/meetingDue";
import { joinDetails } from "../../utils/text";
import Notice from "../ui/Notice";

/** The most urgent deadline that can be filed now. Renders nothing if there is none. */
export default function DeadlineNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openCount, nextDeadline } = useDeadlineSummary().data ?? {};
  if (!nextDeadline) return null;
  return (
    <Notice
      tone={countDaysUntil(nextDeadline.dueOn) < 0 ? "danger" : "warning"}
      icon="hourglass"
      message={joinDetails(
        t(`domain:deadlineKinds.${nextDeadline.kind}`),
        formatDueCountdown(nextDeadline.dueOn),
        openCount > 1 && t("deadlinesOffice:moreCount", { total: openCount - 1 }),
      )}
      actionLabel={t("deadlinesOffice:openList")}
      onAction={() => navigation.navigate("Deadlines")}
    />
  );
}
