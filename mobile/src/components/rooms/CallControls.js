import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import Typography from "../ui/Typography";

const VARIANTS = {
  on: { color: colors.onPrimary, backgroundColor: colors.lightOverlay },
  off: { color: colors.primaryDark, backgroundColor: colors.surface },
  danger: { color: colors.onPrimary, backgroundColor: colors.solidRed },
};

function CallControl({ icon, label, variant = "on", disabled, onPress }) {
  const { color, backgroundColor } = VARIANTS[variant];
  return (
    <Touchable
      hasHaptics
      disabled={disabled}
      onPress={onPress}
      style={[styles.control, disabled && styles.disabled]}
    >
      <View style={[styles.disc, { backgroundColor }]}>
        <Icon name={icon} size={26} color={color} />
      </View>
      <Typography variant="badge" color="onPrimary" isCentered maxFontSizeMultiplier={1.3}>
        {label}
      </Typography>
    </Touchable>
  );
}

export default function CallControls({ call, onLeave }) {
  const { t } = useTranslation();
  const { localStream, isMicrophoneOn, isCameraDenied, isAudioOnly, setMediaState } = call;
  const isSendingVideo = call.isCameraOn && !isAudioOnly;
  // Rejoining asks for the camera again, which picks up a permission granted in Settings.
  const toggleCamera = isCameraDenied ? call.rejoin : () => setMediaState({ isCameraOn: !call.isCameraOn });
  return (
    <View style={styles.bar}>
      <CallControl
        icon={isMicrophoneOn ? "mic" : "mic-off"}
        label={t(isMicrophoneOn ? "rooms:mute" : "rooms:unmute")}
        variant={isMicrophoneOn ? "on" : "off"}
        disabled={!localStream}
        onPress={() => setMediaState({ isMicrophoneOn: !isMicrophoneOn })}
      />
      <CallControl
        icon={isSendingVideo ? "videocam" : "videocam-off"}
        label={t(isSendingVideo ? "rooms:stopCamera" : "rooms:startCamera")}
        variant={isSendingVideo ? "on" : "off"}
        disabled={!localStream || isAudioOnly}
        onPress={toggleCamera}
      />
      <CallControl
        icon="camera-reverse"
        label={t("rooms:flip")}
        disabled={!localStream || !isSendingVideo}
        onPress={call.flipCamera}
      />
      <CallControl icon="exit" label={t("rooms:leave")} variant="danger" onPress={onLeave} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", paddingTop: spacing.xs },
  control: { flex: 1, alignItems: "center", gap: spacing.xs },
  disc: { width: 56, height: 56, alignItems: "center", justifyContent: "center", borderRadius: radii.round },
  disabled: { opacity: 0.45 },
});
