import { StyleSheet } from "react-native";

// Importing the library initialises its native module, so that waits for the first call.
const loadLibrary = () => require("react-native-webrtc");

/** Resolves to null without microphone permission, and to a stream with no video without camera permission. */
export async function captureMedia(videoConstraints) {
  const { mediaDevices, permissions } = loadLibrary();
  if (!(await permissions.request({ name: "microphone" }))) return null;
  // Unlike a browser's, this getUserMedia omits a denied device instead of rejecting.
  return mediaDevices.getUserMedia({ audio: true, video: videoConstraints });
}

export function releaseMedia(stream) {
  stream.getTracks().forEach((track) => track.stop());
  // stop() only disables a track; release() frees the camera and the microphone.
  stream.release();
}

export function createPeerConnection(configuration) {
  const { RTCPeerConnection } = loadLibrary();
  return new RTCPeerConnection(configuration);
}

/** Fills its parent. Remote audio plays without a view. */
export function MediaView({ stream, showsVideo, isMirrored }) {
  const { RTCView } = loadLibrary();
  if (!showsVideo) return null;
  return (
    <RTCView
      streamURL={stream.toURL()}
      mirror={isMirrored}
      objectFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
