import { countOf, type Requirement, type TagUsage, taskTagIds } from '@rotorbook/domain';
import { type ReactNode, useState } from 'react';

import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

/** Parts the pilot's own tags from those of a task list, and both from the archived. */
export function sortOutTags(tags: readonly TagUsage[], requirements: readonly Requirement[]) {
  const taskIds = taskTagIds(requirements);
  const inUse = tags.filter(({ tag }) => !tag.archived);
  return {
    own: inUse.filter(({ tag }) => !taskIds.has(tag.id)),
    tasks: inUse.filter(({ tag }) => taskIds.has(tag.id)),
    archived: tags.filter(({ tag }) => tag.archived),
  };
}

type TaskTagRowsProps = { tasks: readonly TagUsage[]; row: (usage: TagUsage) => ReactNode };

/** A task list's tags are many, so they are one row until it is opened. */
export function TaskTagRows({ tasks, row }: TaskTagRowsProps) {
  const [open, setOpen] = useState(false);
  if (tasks.length === 0) return null;
  return (
    <RowGroup>
      <ListRow
        icon="list-outline"
        title="Task list"
        subtitle={countOf(tasks.length, 'task')}
        aria-expanded={open}
        chevron={false}
        trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="secondary" />}
        onPress={() => setOpen(!open)}
      />
      {open && tasks.map(row)}
    </RowGroup>
  );
}
