import { useEffect, useRef } from "react";

const UNAVAILABLE_DEVICE_ERRORS = ["NotAllowedError", "NotFoundError", "NotReadableError"];

function requestStream(constraints) {
  return navigator.mediaDevices
    .getUserMedia(constraints)
    .catch((error) => (UNAVAILABLE_DEVICE_ERRORS.includes(error.name) ? null : Promise.reject(error)));
}

export async function captureMedia(videoConstraints) {
  return (await requestStream({ audio: true, video: videoConstraints })) ?? requestStream({ audio: true });
}

export const releaseMedia = (stream) => stream.getTracks().forEach((track) => track.stop());

export const createPeerConnection = (configuration) => new window.RTCPeerConnection(configuration);

/** A browser plays remote audio through the element, so it stays mounted while video is off. */
export function MediaView({ stream, showsVideo, isMirrored, isLocal }) {
  const videoRef = useRef(null);
  useEffect(() => {
    videoRef.current.srcObject = stream;
  }, [stream]);
  const style = {
    position: "absolute",
    width: "100%",
    height: "100%",
    objectFit: "cover",
    visibility: showsVideo ? "visible" : "hidden",
    transform: isMirrored ? "scaleX(-1)" : undefined,
  };
  return <video ref={videoRef} aria-hidden autoPlay playsInline muted={isLocal} style={style} />;
}
