import { useTranslation } from "react-i18next";

import AnnouncementCard from "../../components/chat/AnnouncementCard";
import ReadProgress from "../../components/chat/ReadProgress";
import ListBody from "../../components/layout/ListBody";
import Screen from "../../components/layout/Screen";
import Button from "../../components/ui/Button";
import StateMessage from "../../components/ui/StateMessage";
import Tag from "../../components/ui/Tag";
import { useAnnouncements } from "../../hooks/useAnnouncements";
import { useCurrentUser } from "../../hooks/useSession";

export default function AnnouncementsScreen({ navigation }) {
  const { t } = useTranslation();
  const isStaff = useCurrentUser().role === "staff";
  const query = useAnnouncements();

  function renderAnnouncement(announcement) {
    const routeName = isStaff ? "AnnouncementReaders" : "Announcement";
    return (
      <AnnouncementCard
        announcement={announcement}
        onPress={() => navigation.navigate(routeName, { announcementId: announcement.id })}
      >
        {isStaff && <ReadProgress announcement={announcement} />}
        {!isStaff && !announcement.readAt && <Tag icon="mail-unread" label={t("notifications:new")} />}
      </AnnouncementCard>
    );
  }

  return (
    <Screen
      title={t("chat:announcements.title")}
      footer={
        isStaff && (
          <Button
            icon="add"
            label={t("chatOffice:newAnnouncement")}
            onPress={() => navigation.navigate("AnnouncementForm")}
          />
        )
      }
    >
      <ListBody
        query={query}
        empty={
          <StateMessage
            icon="megaphone"
            title={t("chat:announcements.empty")}
            message={isStaff && t("chatOffice:announcementsHint")}
          />
        }
        renderRecord={renderAnnouncement}
      />
    </Screen>
  );
}
