import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useCurrentUser } from "../../hooks/useSession";
import Notice from "../ui/Notice";

/** Suggests an email address to a user who has none. */
export default function AddEmailNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useCurrentUser().email) return null;
  return (
    <Notice
      icon="mail"
      message={t("profile:email.suggestion")}
      actionLabel={t("profile:email.add")}
      onAction={() => navigation.navigate("EmailChange")}
    />
  );
}
