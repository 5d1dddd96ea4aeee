import {
  CATEGORY_LABELS,
  formatHours,
  TIME_FIELDS,
  type Flight,
  type Tenths,
} from '@rotorbook/domain';

import { useLogbook } from '@/store/logbookStore';
import { useSyncState } from '@/store/syncStore';
import { tagSwatch, useTheme } from '@/theme';
import type { PillProps } from '@/ui/Pill';

/** A flight's kinds of time and its tags, led by a mark if the server refused its last change. */
export function useFlightPills({ id, tenths, tagIds }: Flight): PillProps[] {
  const { scheme, accents } = useTheme();
  const tagsById = useLogbook((logbook) => logbook.tagsById);
  const refused = useSyncState((sync) => sync.refused.some(({ record }) => record.id === id));

  const marks: PillProps[] = refused
    ? [{ label: 'Not synced', icon: 'alert-circle', swatch: accents.red }]
    : [];
  const tags = tagIds
    .flatMap((tagId) => tagsById.get(tagId) ?? [])
    .map((tag) => ({ label: tag.name, swatch: tagSwatch(tag.color, scheme) }));
  return [...marks, ...timePills(tenths), ...tags];
}

export function timePills(tenths: Tenths): PillProps[] {
  return TIME_FIELDS.filter((field) => tenths[field] > 0).map((field) => ({
    label: `${CATEGORY_LABELS[field]} ${formatHours(tenths[field])}`,
  }));
}
