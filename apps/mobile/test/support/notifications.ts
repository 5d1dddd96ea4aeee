// Stands in for expo-notifications, as a phone that keeps what it is given.

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

const newPhone = () => ({
  permission: { status: 'undetermined', granted: false, canAskAgain: true },
  /** What the permission becomes when the pilot is asked. */
  answer: GRANTED,
  scheduled: new Map(),
  lastResponse: null,
  listeners: new Set(),
});

export const phone = {
  ...newPhone(),
  reset: () => Object.assign(phone, newPhone()),
  allow: () => (phone.permission = GRANTED),
  tap(request) {
    const response = { notification: { request } };
    phone.lastResponse = response;
    phone.listeners.forEach((listener) => listener(response));
  },
};

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
export const dismissAllNotificationsAsync = jest.fn();

export const getPermissionsAsync = async () => phone.permission;
export const requestPermissionsAsync = jest.fn(async () => (phone.permission = phone.answer));

export const getAllScheduledNotificationsAsync = async () => [...phone.scheduled.values()];
export const cancelScheduledNotificationAsync = async (id) => void phone.scheduled.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => phone.scheduled.clear();
export async function scheduleNotificationAsync(request) {
  phone.scheduled.set(request.identifier, request);
  return request.identifier;
}

export const getLastNotificationResponse = () => phone.lastResponse;
export const clearLastNotificationResponse = () => void (phone.lastResponse = null);
export function addNotificationResponseReceivedListener(listener) {
  phone.listeners.add(listener);
  return { remove: () => phone.listeners.delete(listener) };
}
