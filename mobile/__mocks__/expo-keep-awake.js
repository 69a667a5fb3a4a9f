export const activateKeepAwakeAsync = jest.fn(async () => {});
export const deactivateKeepAwake = jest.fn(async () => {});

export const useKeepAwake = jest.fn();
