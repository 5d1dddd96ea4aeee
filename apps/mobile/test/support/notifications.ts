const refused = async () => ({ granted: false, canAskAgain: true, status: 'undetermined' });

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const getPermissionsAsync = jest.fn(refused);
export const requestPermissionsAsync = jest.fn(refused);
export const getAllScheduledNotificationsAsync = jest.fn(async () => []);
export const getLastNotificationResponse = jest.fn(() => null);
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove: jest.fn() }));
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const cancelScheduledNotificationAsync = jest.fn();
export const cancelAllScheduledNotificationsAsync = jest.fn();
export const dismissAllNotificationsAsync = jest.fn();
export const clearLastNotificationResponse = jest.fn();
