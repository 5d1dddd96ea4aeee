import type { Reminder } from '@rotorbook/domain';

/** `off` can still be asked for; `blocked` is changed only in the system's settings. */
export type ReminderPermission = 'on' | 'off' | 'blocked' | 'unavailable';

export type ReminderService = {
  readPermission(): Promise<ReminderPermission>;
  askPermission(): Promise<ReminderPermission>;
  /** Replaces all that is scheduled. */
  schedule(plan: readonly Reminder[]): Promise<void>;
  /** Removes what is scheduled, and what is showing. */
  clear(): Promise<void>;
  /** Hears taps on reminders, also the one that launched the app. Returns the way to stop. */
  onOpened(listener: (requirementId: string) => void): () => void;
};
