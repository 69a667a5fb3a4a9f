import { useTranslation } from "react-i18next";

import { useNotificationPermission } from "../../hooks/useNotifications";
import Notice from "../ui/Notice";

/** Gives the reason for the permission and requests it, or opens Settings after a denial. */
export default function NotificationPermissionNotice() {
  const { t } = useTranslation();
  const { status, enableNotifications } = useNotificationPermission();
  if (!status || status === "granted") return null;
  return (
    <Notice
      icon="notifications-off-outline"
      message={t(`notifications:permission.${status}.message`)}
      actionLabel={t(`notifications:permission.${status}.action`)}
      onAction={enableNotifications}
    />
  );
}
