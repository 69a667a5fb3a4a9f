import { useTranslation } from "react-i18next";

import ListBody from "../../components/layout/ListBody";
import Screen from "../../components/layout/Screen";
import NotificationCard from "../../components/notifications/NotificationCard";
import NotificationPermissionNotice from "../../components/notifications/NotificationPermissionNotice";
import Button from "../../components/ui/Button";
import IconButton from "../../components/ui/IconButton";
import StateMessage from "../../components/ui/StateMessage";
import {
  markAllNotificationsRead,
  useNotifications,
  useUnreadNotificationCount,
} from "../../hooks/useNotifications";

export default function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useNotifications();
  const hasUnread = useUnreadNotificationCount() > 0 && query.data?.length > 0;
  const settingsButton = (
    <IconButton
      icon="settings-outline"
      label={t("notifications:settings.title")}
      onPress={() => navigation.navigate("NotificationSettings")}
    />
  );
  return (
    <Screen title={t("notifications:title")} headerAction={settingsButton}>
      <ListBody
        query={query}
        header={
          <>
            <NotificationPermissionNotice />
            {hasUnread && (
              <Button
                variant="tonal"
                icon="checkmark-done"
                label={t("notifications:markAllRead")}
                onPress={() => markAllNotificationsRead(query.data[0])}
              />
            )}
          </>
        }
        empty={<StateMessage icon="notifications" title={t("notifications:empty")} />}
        renderRecord={(notification) => <NotificationCard notification={notification} />}
      />
    </Screen>
  );
}
