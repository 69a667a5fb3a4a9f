import { useTranslation } from "react-i18next";

import AnnouncementsRow from "../../components/chat/AnnouncementsRow";
import ThreadCard from "../../components/chat/ThreadCard";
import ListBody from "../../components/layout/ListBody";
import Screen from "../../components/layout/Screen";
import NotificationPermissionNotice from "../../components/notifications/NotificationPermissionNotice";
import RowGroup from "../../components/ui/RowGroup";
import SectionHeading from "../../components/ui/SectionHeading";
import StateMessage from "../../components/ui/StateMessage";
import { useCurrentUser } from "../../hooks/useSession";
import { useThreads } from "../../hooks/useThreads";

export default function ChatScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useThreads();
  const newThreadAction = {
    actionLabel: t("chat:newThread"),
    onAction: () => navigation.navigate("NewThread"),
  };
  return (
    <Screen title={t("chat:title")} eyebrow={user.orgName}>
      <ListBody
        query={query}
        header={
          <>
            <NotificationPermissionNotice />
            {user.role !== "supporter" && (
              <RowGroup>
                <AnnouncementsRow />
              </RowGroup>
            )}
            {query.data?.length > 0 && (
              <SectionHeading title={t("notifications:categories.messages")} {...newThreadAction} />
            )}
          </>
        }
        empty={<StateMessage icon="chatbubbles" title={t("chat:noMessages")} {...newThreadAction} />}
        renderRecord={(thread) => <ThreadCard thread={thread} />}
      />
    </Screen>
  );
}
