import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "../ui/Button";

export default function OpenChatButton({ userId, variant = "tonal" }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant={variant}
      icon="chatbubbles"
      label={t("buddy:chat")}
      onPress={() => navigation.navigate("Thread", { userId })}
    />
  );
}
