import { useTranslation } from "react-i18next";

import { dialPhoneNumber } from "../../utils/phoneCalls";
import Button from "../ui/Button";

export default function CallButton({ phone }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="tonal"
      icon="call"
      label={phone}
      aria-label={t("emergency:call", { phone })}
      onPress={() => dialPhoneNumber(phone)}
    />
  );
}
