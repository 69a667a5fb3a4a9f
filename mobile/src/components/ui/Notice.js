import { StyleSheet, View } from "react-native";

import { radii, spacing, tones } from "../../constants/theme";
import { useScreenReaderAnnouncement } from "../../hooks/useScreenReaderAnnouncement";

import Button from "./Button";
import Icon from "./Icon";
import Typography from "./Typography";

const DEFAULT_ICONS = { success: "checkmark-circle", warning: "warning", danger: "alert-circle" };

/** A tinted message within a screen, with an optional action. */
export default function Notice({ message, tone = "info", icon, actionLabel, onAction }) {
  const { color, fill } = tones[tone];
  useScreenReaderAnnouncement(tone === "danger" && message);
  return (
    <View role={tone === "danger" ? "alert" : undefined} style={[styles.notice, { backgroundColor: fill }]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone] ?? "information-circle"} color={color} />
      <Typography variant="secondary" color={color} style={styles.message}>
        {message}
      </Typography>
      {onAction && <Button variant="text" label={actionLabel} onPress={onAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  message: { flexGrow: 1, flexBasis: 140, minWidth: 0, paddingVertical: spacing.md },
});
