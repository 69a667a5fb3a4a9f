import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getAdapters } from "../../adapters/registry";
import { colors, radii, spacing } from "../../constants/theme";
import { joinDetails } from "../../utils/text";
import Avatar from "../ui/Avatar";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import Typography from "../ui/Typography";

/** `participant.stream` is null until the connection is up. */
export default function ParticipantTile({ participant, isAudioOnly, size }) {
  const { t } = useTranslation();
  const { MediaView } = getAdapters().webRtc;
  const { displayName, stream, isLocal, isMirrored, isMicrophoneOn, isCameraOn } = participant;
  const name = isLocal ? t("rooms:you") : displayName;
  const connectionText = !stream && t("rooms:connecting");
  return (
    <View
      accessible
      role="img"
      aria-label={joinDetails(name, connectionText, !isMicrophoneOn && t("rooms:muted"))}
      style={[styles.tile, size]}
    >
      <Avatar name={displayName} size={isAudioOnly ? 46 : 72} isOnPrimary />
      {stream ? (
        <MediaView
          stream={stream}
          showsVideo={isCameraOn && !isAudioOnly}
          isMirrored={isMirrored}
          isLocal={isLocal}
        />
      ) : (
        <Typography variant="secondary" color="onPrimaryMuted" maxFontSizeMultiplier={1.3}>
          {connectionText}
        </Typography>
      )}
      <Row gap="xs" style={styles.nameplate}>
        {!isMicrophoneOn && <Icon name="mic-off" size={14} color="onPrimaryDanger" />}
        <Typography variant="badge" color="onPrimary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {name}
        </Typography>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  nameplate: {
    position: "absolute",
    left: spacing.sm,
    bottom: spacing.sm,
    maxWidth: "88%",
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.primaryDark,
  },
});
