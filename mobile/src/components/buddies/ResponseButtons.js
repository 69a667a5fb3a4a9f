import { useTranslation } from "react-i18next";

import { requestConfirmation } from "../../hooks/useFeedback";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";

/** A supporter accepts with one tap, and declines after a confirmation. */
export default function ResponseButtons({ onAccept, onDecline }) {
  const { t } = useTranslation();

  async function confirmDecline() {
    const isConfirmed = await requestConfirmation({
      title: t("buddyOffice:decline.title"),
      message: t("buddyOffice:decline.message"),
      confirmLabel: t("buddyOffice:decline.action"),
    });
    if (isConfirmed) await onDecline();
  }

  return (
    <ButtonRow isStackReversed>
      <Button variant="outline" label={t("buddyOffice:decline.action")} onPress={confirmDecline} />
      <Button variant="success" icon="checkmark-circle" label={t("buddyOffice:accept")} onPress={onAccept} />
    </ButtonRow>
  );
}
