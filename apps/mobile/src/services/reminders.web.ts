import type { ReminderService } from './reminders.types';

/** A browser cannot wake a closed page at a set time, so the web app sends no reminders. */
export const reminders: ReminderService = {
  readPermission: async () => 'unavailable',
  askPermission: async () => 'unavailable',
  schedule: async () => undefined,
  clear: async () => undefined,
  onOpened: () => () => undefined,
};
