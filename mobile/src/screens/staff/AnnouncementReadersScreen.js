import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import AnnouncementCard from "../../components/chat/AnnouncementCard";
import ReadProgress from "../../components/chat/ReadProgress";
import ListBody from "../../components/layout/ListBody";
import QueryGate from "../../components/layout/QueryGate";
import Screen from "../../components/layout/Screen";
import Avatar from "../../components/ui/Avatar";
import ListRow from "../../components/ui/ListRow";
import RowGroup from "../../components/ui/RowGroup";
import SegmentedControl from "../../components/ui/SegmentedControl";
import StateMessage from "../../components/ui/StateMessage";
import { useAnnouncement, useAnnouncementRecipients } from "../../hooks/useAnnouncements";
import { joinDetails } from "../../utils/text";

function RecipientList({ announcement }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [tab, setTab] = useState("unread");
  const query = useAnnouncementRecipients(announcement.id, tab === "read");
  const tabs = ["unread", "read"].map((value) => ({ value, label: t(`chatOffice:recipients.${value}.tab`) }));
  return (
    <ListBody
      query={query}
      header={
        <>
          <AnnouncementCard announcement={announcement}>
            <ReadProgress announcement={announcement} />
          </AnnouncementCard>
          {!announcement.syncStatus && <SegmentedControl options={tabs} value={tab} onChange={setTab} />}
        </>
      }
      empty={
        !announcement.syncStatus && (
          <StateMessage icon="checkmark-done" title={t(`chatOffice:recipients.${tab}.empty`)} />
        )
      }
      renderRecord={(worker) => (
        <RowGroup>
          <ListRow
            leading={<Avatar name={worker.displayName} userId={worker.id} />}
            title={worker.displayName}
            subtitle={joinDetails(!worker.firstSignedInAt && t("chatOffice:neverSignedIn"), worker.phone)}
            onPress={() => navigation.navigate("WorkerCase", { workerId: worker.id })}
          />
        </RowGroup>
      )}
    />
  );
}

export default function AnnouncementReadersScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryGate query={useAnnouncement(route.params.announcementId)} title={t("chatOffice:announcement")}>
      {(announcement) => (
        <Screen title={t("chatOffice:announcement")}>
          <RecipientList announcement={announcement} />
        </Screen>
      )}
    </QueryGate>
  );
}
