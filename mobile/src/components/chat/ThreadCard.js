import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useCurrentUser } from "../../hooks/useSession";
import { getMessageText, getThreadCaption, getThreadTitle } from "../../utils/chat";
import { countDaysUntil, toJapanTime } from "../../utils/dates";
import { formatDay } from "../../utils/formatDates";
import Avatar from "../ui/Avatar";
import Card from "../ui/Card";
import CountBadge from "../ui/CountBadge";
import IconTile from "../ui/IconTile";
import Row from "../ui/Row";
import Typography from "../ui/Typography";

const formatListTime = (dateTime) =>
  countDaysUntil(dateTime) === 0 ? toJapanTime(dateTime) : formatDay(dateTime);

export default function ThreadCard({ thread }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { peer, lastMessage, unreadCount } = thread;
  return (
    <Card onPress={() => navigation.navigate("Thread", { threadId: thread.id })}>
      <Row>
        {peer ? (
          <Avatar name={peer.displayName} userId={peer.id} />
        ) : (
          <IconTile icon="people" size={46} isRound />
        )}
        <View style={styles.expanded}>
          <Row gap="sm" isSpread style={styles.caption}>
            <Typography variant="badge" color="primary">
              {getThreadCaption(thread, user)}
            </Typography>
            {lastMessage && (
              <Typography variant="secondary">{formatListTime(lastMessage.createdAt)}</Typography>
            )}
          </Row>
          <Typography variant="cardTitle" numberOfLines={2}>
            {getThreadTitle(thread)}
          </Typography>
          {lastMessage && (
            <Row gap="sm">
              <Typography
                color={unreadCount > 0 ? "text" : "textSecondary"}
                numberOfLines={1}
                style={styles.expanded}
              >
                {getMessageText(lastMessage)}
              </Typography>
              <CountBadge count={unreadCount} />
            </Row>
          )}
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ expanded: { flex: 1 }, caption: { rowGap: 0 } });
