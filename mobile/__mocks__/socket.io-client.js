/** Returns a socket that never connects. */
export const io = jest.fn(() => ({
  connected: false,
  on: jest.fn(),
  onAny: jest.fn(),
  disconnect: jest.fn(),
}));
