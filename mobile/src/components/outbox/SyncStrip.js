import { useIsFocused, useNavigation, useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing, tones } from "../../constants/theme";
import { useIsOnline, useOldestUpdateTime } from "../../hooks/useConnection";
import { useOutboxEntries } from "../../hooks/useOutbox";
import { useScreenReaderAnnouncement } from "../../hooks/useScreenReaderAnnouncement";
import { formatDateTime } from "../../utils/formatDates";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import Typography from "../ui/Typography";

function CacheAge({ color }) {
  const { t } = useTranslation();
  const updateTime = useOldestUpdateTime();
  if (!updateTime) return null;
  return (
    <Typography variant="secondary" color={color} maxFontSizeMultiplier={1.4}>
      {t("outbox:strip.cacheAge", { time: formatDateTime(new Date(updateTime).toISOString()) })}
    </Typography>
  );
}

/** Shown while the phone is offline or a change has been rejected. */
export default function SyncStrip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isOnline = useIsOnline();
  const entries = useOutboxEntries();
  const failedCount = entries.filter((entry) => entry.status === "failed").length;
  useScreenReaderAnnouncement(useIsFocused() && !isOnline && t("outbox:strip.offline"));
  if (isOnline && failedCount === 0) return null;

  const { color, fill } = isOnline ? tones.danger : tones.warning;
  const offlineMessage =
    entries.length > 0
      ? t("outbox:strip.offlineWithChanges", { count: entries.length })
      : t("outbox:strip.offline");
  const canOpenOutbox = entries.length > 0 && route.name !== "Outbox";
  const Container = canOpenOutbox ? Touchable : View;
  return (
    <Container
      onPress={() => navigation.navigate("Outbox")}
      style={[styles.strip, { backgroundColor: fill }]}
    >
      <Icon name={isOnline ? "alert-circle" : "cloud-offline"} color={color} />
      <View style={styles.text}>
        <Typography variant="secondary" color={color} maxFontSizeMultiplier={1.4}>
          {isOnline ? t("outbox:strip.failed", { count: failedCount }) : offlineMessage}
        </Typography>
        {!isOnline && <CacheAge color={color} />}
      </View>
      {canOpenOutbox && (
        <Typography variant="label" color={color} maxFontSizeMultiplier={1.4}>
          {t("common:view")}
        </Typography>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});
