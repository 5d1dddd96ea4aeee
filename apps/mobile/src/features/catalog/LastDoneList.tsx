import {
  countOf,
  daysBetween,
  formatDay,
  formatDaysAgo,
  type TagUsage,
  tagUsage,
} from '@rotorbook/domain';
import { useState } from 'react';

import { useReopenSheet } from '@/shell/forms/useReopenSheet';
import { useOpenFlights } from '@/shell/useOpenFlights';
import { useLogbook } from '@/store/logbookStore';
import { useToday } from '@/store/useToday';
import { EmptyView } from '@/ui/EmptyView';
import { ListRow } from '@/ui/ListRow';
import { Pill } from '@/ui/Pill';
import { RowGroup } from '@/ui/RowGroup';
import { Skeleton } from '@/ui/Skeleton';

import { NewTagSheet } from './NewTagSheet';
import { TagTile } from './TagTile';
import { sortOutTags, TaskTagRows } from './TaskTagRows';

export function LastDoneList() {
  const logbook = useLogbook();
  const today = useToday();
  const openFlights = useOpenFlights();
  const [adding, setAdding] = useState(false);
  useReopenSheet('tag/new', () => setAdding(true));
  if (!logbook.complete) return <Skeleton height={280} />;

  const usage = tagUsage(logbook);
  const { own, tasks, archived } = sortOutTags(usage, logbook.requirements);
  const row = ({ tag, flightCount, lastDoneOn }: TagUsage) => (
    <ListRow
      key={tag.id}
      leading={<TagTile color={tag.color} />}
      title={tag.name}
      subtitle={
        lastDoneOn
          ? `${formatDay(lastDoneOn)} · ${countOf(flightCount, 'flight')}`
          : 'Not on any flight yet'
      }
      trailing={lastDoneOn && <Pill label={formatDaysAgo(daysBetween(lastDoneOn, today))} />}
      onPress={lastDoneOn ? () => openFlights(tag.name, { tagIds: [tag.id] }) : undefined}
    />
  );

  return (
    <>
      {usage.length === 0 && (
        <EmptyView
          icon="pricetags-outline"
          title="No tags yet"
          message="Tag a flight with a task, such as Hoist, to see here when you last did it."
          actions={[{ label: 'New tag', icon: 'add', onPress: () => setAdding(true) }]}
        />
      )}
      {own.length > 0 && <RowGroup>{own.map(row)}</RowGroup>}
      <TaskTagRows tasks={tasks} row={row} />
      {archived.length > 0 && <RowGroup title="Archived">{archived.map(row)}</RowGroup>}
      {adding && <NewTagSheet onClose={() => setAdding(false)} />}
    </>
  );
}
