import { useTranslation } from "react-i18next";

import { sendMeetingReminder } from "../../hooks/useCompliance";
import { showToast } from "../../hooks/useFeedback";
import Button from "../ui/Button";

export default function RemindButton({ row, variant }) {
  const { t } = useTranslation();

  async function sendReminder() {
    await sendMeetingReminder(row.id);
    showToast(t("adminOffice:compliance.reminderSent"));
  }

  return <Button variant={variant} label={t("adminOffice:compliance.remind")} onPress={sendReminder} />;
}
