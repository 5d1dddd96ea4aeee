import { aircraftUsage, tagUsage } from '@rotorbook/domain';
import { router } from 'expo-router';
import { useState } from 'react';

import { useLogbook } from '@/store/logbookStore';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Skeleton } from '@/ui/Skeleton';

import { AircraftRow } from './AircraftRow';
import { NewAircraftSheet } from './NewAircraftSheet';
import { NewTagSheet } from './NewTagSheet';
import { TagRow } from './TagRow';

export function CatalogLists() {
  const logbook = useLogbook();
  const [adding, setAdding] = useState<'aircraft' | 'tag' | null>(null);
  if (!logbook.complete) return <Skeleton count={2} height={200} />;

  const fleet = aircraftUsage(logbook);
  const tags = tagUsage(logbook);
  const aircraftRows = (archived: boolean) =>
    fleet
      .filter((usage) => usage.aircraft.archived === archived)
      .map((usage) => <AircraftRow key={usage.aircraft.id} usage={usage} />);
  const tagRows = (archived: boolean) =>
    tags
      .filter((usage) => usage.tag.archived === archived)
      .map((usage) => <TagRow key={usage.tag.id} usage={usage} />);
  const archivedRows = [...aircraftRows(true), ...tagRows(true)];
  const lastDone = { label: 'Last done', onPress: () => router.push('/last-done') };

  return (
    <>
      <RowGroup title="Aircraft">
        {aircraftRows(false)}
        <ListRow
          icon="add"
          title="New aircraft"
          subtitle={fleet.length === 0 ? 'A model or simulator that you fly' : undefined}
          chevron={false}
          onPress={() => setAdding('aircraft')}
        />
      </RowGroup>
      <RowGroup title="Tags" action={tags.length > 0 ? lastDone : undefined}>
        {tagRows(false)}
        <ListRow
          icon="add"
          title="New tag"
          subtitle={tags.length === 0 ? 'A task to track, such as Hoist' : undefined}
          chevron={false}
          onPress={() => setAdding('tag')}
        />
      </RowGroup>
      {archivedRows.length > 0 && <RowGroup title="Archived">{archivedRows}</RowGroup>}
      {adding === 'aircraft' && <NewAircraftSheet onClose={() => setAdding(null)} />}
      {adding === 'tag' && <NewTagSheet onClose={() => setAdding(null)} />}
    </>
  );
}
