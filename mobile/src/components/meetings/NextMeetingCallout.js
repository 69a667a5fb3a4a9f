import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { changeTaskStatus } from "../../hooks/useTasks";
import { formatDateTime } from "../../utils/formatDates";
import { formatMeetingDueDate } from "../../utils/meetings";
import Button from "../ui/Button";
import HeroCallout from "../ui/HeroCallout";
import IconButton from "../ui/IconButton";

/** The worker's next meeting: its `booking` task if staff have made one, else its `dueDate`. */
export default function NextMeetingCallout({ booking, dueDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dueText = dueDate ? formatMeetingDueDate(dueDate, "meetings:dueBy") : t("meetings:notBooked");
  const action =
    booking?.status === "planned" ? (
      <Button
        variant="onPrimary"
        label={t("common:confirm")}
        onPress={() => changeTaskStatus(booking, "confirmed")}
      />
    ) : (
      <IconButton
        variant="onPrimary"
        icon="chevron-forward"
        label={t("meetings:next")}
        onPress={() => navigation.navigate("Meetings")}
      />
    );
  return (
    <HeroCallout
      icon={booking?.status === "confirmed" ? "checkmark-circle" : "calendar"}
      label={t("meetings:next")}
      value={booking ? formatDateTime(booking.scheduledAt) : dueText}
      action={action}
    />
  );
}
