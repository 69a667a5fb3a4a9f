import { useTranslation } from "react-i18next";

import { confirmSignOut } from "../../hooks/useAuth";
import Button from "../ui/Button";

export default function SignOutButton() {
  const { t } = useTranslation();
  return (
    <Button
      variant="dangerTonal"
      icon="log-out-outline"
      label={t("auth:signOut.action")}
      onPress={confirmSignOut}
    />
  );
}
