import { useNavigation } from "@react-navigation/native";
import { setStringAsync as writeClipboard } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { useIsOnline } from "../../hooks/useConnection";
import { showMenu, showToast } from "../../hooks/useFeedback";
import { useCurrentUser } from "../../hooks/useSession";
import { getMessageText, getThreadAudience } from "../../utils/chat";
import { toJapanDate } from "../../utils/dates";
import { formatDay } from "../../utils/formatDates";
import ScrollBody from "../layout/ScrollBody";
import AudienceNotice from "../ui/AudienceNotice";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import StateMessage from "../ui/StateMessage";
import Typography from "../ui/Typography";

import MessageBubble from "./MessageBubble";

function HistoryStart({ thread, history }) {
  const { t } = useTranslation();
  if (history.data.hasOlder) {
    return (
      <Button
        variant="text"
        label={t("chat:olderMessages")}
        isBusy={history.isLoadingOlder}
        onPress={history.loadOlder}
      />
    );
  }
  return <AudienceNotice message={getThreadAudience(thread)} />;
}

/** `history` comes from useMessageHistory and has data; `outgoing` comes from useOutgoingMessages. */
export default function MessageList({ ref, thread, history, outgoing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const messages = [...outgoing.messages, ...history.data.messages];

  async function copyMessage(message) {
    await writeClipboard(getMessageText(message));
    showToast(t("chat:copied"));
  }

  function openMessage(message) {
    if (message.attachmentId)
      return navigation.navigate("AttachmentViewer", { attachmentId: message.attachmentId });
    const items = [
      !message.file && { label: t("chat:copy"), icon: "copy", onPress: () => copyMessage(message) },
      message.status === "failed" && {
        label: t("chat:discard"),
        icon: "trash",
        tone: "danger",
        onPress: () => outgoing.discardMessage(message),
      },
    ];
    return items.some(Boolean) && showMenu({ title: t("chat:message"), items });
  }

  function renderMessage({ item: message, index }) {
    const previousMessage = messages[index + 1];
    const startsDay =
      !previousMessage || toJapanDate(previousMessage.createdAt) !== toJapanDate(message.createdAt);
    const isOwn = message.senderId === user.id;
    return (
      <View style={styles.item}>
        {startsDay && (
          <Typography variant="badge" color="textSecondary" isCentered>
            {formatDay(message.createdAt)}
          </Typography>
        )}
        {message.kind === "access_reset" ? (
          <Notice tone="warning" icon="key" message={t("chat:accessReset", { name: message.senderName })} />
        ) : (
          <MessageBubble
            message={message}
            isOwn={isOwn}
            isRead={isOwn && message.sequenceNumber <= thread.peerReadSequenceNumber}
            showsSender={
              thread.kind === "case" && !isOwn && (startsDay || previousMessage.senderId !== message.senderId)
            }
            onPress={() => openMessage(message)}
            onRetry={() => outgoing.retryMessage(message)}
          />
        )}
      </View>
    );
  }

  if (messages.length === 0) {
    return (
      <ScrollBody>
        <StateMessage icon="chatbubbles" title={t("chat:noMessages")} message={getThreadAudience(thread)} />
      </ScrollBody>
    );
  }
  return (
    <FlatList
      ref={ref}
      inverted
      data={messages}
      renderItem={renderMessage}
      ListFooterComponent={<HistoryStart thread={thread} history={history} />}
      onEndReached={history.data.hasOlder && isOnline ? history.loadOlder : undefined}
      onEndReachedThreshold={0.5}
      maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 120 }}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  item: { gap: spacing.md, paddingTop: spacing.md },
});
