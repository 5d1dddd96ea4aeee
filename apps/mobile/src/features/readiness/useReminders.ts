import { planReminders } from '@rotorbook/domain';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { onForeground } from '@/services/foreground';
import { reminders } from '@/services/reminders';
import { useLogbook } from '@/store/logbookStore';
import { scheduleReminders, useReminderPermission } from '@/store/reminderStore';
import { useReadiness } from '@/store/useReadiness';

/** Keeps the phone's reminders in step with the logbook, and opens the item of one that is tapped. */
export function useReminders(): void {
  const readiness = useReadiness();
  const permission = useReminderPermission((state) => state.permission);

  useEffect(() => {
    // Half a logbook would cancel reminders that are still right.
    if (readiness.loading || permission === 'unavailable') return;
    const schedule = () => void scheduleReminders(planReminders(readiness, useLogbook.getState()));
    schedule();
    return onForeground(schedule);
  }, [readiness, permission]);

  useEffect(() => reminders.onOpened((id) => router.push(`/requirement/${id}`)), []);
}
