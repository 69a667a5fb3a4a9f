import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { NOTIFICATION_APPEARANCES } from "../../constants/notifications";
import { spacing } from "../../constants/theme";
import { openNotification } from "../../hooks/useNotifications";
import { formatDateTime } from "../../utils/formatDates";
import Card from "../ui/Card";
import IconTile from "../ui/IconTile";
import Row from "../ui/Row";
import Tag from "../ui/Tag";
import Typography from "../ui/Typography";

export default function NotificationCard({ notification }) {
  const { t } = useTranslation();
  return (
    <Card onPress={() => openNotification(notification)}>
      <Row style={styles.row}>
        <IconTile {...NOTIFICATION_APPEARANCES[notification.category]} />
        <View style={styles.text}>
          <Typography variant="label" numberOfLines={3}>
            {notification.title}
          </Typography>
          <Typography color="textSecondary" numberOfLines={3}>
            {notification.body}
          </Typography>
          <Row isSpread>
            <Typography variant="secondary">{formatDateTime(notification.createdAt)}</Typography>
            {!notification.readAt && <Tag icon="mail-unread" label={t("notifications:new")} />}
          </Row>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ row: { alignItems: "flex-start" }, text: { flex: 1, gap: spacing.xs } });
