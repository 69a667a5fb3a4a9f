import { StyleSheet } from "react-native";

import { spacing } from "../../constants/theme";
import { useScreenReaderAnnouncement } from "../../hooks/useScreenReaderAnnouncement";
import { joinDetails } from "../../utils/text";

import Button from "./Button";
import Card from "./Card";
import IconTile from "./IconTile";
import Typography from "./Typography";

const ERROR_TONES = ["warning", "danger"];

/** An empty or error state: an icon, one sentence, and the action that resolves it. */
export default function StateMessage({ icon, tone, title, message, actionLabel, onAction }) {
  useScreenReaderAnnouncement(ERROR_TONES.includes(tone) && joinDetails(title, message));
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={72} isRound />
      {title && (
        <Typography variant="cardTitle" isCentered>
          {title}
        </Typography>
      )}
      {message && (
        <Typography color="textSecondary" isCentered>
          {message}
        </Typography>
      )}
      {onAction && <Button label={actionLabel} onPress={onAction} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", padding: spacing.section },
  action: { minWidth: 140 },
});
