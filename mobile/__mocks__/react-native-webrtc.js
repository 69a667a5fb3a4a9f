function createTrack(kind) {
  const settings = {};
  return {
    kind,
    enabled: true,
    stop: jest.fn(),
    applyConstraints: async (constraints) => Object.assign(settings, constraints),
    getSettings: () => settings,
  };
}

function createStream() {
  const tracks = ["audio", "video"].map(createTrack);
  return {
    getTracks: () => tracks,
    getVideoTracks: () => tracks.filter(({ kind }) => kind === "video"),
    toURL: () => "stream-url",
    release: jest.fn(),
  };
}

export const permissions = { request: jest.fn(async () => true) };

export const mediaDevices = { getUserMedia: jest.fn(async () => createStream()) };

export const RTCPeerConnection = jest.fn(() => ({
  connectionState: "connected",
  addTrack: jest.fn(),
  getSenders: () => [],
  createOffer: async () => ({ type: "offer", sdp: "v=0" }),
  setLocalDescription: jest.fn(),
  close: jest.fn(),
}));

export const RTCView = "RTCView";
