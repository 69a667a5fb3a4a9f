import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { NOTIFICATION_APPEARANCES } from "../../constants/notifications";
import { useChatUnreadCounts } from "../../hooks/useThreads";
import CountBadge from "../ui/CountBadge";
import ListRow from "../ui/ListRow";

export default function AnnouncementsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useChatUnreadCounts()?.announcementCount;
  return (
    <ListRow
      {...NOTIFICATION_APPEARANCES.announcements}
      title={t("chat:announcements.title")}
      trailing={unreadCount ? <CountBadge count={unreadCount} /> : undefined}
      onPress={() => navigation.navigate("Announcements")}
    />
  );
}
