import { deletedSince, RESTORABLE_DAYS, shiftDays, type DeletedItem } from '@rotorbook/domain';

import { deviceInstant } from '@/services/clock';
import { useLogbook } from '@/store/logbookStore';
import { useToday } from '@/store/useToday';

export function useRecentlyDeleted(): DeletedItem[] {
  const deleted = useLogbook((logbook) => logbook.deleted);
  const firstDay = shiftDays(useToday(), -RESTORABLE_DAYS);
  return deletedSince(deleted, deviceInstant(firstDay, 0).toISOString());
}
