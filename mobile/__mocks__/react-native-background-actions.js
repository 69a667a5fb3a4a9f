export default { start: jest.fn(async () => {}), stop: jest.fn(async () => {}) };
