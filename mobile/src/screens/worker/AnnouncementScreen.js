import { useTranslation } from "react-i18next";

import AnnouncementCard from "../../components/chat/AnnouncementCard";
import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import Button from "../../components/ui/Button";
import QueryContent from "../../components/ui/QueryContent";
import { useAnnouncement, useAnnouncementReadMark } from "../../hooks/useAnnouncements";
import { useCurrentUser } from "../../hooks/useSession";

export default function AnnouncementScreen({ navigation, route }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useAnnouncement(route.params.announcementId);
  useAnnouncementReadMark(query.data);
  const replyButton = (
    <Button
      icon="chatbubbles"
      label={t("chat:announcements.reply")}
      onPress={() => navigation.navigate("Thread", { caseWorkerId: user.id })}
    />
  );
  return (
    <Screen title={t("chat:announcements.title")} footer={query.data && replyButton}>
      <ScrollBody>
        <QueryContent query={query} skeletonRowCount={1}>
          {(announcement) => <AnnouncementCard announcement={announcement} />}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
