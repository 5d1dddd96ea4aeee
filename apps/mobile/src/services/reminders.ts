import type { Reminder } from '@rotorbook/domain';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { deviceInstant } from './clock';
import type { ReminderPermission, ReminderService } from './reminders.types';

const CHANNEL_ID = 'reminders';
const MORNING_HOUR = 8;

// Android 13 says "denied" before it has ever asked, so only `canAskAgain` tells a refusal.
function permissionOf(answer: Notifications.NotificationPermissionsStatus): ReminderPermission {
  if (answer.status === 'granted') return 'on';
  return answer.canAskAgain && !answer.granted ? 'off' : 'blocked';
}

/** Android shows neither the prompt nor a reminder until the app has a channel. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Expiry reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Without a handler, a reminder that falls due while the app is open is dropped. */
function showWhileOpen(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

async function scheduleOne(identifier: string, reminder: Reminder): Promise<void> {
  const { requirementId, day, title, body } = reminder;
  const date = deviceInstant(day, MORNING_HOUR);
  if (date.getTime() <= Date.now()) return;
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: { title, body, data: { requirementId } },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
  });
}

export const reminders: ReminderService = {
  readPermission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async askPermission() {
    await ensureChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  async schedule(plan) {
    showWhileOpen();
    await ensureChannel();
    const wanted = new Map(plan.map((each) => [`${each.requirementId}:${each.day}`, each]));
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (!wanted.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    // The rest are replaced in place, so an app that is stopped half way has lost none of them.
    for (const [identifier, reminder] of wanted) await scheduleOne(identifier, reminder);
  },

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  onOpened(listener) {
    const open = (response: Notifications.NotificationResponse | null) => {
      const requirementId = response?.notification.request.content.data?.requirementId;
      if (typeof requirementId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(requirementId);
    };
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
