import { planReminders } from '@rotorbook/domain';
import { useEffect } from 'react';

import { onForeground } from '@/services/foreground';
import { reminders } from '@/services/reminders';
import { useLogbook } from '@/store/logbookStore';
import { scheduleReminders, useReminderPermission } from '@/store/reminderStore';
import { useReadiness } from '@/store/useReadiness';

import { openRequirement } from './readinessRoutes';
import { showToday } from './useOtherDay';

function openAsOfToday(id: string): void {
  showToday();
  openRequirement(id);
}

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

  useEffect(() => reminders.onOpened(openAsOfToday), []);
}
