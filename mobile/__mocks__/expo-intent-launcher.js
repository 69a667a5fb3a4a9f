export const startActivityAsync = jest.fn();
