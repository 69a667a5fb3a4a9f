import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { getMessageText } from "../../utils/chat";
import { toJapanTime } from "../../utils/dates";
import { joinDetails } from "../../utils/text";
import AttachmentImage from "../attachments/AttachmentImage";
import Button from "../ui/Button";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import Tag from "../ui/Tag";
import Touchable from "../ui/Touchable";
import Typography from "../ui/Typography";

function MessageContent({ message, isOwn }) {
  const text = getMessageText(message);
  if (message.file)
    return <Image source={{ uri: message.file.uri }} cachePolicy="none" alt={text} style={styles.photo} />;
  if (message.attachmentId)
    return <AttachmentImage attachmentId={message.attachmentId} label={text} style={styles.photo} />;
  return (
    <Typography color={isOwn ? "onPrimary" : "text"} style={styles.text}>
      {text}
    </Typography>
  );
}

function MessageFooter({ message, isRead }) {
  const { t } = useTranslation();
  if (message.status === "sending") return <Typography variant="secondary">{t("chat:sending")}</Typography>;
  return (
    <Row gap="xs">
      {message.kind === "phrase" && <Icon name="language" size={14} />}
      <Typography variant="secondary">
        {joinDetails(toJapanTime(message.createdAt), isRead && t("chat:read"))}
      </Typography>
    </Row>
  );
}

export default function MessageBubble({ message, isOwn, isRead, showsSender, onPress, onRetry }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.message, isOwn && styles.ownMessage]}>
      {showsSender && (
        <Typography variant="badge" color="textSecondary">
          {message.senderName}
        </Typography>
      )}
      <Touchable onPress={onPress} style={[styles.bubble, isOwn ? styles.ownBubble : styles.peerBubble]}>
        <MessageContent message={message} isOwn={isOwn} />
      </Touchable>
      {message.status === "failed" ? (
        <Row gap="sm" isWrapping>
          <Tag tone="danger" icon="alert-circle" label={t("chat:notSent")} />
          <Button variant="text" label={t("common:retry")} onPress={onRetry} />
        </Row>
      ) : (
        <MessageFooter message={message} isRead={isRead} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: "flex-start", gap: spacing.xs },
  ownMessage: { alignItems: "flex-end" },
  bubble: {
    maxWidth: "84%",
    minWidth: 48,
    minHeight: 48,
    justifyContent: "center",
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: radii.card,
  },
  ownBubble: {
    borderBottomRightRadius: spacing.xs,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  peerBubble: {
    borderBottomLeftRadius: spacing.xs,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  text: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  photo: { width: 200, height: 200 },
});
