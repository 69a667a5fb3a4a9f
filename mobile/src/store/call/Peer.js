import { getAdapters } from "../../adapters/registry";
import { MAX_VIDEO_BITS_PER_SECOND } from "../../constants/calls";

const CONNECT_TIMEOUT_MS = 15_000;
const CONNECTING_STATES = ["new", "connecting"];

/** One connection attempt to one participant. It never renegotiates: a stalled Peer is replaced. */
export class Peer {
  remoteStream = null;
  createdAt = Date.now();

  /** `sendSignal(type, data)` resolves once the server has relayed the signal, and never rejects. */
  constructor({ connectionId, iceServers, localStream, sendSignal, onChange }) {
    Object.assign(this, { connectionId, localStream, sendSignal });
    // The other side can add a candidate only after it has our description.
    const descriptionSent = new Promise((resolve) => (this.markDescriptionSent = resolve));

    this.connection = getAdapters().webRtc.createPeerConnection({ iceServers, bundlePolicy: "max-bundle" });
    this.connection.onconnectionstatechange = onChange;
    this.connection.ontrack = ({ streams }) => (this.remoteStream = streams[0]);
    this.connection.onicecandidate = ({ candidate }) => {
      if (candidate) descriptionSent.then(() => sendSignal("candidate", JSON.stringify(candidate)));
    };
    localStream.getTracks().forEach((track) => this.connection.addTrack(track, localStream));
  }

  get isConnected() {
    return this.connection.connectionState === "connected";
  }

  get isStalled() {
    const isConnecting = CONNECTING_STATES.includes(this.connection.connectionState);
    return isConnecting ? Date.now() - this.createdAt > CONNECT_TIMEOUT_MS : !this.isConnected;
  }

  async sendOffer() {
    // Without a camera, the offer must still ask for the other side's video.
    if (this.localStream.getVideoTracks().length === 0) {
      this.connection.addTransceiver("video", { direction: "recvonly" });
    }
    await this.sendDescription(await this.connection.createOffer());
  }

  async receiveSignal({ type, data }) {
    if (type === "candidate") return this.connection.addIceCandidate(JSON.parse(data));
    await this.connection.setRemoteDescription({ type, sdp: data });
    if (type === "offer") await this.sendDescription(await this.connection.createAnswer());
  }

  async sendDescription(description) {
    await this.connection.setLocalDescription(description);
    this.sendSignal(description.type, description.sdp).then(this.markDescriptionSent);
    await this.limitVideoBitrate();
  }

  async limitVideoBitrate() {
    const sender = this.connection.getSenders().find(({ track }) => track?.kind === "video");
    if (!sender) return;
    const parameters = sender.getParameters();
    for (const encoding of parameters.encodings) encoding.maxBitrate = MAX_VIDEO_BITS_PER_SECOND;
    await sender.setParameters(parameters);
  }

  close() {
    this.connection.close();
  }
}
