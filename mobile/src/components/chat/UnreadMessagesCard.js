import { useNavigation } from "@react-navigation/native";
import truncate from "lodash/truncate";
import { useTranslation } from "react-i18next";

import { useChatUnreadCounts, useThreads } from "../../hooks/useThreads";
import { getMessageText } from "../../utils/chat";
import ListRow from "../ui/ListRow";
import RowGroup from "../ui/RowGroup";

import AnnouncementsRow from "./AnnouncementsRow";

/** The unread chat count of a home screen, with the newest unread message. */
export default function UnreadMessagesCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = useChatUnreadCounts();
  const message = useThreads().data?.find((thread) => thread.unreadCount > 0)?.lastMessage;
  if (!counts) return null;
  return (
    <RowGroup>
      {counts.announcementCount > 0 && <AnnouncementsRow />}
      <ListRow
        icon="chatbubbles"
        tone="guidance"
        title={
          counts.messageCount > 0
            ? t("chat:unreadMessages", { count: counts.messageCount })
            : t("chat:noUnreadMessages")
        }
        subtitle={message && truncate(`${message.senderName}: ${getMessageText(message)}`, { length: 70 })}
        onPress={() => navigation.navigate("Chat")}
      />
    </RowGroup>
  );
}
