import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useUnreadNotificationCount } from "../../hooks/useNotifications";
import IconButton from "../ui/IconButton";

export default function NotificationBell({ variant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      icon="notifications-outline"
      variant={variant}
      label={unreadCount > 0 ? t("notifications:bellWithCount", { unreadCount }) : t("notifications:title")}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
}
