import { useEvent } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { colors, radii } from "../../constants/theme";
import { useSnapshot } from "../../hooks/useRecordForm";
import Notice from "../ui/Notice";

/** Plays the join link's stream. It keeps its first `url`, so that a renewed link does not restart it. */
export default function StreamPlayer({ url }) {
  const { t } = useTranslation();
  const player = useVideoPlayer(useSnapshot(url));
  const { status } = useEvent(player, "statusChange", { status: player.status });

  useEffect(() => player.play(), [player]);

  async function reloadStream() {
    await player.replaceAsync(url);
    player.play();
  }

  return (
    <>
      <VideoView player={player} playsInline contentFit="contain" style={styles.video} />
      {status === "error" && (
        <Notice
          tone="danger"
          message={t("rooms:streamFailed")}
          actionLabel={t("common:retry")}
          onAction={reloadStream}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  video: { width: "100%", aspectRatio: 16 / 9, borderRadius: radii.control, backgroundColor: colors.text },
});
