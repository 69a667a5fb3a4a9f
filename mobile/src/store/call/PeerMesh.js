import { randomUUID } from "expo-crypto";

import { sendSignal } from "../../api/rooms";
import { reportError } from "../../utils/errors";

import { Peer } from "./Peer";

// The rejections of a signal whose sender or recipient has just left the room.
const DEPARTURE_CODES = ["not_in_room", "not_found"];

/** The connections to every other participant. In each pair, the later joiner sends the offer. */
export class PeerMesh {
  peersByParticipantId = new Map();
  participants = [];
  participantId = null;
  iceServers = [];

  constructor(localStream, onChange) {
    Object.assign(this, { localStream, onChange });
  }

  hasParticipant(participantId) {
    return this.participants.some(({ id }) => id === participantId);
  }

  listRemoteParticipants() {
    return this.participants
      .filter(({ id }) => id !== this.participantId)
      .map((participant) => {
        const peer = this.peersByParticipantId.get(participant.id);
        return { ...participant, stream: peer?.isConnected ? peer.remoteStream : null };
      });
  }

  /** Drops the participants who left, and offers to the earlier joiners that have no working connection. */
  async applyPresence({ participantId, participants }, iceServers) {
    Object.assign(this, { participantId, participants, iceServers });
    for (const id of this.peersByParticipantId.keys()) {
      if (!this.hasParticipant(id)) this.closePeer(id);
    }
    const participantIds = participants.map(({ id }) => id);
    const offers = participantIds
      .slice(0, participantIds.indexOf(participantId))
      .filter((id) => this.peersByParticipantId.get(id)?.isStalled ?? true)
      .map((id) => this.replacePeer(id, randomUUID()).sendOffer());
    this.onChange();
    await Promise.all(offers);
  }

  async receiveSignal(signal) {
    if (signal.recipientId !== this.participantId || !this.hasParticipant(signal.participantId)) return;
    if (signal.type === "offer") this.replacePeer(signal.participantId, signal.connectionId);
    const peer = this.peersByParticipantId.get(signal.participantId);
    if (peer?.connectionId === signal.connectionId) await peer.receiveSignal(signal);
  }

  replacePeer(recipientId, connectionId) {
    this.closePeer(recipientId);
    const { participantId, iceServers, localStream, onChange } = this;
    const sendPeerSignal = (type, data) =>
      sendSignal({ participantId, recipientId, connectionId, type, data }).catch((error) => {
        if (!DEPARTURE_CODES.includes(error.code)) reportError(error);
      });
    const peer = new Peer({ connectionId, iceServers, localStream, onChange, sendSignal: sendPeerSignal });
    this.peersByParticipantId.set(recipientId, peer);
    return peer;
  }

  closePeer(participantId) {
    this.peersByParticipantId.get(participantId)?.close();
    this.peersByParticipantId.delete(participantId);
  }

  /** Closes every connection and forgets the room. */
  reset() {
    for (const id of this.peersByParticipantId.keys()) this.closePeer(id);
    Object.assign(this, { participantId: null, participants: [] });
  }
}
