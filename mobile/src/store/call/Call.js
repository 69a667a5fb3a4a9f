import { focusManager } from "@tanstack/react-query";

import { getAdapters } from "../../adapters/registry";
import { createJoinLink, joinRoom, leaveRoom, sendHeartbeat } from "../../api/rooms";
import { subscribeToSocketEvent } from "../../api/socket";
import { MAX_VIDEO_PARTICIPANT_COUNT, VIDEO_CONSTRAINTS } from "../../constants/calls";
import { getNow } from "../../utils/clock";
import { toTimestamp } from "../../utils/dates";
import { reportError } from "../../utils/errors";

import { PeerMesh } from "./PeerMesh";

const HEARTBEAT_INTERVAL_MS = 5000;
// The link is renewed with this much of its lifetime left, so that a video opened now can play to its end.
const MIN_LINK_LIFETIME_MS = 90 * 60_000;

/** `status` is "joining", "active", "reconnecting", "microphone_denied" or "failed". */
export const INITIAL_CALL_STATE = {
  status: "joining",
  error: null,
  streamUrl: null,
  localStream: null,
  remoteParticipants: [],
  isMicrophoneOn: true,
  isCameraOn: true,
  isCameraDenied: false,
  isFrontCamera: true,
  isAudioOnly: false,
  isInBackground: false,
};

const isRejection = (error) => error.status < 500 && error.code !== "internal_error";

/** One session in a room: the local media, presence on the server, and a PeerMesh. */
export class Call {
  state = INITIAL_CALL_STATE;
  isClosed = false;
  cleanups = [];
  queue = Promise.resolve();

  constructor(roomId, onStateChange) {
    Object.assign(this, { roomId, onStateChange });
  }

  async start(mediaState) {
    const { webRtc, callMode } = getAdapters();
    this.updateState(mediaState);
    await this.renewLink();
    if (this.isClosed) return;
    const localStream = await webRtc.captureMedia({ ...VIDEO_CONSTRAINTS, facingMode: "user" });
    if (!localStream) return this.updateState({ status: "microphone_denied" });
    // The user may have left during the permission prompt.
    if (this.isClosed) return webRtc.releaseMedia(localStream);

    const isCameraDenied = localStream.getVideoTracks().length === 0;
    this.updateState({ localStream, isCameraDenied, isCameraOn: this.state.isCameraOn && !isCameraDenied });
    this.mesh = new PeerMesh(localStream, () => this.publishParticipants());
    callMode.enterCallMode().catch(reportError);
    const heartbeatTimer = setInterval(this.requestSync, HEARTBEAT_INTERVAL_MS);
    this.cleanups = [
      subscribeToSocketEvent("connect", this.requestSync),
      subscribeToSocketEvent("room:changed", this.requestSync),
      subscribeToSocketEvent("room:signal", (signal) => this.enqueue(() => this.receiveSignal(signal))),
      // Both systems take the camera from a background app, which would leave the others a frozen frame.
      focusManager.subscribe((isFocused) => this.setMediaState({ isInBackground: !isFocused })),
      () => clearInterval(heartbeatTimer),
      () => this.mesh.reset(),
      () => webRtc.releaseMedia(localStream),
      () => callMode.exitCallMode().catch(reportError),
    ];
    this.requestSync();
  }

  get isCameraActive() {
    return this.state.isCameraOn && !this.state.isInBackground;
  }

  updateState(changes) {
    if (this.isClosed) return;
    this.state = { ...this.state, ...changes };
    const { localStream, isMicrophoneOn, isAudioOnly } = this.state;
    for (const track of localStream?.getTracks() ?? []) {
      track.enabled = track.kind === "audio" ? isMicrophoneOn : this.isCameraActive && !isAudioOnly;
    }
    this.onStateChange(this.state);
  }

  publishParticipants() {
    this.updateState({
      remoteParticipants: this.mesh.listRemoteParticipants(),
      isAudioOnly: this.mesh.participants.length > MAX_VIDEO_PARTICIPANT_COUNT,
    });
  }

  async renewLink() {
    this.link = await createJoinLink(this.roomId);
    const { streamUrl } = this.link;
    this.updateState({ streamUrl: streamUrl && `${getAdapters().environment.apiUrl}${streamUrl}` });
  }

  /** Presence updates and signals are applied one at a time, in order of arrival. */
  enqueue(operation) {
    this.queue = this.queue.then(() => this.isClosed || operation()).catch(reportError);
  }

  requestSync = () => {
    if (this.isSyncQueued) return;
    this.isSyncQueued = true;
    this.enqueue(() => {
      this.isSyncQueued = false;
      return this.syncPresence();
    });
  };

  async fetchPresence() {
    if (toTimestamp(this.link.expiresAt) - getNow() < MIN_LINK_LIFETIME_MS) await this.renewLink();
    const { participantId } = this.mesh;
    const mediaState = { isMicrophoneOn: this.state.isMicrophoneOn, isCameraOn: this.isCameraActive };
    return participantId
      ? sendHeartbeat({ participantId, ...mediaState })
      : joinRoom({ token: this.link.token, ...mediaState });
  }

  async syncPresence() {
    let presence;
    try {
      presence = await this.fetchPresence();
    } catch (error) {
      return isRejection(error) ? this.fail(error) : this.updateState({ status: "reconnecting" });
    }
    if (this.isClosed) return leaveRoom(presence.participantId);
    this.updateState({ status: "active" });
    await this.mesh.applyPresence(presence, this.link.iceServers);
  }

  async receiveSignal(signal) {
    // A new participant's offer can arrive before the room:changed event.
    if (!this.mesh.hasParticipant(signal.participantId)) await this.syncPresence();
    await this.mesh.receiveSignal(signal);
  }

  /** `changes` has any of `isMicrophoneOn`, `isCameraOn` and `isInBackground`. */
  setMediaState(changes) {
    this.updateState(changes);
    this.requestSync();
  }

  async flipCamera() {
    const [track] = this.state.localStream.getVideoTracks();
    const facingMode = this.state.isFrontCamera ? "environment" : "user";
    await track.applyConstraints({ ...VIDEO_CONSTRAINTS, facingMode });
    this.updateState({ isFrontCamera: track.getSettings().facingMode !== "environment" });
  }

  fail(error) {
    this.updateState({ status: "failed", error, localStream: null, remoteParticipants: [] });
    this.close();
  }

  close() {
    this.isClosed = true;
    if (this.mesh?.participantId) leaveRoom(this.mesh.participantId).catch(reportError);
    for (const cleanUp of this.cleanups.splice(0)) cleanUp();
  }
}
