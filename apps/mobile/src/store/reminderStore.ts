import type { Reminder } from '@rotorbook/domain';
import { create } from 'zustand';

import { reportFailure } from '@/services/crashReports';
import { deviceStorage } from '@/services/deviceStorage';
import { reminders } from '@/services/reminders';
import type { ReminderPermission } from '@/services/reminders.types';

const OFFERED_KEY = 'reminders/offered';

/** Null until the system has been asked how things stand. */
export const useReminderPermission = create<{ permission: ReminderPermission | null }>(() => ({
  permission: null,
}));

/** Whether a requirement has been saved since the app opened, which is the time to offer e-mail. */
export const useMailOffer = create(() => ({ isDue: false }));

let lastJob: Promise<void> | undefined;

/** One at a time, so that an old plan never lands after a new one. A failure stops nothing else. */
function inTurn(job: () => Promise<void>): Promise<void> {
  lastJob = Promise.resolve(lastJob)
    .then(job)
    .catch((error: unknown) => reportFailure(error, 'reminders'));
  return lastJob;
}

async function ask(): Promise<void> {
  useReminderPermission.setState({ permission: await reminders.askPermission() });
  await deviceStorage.set(OFFERED_KEY, 'yes');
}

export function turnOnReminders(): Promise<void> {
  return inTurn(ask);
}

/** Call after saving a requirement. Only the first call on a device asks for permission. */
export function offerReminders(): Promise<void> {
  useMailOffer.setState({ isDue: true });
  return inTurn(async () => {
    if (!(await deviceStorage.get(OFFERED_KEY))) await ask();
  });
}

export function scheduleReminders(plan: readonly Reminder[]): Promise<void> {
  return inTurn(async () => {
    const permission = await reminders.readPermission();
    useReminderPermission.setState({ permission });
    if (permission === 'on') await reminders.schedule(plan);
  });
}

/** For sign-out: whoever holds the phone next sees none of this account's items. */
export function clearReminders(): Promise<void> {
  useMailOffer.setState({ isDue: false });
  return inTurn(reminders.clear);
}
