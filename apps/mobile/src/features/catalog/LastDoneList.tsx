import { countOf, daysBetween, formatDay, formatDaysAgo, tagUsage } from '@rotorbook/domain';
import { useState } from 'react';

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

export function LastDoneList() {
  const logbook = useLogbook();
  const today = useToday();
  const openFlights = useOpenFlights();
  const [adding, setAdding] = useState(false);
  if (!logbook.complete) return <Skeleton height={280} />;

  const usage = tagUsage(logbook);
  const group = (archived: boolean) => {
    const rows = usage.filter(({ tag }) => tag.archived === archived);
    return (
      rows.length > 0 && (
        <RowGroup title={archived ? 'Archived' : undefined}>
          {rows.map(({ tag, flightCount, lastDoneOn }) => (
            <ListRow
              key={tag.id}
              leading={<TagTile color={tag.color} />}
              title={tag.name}
              subtitle={
                lastDoneOn
                  ? `${formatDay(lastDoneOn)} · ${countOf(flightCount, 'flight')}`
                  : 'Not on any flight yet'
              }
              trailing={
                lastDoneOn && <Pill label={formatDaysAgo(daysBetween(lastDoneOn, today))} />
              }
              onPress={lastDoneOn ? () => openFlights(tag.name, { tagIds: [tag.id] }) : undefined}
            />
          ))}
        </RowGroup>
      )
    );
  };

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
      {group(false)}
      {group(true)}
      {adding && <NewTagSheet onClose={() => setAdding(false)} />}
    </>
  );
}
