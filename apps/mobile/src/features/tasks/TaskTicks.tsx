import { countOf, formatCount, type StatusFlight, type TagCount } from '@rotorbook/domain';
import { useState } from 'react';

import { useReadiness } from '@/store/useReadiness';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

import { TaskTicksSheet } from './TaskTicksSheet';

export type TaskTicksProps = {
  /** The flight, or the part of a sortie, as it has been typed so far. */
  flight: StatusFlight;
  otherParts: readonly StatusFlight[];
  onChange: (tags: { tagIds: string[]; tagCounts: TagCount[] }) => void;
};

/** The flight editor's way to tick off tasks. A pilot with no task list sees nothing. */
export function TaskTicks(props: TaskTicksProps) {
  const { taskList } = useReadiness();
  const [open, setOpen] = useState(false);
  if (!taskList) return null;

  const taskTags = new Set(taskList.tasks.map(({ items }) => items[0]?.requirement.tagId));
  const ticked = props.flight.tagIds.filter((id) => taskTags.has(id)).length;
  const owed = taskList.tasks.filter((task) => task.owed > 0).length;
  const stillOwed = owed > 0 ? `${formatCount(owed)} still owed` : 'None owed';
  return (
    <RowGroup>
      <ListRow
        icon="checkbox-outline"
        title="Tasks"
        subtitle={ticked > 0 ? `${countOf(ticked, 'task')} done on this flight` : stillOwed}
        onPress={() => setOpen(true)}
      />
      {open && <TaskTicksSheet {...props} onClose={() => setOpen(false)} />}
    </RowGroup>
  );
}
