export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: "date" };

export const getPermissionsAsync = jest.fn(async () => ({ granted: false, canAskAgain: true }));
export const requestPermissionsAsync = jest.fn(async () => {});
export const setNotificationChannelAsync = jest.fn(async () => {});
export const scheduleNotificationAsync = jest.fn(async () => {});
export const cancelAllScheduledNotificationsAsync = jest.fn(async () => {});
export const dismissAllNotificationsAsync = jest.fn(async () => {});
export const setBadgeCountAsync = jest.fn(async () => true);
export const setNotificationHandler = jest.fn();
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove: jest.fn() }));
