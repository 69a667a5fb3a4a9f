const player = {
  status: "readyToPlay",
  play: jest.fn(),
  pause: jest.fn(),
  replaceAsync: jest.fn(),
  addListener: () => ({ remove: jest.fn() }),
};

export const useVideoPlayer = jest.fn(() => player);

export const VideoView = "VideoView";
