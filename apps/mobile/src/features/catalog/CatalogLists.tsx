import {
  type AircraftUsage,
  aircraftUsage,
  countOf,
  formatHours,
  type TagUsage,
  tagUsage,
} from '@rotorbook/domain';
import { router } from 'expo-router';
import { useState } from 'react';

import { useLastKnown } from '@/shell/forms/useLastKnown';
import { useReopenSheet } from '@/shell/forms/useReopenSheet';
import { useLogbook } from '@/store/logbookStore';
import { ListRow } from '@/ui/ListRow';
import { Pill } from '@/ui/Pill';
import { RowGroup } from '@/ui/RowGroup';
import { Skeleton } from '@/ui/Skeleton';

import { EditAircraftSheet } from './EditAircraftSheet';
import { EditTagSheet } from './EditTagSheet';
import { NewAircraftSheet } from './NewAircraftSheet';
import { NewTagSheet } from './NewTagSheet';
import { TagTile } from './TagTile';
import { sortOutTags, TaskTagRows } from './TaskTagRows';

/** `aircraftId` opens that aircraft's sheet. */
export function CatalogLists({ aircraftId }: { aircraftId?: string }) {
  const logbook = useLogbook();
  // Each is the id of the record whose sheet is open, or `new`.
  const [openAircraft, setOpenAircraft] = useState(aircraftId);
  const [openTag, setOpenTag] = useState<string>();
  useReopenSheet('aircraft/', setOpenAircraft);
  useReopenSheet('tag/', setOpenTag);
  if (!logbook.complete) return <Skeleton count={2} height={200} />;

  const fleet = aircraftUsage(logbook);
  const allTags = tagUsage(logbook);
  const tags = sortOutTags(allTags, logbook.requirements);
  const aircraftRows = (archived: boolean) =>
    fleet
      .filter((usage) => usage.aircraft.archived === archived)
      .map((usage) => (
        <AircraftRow key={usage.aircraft.id} usage={usage} onOpen={setOpenAircraft} />
      ));
  const tagRow = (usage: TagUsage) => (
    <TagRow key={usage.tag.id} usage={usage} onOpen={setOpenTag} />
  );
  const archivedRows = [...aircraftRows(true), ...tags.archived.map(tagRow)];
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
          onPress={() => setOpenAircraft('new')}
        />
      </RowGroup>
      <RowGroup title="Tags" action={allTags.length > 0 ? lastDone : undefined}>
        {tags.own.map(tagRow)}
        <ListRow
          icon="add"
          title="New tag"
          subtitle={allTags.length === 0 ? 'Something to track, such as Hoist' : undefined}
          chevron={false}
          onPress={() => setOpenTag('new')}
        />
      </RowGroup>
      <TaskTagRows tasks={tags.tasks} row={tagRow} />
      {archivedRows.length > 0 && <RowGroup title="Archived">{archivedRows}</RowGroup>}
      {openAircraft && (
        <AircraftSheet
          key={openAircraft}
          id={openAircraft}
          onClose={() => setOpenAircraft(undefined)}
        />
      )}
      {openTag && (
        <TagSheet key={openTag} id={openTag} tags={allTags} onClose={() => setOpenTag(undefined)} />
      )}
    </>
  );
}

type RowProps<Usage> = { usage: Usage; onOpen: (id: string) => void };

function AircraftRow({
  usage: { aircraft, flightCount, tenths },
  onOpen,
}: RowProps<AircraftUsage>) {
  const { id, designation, civil, simulator, archived } = aircraft;
  const kind = civil ? 'Civil' : simulator && 'Simulator';
  const label = civil === null ? 'Military or civil?' : kind;
  return (
    <ListRow
      icon={simulator ? 'desktop-outline' : 'navigate-outline'}
      accent={archived ? 'grey' : 'action'}
      title={designation}
      subtitle={`${countOf(flightCount, 'flight')} · ${formatHours(tenths)} h`}
      trailing={label && <Pill label={label} />}
      onPress={() => onOpen(id)}
    />
  );
}

function TagRow({ usage: { tag, flightCount }, onOpen }: RowProps<TagUsage>) {
  return (
    <ListRow
      leading={<TagTile color={tag.color} />}
      title={tag.name}
      subtitle={countOf(flightCount, 'flight')}
      onPress={() => onOpen(tag.id)}
    />
  );
}

type SheetProps = { id: string; onClose: () => void };

function AircraftSheet({ id, onClose }: SheetProps) {
  const aircraft = useLastKnown(useLogbook((logbook) => logbook.aircraftById.get(id)));
  if (id === 'new') return <NewAircraftSheet onClose={onClose} />;
  return aircraft && <EditAircraftSheet aircraft={aircraft} onClose={onClose} />;
}

function TagSheet({ id, tags, onClose }: SheetProps & { tags: TagUsage[] }) {
  const usage = useLastKnown(tags.find(({ tag }) => tag.id === id));
  if (id === 'new') return <NewTagSheet onClose={onClose} />;
  return usage && <EditTagSheet usage={usage} onClose={onClose} />;
}
