import type { Calendar } from '@rotorbook/domain';

import { useLogbook } from '@/store/logbookStore';
import { useToday } from '@/store/useToday';

export function useCalendar(): Calendar {
  return { today: useToday(), birthMonth: useLogbook((logbook) => logbook.profile.birthMonth) };
}
