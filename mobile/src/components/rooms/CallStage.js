import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, spacing } from "../../constants/theme";
import { useScreenReaderAnnouncement } from "../../hooks/useScreenReaderAnnouncement";
import Button from "../ui/Button";
import Row from "../ui/Row";
import Typography from "../ui/Typography";

import CallControls from "./CallControls";
import CallNotices from "./CallNotices";
import ParticipantGrid from "./ParticipantGrid";
import StreamPlayer from "./StreamPlayer";

/** A call in progress, on the whole screen. */
export default function CallStage({ call, title, onLeave }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isStreamOpen, setIsStreamOpen] = useState(false);
  const remoteCount = call.remoteParticipants.length;

  function describePresence() {
    if (remoteCount > 0) return t("rooms:participantCount", { total: remoteCount + 1 });
    return t(call.status === "active" ? "rooms:waiting" : "rooms:connecting");
  }

  useScreenReaderAnnouncement(describePresence());

  function openStream() {
    // The others would hear the video through this microphone.
    call.setMediaState({ isMicrophoneOn: false });
    setIsStreamOpen(true);
  }

  function closeStream() {
    setIsStreamOpen(false);
    // expo-video changes the iOS audio session, which can stop WebRTC's audio unit. A new call restarts it.
    call.rejoin();
  }

  return (
    <View
      style={[
        styles.stage,
        { paddingTop: insets.top + spacing.md, paddingBottom: insets.bottom + spacing.md },
      ]}
    >
      {isFocused && <StatusBar style="light" />}
      <Row style={styles.header}>
        <View style={styles.titles}>
          <Typography
            role="heading"
            variant="section"
            color="onPrimary"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Typography>
          <Typography variant="secondary" color="onPrimaryMuted" maxFontSizeMultiplier={1.4}>
            {describePresence()}
          </Typography>
        </View>
        {call.streamUrl && call.localStream && (
          <Button
            variant="onPrimary"
            icon={isStreamOpen ? "close" : "play"}
            label={t(isStreamOpen ? "common:close" : "rooms:stream")}
            onPress={isStreamOpen ? closeStream : openStream}
          />
        )}
      </Row>
      <CallNotices call={call} />
      {isStreamOpen && call.streamUrl && <StreamPlayer url={call.streamUrl} />}
      <ParticipantGrid call={call} />
      <CallControls call={call} onLeave={onLeave} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.md, backgroundColor: colors.primaryDark },
  header: { minHeight: 48, paddingLeft: spacing.sm },
  titles: { flex: 1 },
});
