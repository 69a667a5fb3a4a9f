import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "../ui/Button";

export default function ImportRosterButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="outline"
      icon="document-attach-outline"
      label={t("rostersOffice:importExisting")}
      onPress={() => navigation.navigate("RosterImport")}
    />
  );
}
