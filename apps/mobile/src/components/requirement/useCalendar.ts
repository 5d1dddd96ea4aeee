import type { Calendar } from '@rotorbook/domain';

import { useToday } from '@/hooks/useToday';
import { useLogbook } from '@/store/logbookStore';

export function useCalendar(): Calendar {
  return { today: useToday(), birthMonth: useLogbook((logbook) => logbook.profile.birthMonth) };
}
