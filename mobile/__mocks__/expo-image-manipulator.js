export const SaveFormat = { JPEG: "jpeg" };

const image = {
  saveAsync: async ({ format }) => ({ uri: `file:///cache/ImageManipulator/converted.${format}` }),
  release: jest.fn(),
};

export const ImageManipulator = {
  manipulate: jest.fn(() => ({ renderAsync: async () => image, release: jest.fn() })),
};
