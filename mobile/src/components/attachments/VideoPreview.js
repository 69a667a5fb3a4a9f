import { useEvent } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { colors } from "../../constants/theme";
import { useSnapshot } from "../../hooks/useRecordForm";
import ScrollBody from "../layout/ScrollBody";
import StateMessage from "../ui/StateMessage";

export default function VideoPreview({ source, label }) {
  const { t } = useTranslation();
  const videoSource = { uri: source.uri, headers: source.headers };
  // A renewed token changes `source`, which must not restart playback.
  const player = useVideoPlayer(useSnapshot(videoSource));
  const { status } = useEvent(player, "statusChange", { status: player.status });

  if (status === "error") {
    return (
      <ScrollBody>
        <StateMessage
          icon="videocam-off"
          tone="danger"
          title={t("common:loadFailed")}
          actionLabel={t("common:retry")}
          onAction={() => player.replaceAsync(videoSource)}
        />
      </ScrollBody>
    );
  }
  return <VideoView player={player} accessibilityLabel={label} style={styles.video} />;
}

const styles = StyleSheet.create({
  video: { flex: 1, width: "100%", minHeight: 0, backgroundColor: colors.text },
});
