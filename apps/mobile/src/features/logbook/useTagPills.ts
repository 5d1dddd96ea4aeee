import { countOf, formatTag, type ListedFlight, taskTagIds } from '@rotorbook/domain';

import { useLogbook } from '@/store/logbookStore';
import { useSyncState } from '@/store/syncStore';
import { tagSwatch, useTheme } from '@/theme';
import type { PillProps } from '@/ui/Pill';

/** A flight's tags, its tasks as one figure, and a mark if the server refused its last change. */
export function useTagPills({ parts, tagIds }: ListedFlight): PillProps[] {
  const { scheme, accents } = useTheme();
  const tagsById = useLogbook((logbook) => logbook.tagsById);
  const requirements = useLogbook((logbook) => logbook.requirements);
  const refused = useSyncState((sync) =>
    sync.refused.some(({ record }) => parts.some(({ id }) => id === record.id)),
  );

  const tasks = taskTagIds(requirements);
  const taskCount = tagIds.filter((id) => tasks.has(id)).length;
  const tags = tagIds
    .flatMap((id) => (tasks.has(id) ? [] : (tagsById.get(id) ?? [])))
    .map((tag) => ({ label: formatTag(tag, parts), swatch: tagSwatch(tag.color, scheme) }));
  return [
    ...tags,
    ...(taskCount > 0 ? [{ label: countOf(taskCount, 'task'), swatch: accents.action }] : []),
    ...(refused
      ? [{ label: 'Not synced', icon: 'alert-circle', swatch: accents.red } as const]
      : []),
  ];
}
