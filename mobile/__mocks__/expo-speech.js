export const getAvailableVoicesAsync = jest.fn(async () => [{ language: "ja-JP" }]);
export const speak = jest.fn((_text, options) => options.onDone());
export const stop = jest.fn(async () => {});
