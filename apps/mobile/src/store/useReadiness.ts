import { assessLogbook, type Day, type Readiness } from '@rotorbook/domain';

import { useLogbook, type LogbookView } from './logbookStore';
import { useToday } from './useToday';

// The tab's count, the hero, the dashboard and the reminders share one assessment of each change.
const assessed = new WeakMap<LogbookView, Map<Day, Readiness>>();

function readinessOn(logbook: LogbookView, day: Day): Readiness {
  const days = assessed.get(logbook) ?? new Map<Day, Readiness>();
  const readiness = days.get(day) ?? assessLogbook(logbook, day);
  assessed.set(logbook, days.set(day, readiness));
  return readiness;
}

/** Every requirement's status today, or on another day. All is grey until the logbook is complete. */
export function useReadiness(otherDay?: Day): Readiness {
  const today = useToday();
  return useLogbook((logbook) => readinessOn(logbook, otherDay ?? today));
}
