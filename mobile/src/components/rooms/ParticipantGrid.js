import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../../constants/theme";
import { useCurrentUser } from "../../hooks/useSession";

import ParticipantTile from "./ParticipantTile";

const GAP = spacing.sm;
const MIN_TILE_HEIGHT = 130;

function divideLength(length, partCount) {
  return Math.floor((length - GAP * (partCount - 1)) / partCount);
}

/** The other participants and then the user, in tiles that fill the free space or scroll. */
export default function ParticipantGrid({ call }) {
  const user = useCurrentUser();
  const [layout, setLayout] = useState({ width: 0, height: 0 });
  const localParticipant = {
    id: user.id,
    displayName: user.displayName,
    stream: call.localStream,
    isLocal: true,
    isMirrored: call.isFrontCamera,
    isMicrophoneOn: call.isMicrophoneOn,
    isCameraOn: call.isCameraOn,
  };
  const participants = [...call.remoteParticipants, localParticipant];
  const fitsOneColumn =
    participants.length === 1 || (participants.length === 2 && layout.height > layout.width);
  const columnCount = fitsOneColumn ? 1 : 2;
  const rowCount = Math.ceil(participants.length / columnCount);
  const size = {
    width: Math.max(0, divideLength(layout.width, columnCount)),
    height: Math.max(MIN_TILE_HEIGHT, divideLength(layout.height, rowCount)),
  };
  return (
    <ScrollView
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      style={styles.viewport}
      contentContainerStyle={styles.grid}
    >
      {participants.map((participant) => (
        <ParticipantTile
          key={participant.id}
          participant={participant}
          isAudioOnly={call.isAudioOnly}
          size={size}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
});
