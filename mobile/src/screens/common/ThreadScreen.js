import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import MessageComposer from "../../components/chat/MessageComposer";
import MessageList from "../../components/chat/MessageList";
import QueryGate from "../../components/layout/QueryGate";
import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import NeedsConnection from "../../components/ui/NeedsConnection";
import Notice from "../../components/ui/Notice";
import QueryStatus from "../../components/ui/QueryStatus";
import { useIsOnline } from "../../hooks/useConnection";
import { useMessageHistory } from "../../hooks/useMessageHistory";
import { useOutgoingMessages } from "../../hooks/useOutgoingMessages";
import { useCurrentUser } from "../../hooks/useSession";
import { useIsSocketConnected } from "../../hooks/useSocket";
import { useThread } from "../../hooks/useThreads";
import { getThreadCaption, getThreadTitle } from "../../utils/chat";

function ThreadFooter({ thread, history, onSend }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isConnected = useIsSocketConnected() && isOnline;
  if (thread.isClosed) return <Notice tone="neutral" icon="lock-closed" message={t("chat:closed")} />;
  return (
    <>
      {isConnected ? <QueryStatus query={history} /> : <NeedsConnection isInline />}
      <MessageComposer threadId={thread.id} onSend={onSend} />
    </>
  );
}

function Conversation({ thread }) {
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const listRef = useRef(null);
  const history = useMessageHistory(thread.id);
  const outgoing = useOutgoingMessages(thread.id, history.data?.messages);

  function sendMessage(content) {
    outgoing.sendMessage(content);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.screen}>
      <Screen
        title={getThreadTitle(thread)}
        eyebrow={getThreadCaption(thread, user)}
        footer={history.data && <ThreadFooter thread={thread} history={history} onSend={sendMessage} />}
      >
        {history.data ? (
          <MessageList ref={listRef} thread={thread} history={history} outgoing={outgoing} />
        ) : (
          <ScrollBody>
            <QueryStatus query={history} skeletonShape="messages" />
          </ScrollBody>
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

/** Route params: one of `threadId`, `userId` and `caseWorkerId`. */
export default function ThreadScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryGate skeletonShape="messages" query={useThread(route.params)} title={t("chat:title")}>
      {(thread) => <Conversation thread={thread} />}
    </QueryGate>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
