import {
  aircraftKey,
  compareText,
  repointRecord,
  tagKey,
  type Aircraft,
  type KindedRecord,
  type Logbook,
  type SyncedRecord,
  type RecordKind,
  type RecordOf,
  type Tag,
} from '@rotorbook/domain';

import { keepIfSame, lastByRecord, mergeRecords, recordKey } from './recordLists';

/** The logbook that screens show. Aircraft, tags and requirements are in order of name. */
export type LogbookView = Logbook & {
  aircraftById: ReadonlyMap<string, Aircraft>;
  tagsById: ReadonlyMap<string, Tag>;
  /** The newest flights on this device can be shown. Older ones may still be missing. */
  loaded: boolean;
  /** Everything is read and a first sync has ended: totals and statuses can be trusted. */
  complete: boolean;
};

export const CLOSED_LOGBOOK: LogbookView = {
  profile: { displayName: '', rank: '', birthMonth: null, theme: 'system' },
  aircraft: [],
  tags: [],
  requirements: [],
  broughtForward: [],
  flights: [],
  aircraftById: new Map(),
  tagsById: new Map(),
  loaded: false,
  complete: false,
};

export const LIST_OF_KIND = {
  aircraft: 'aircraft',
  tag: 'tags',
  requirement: 'requirements',
  brought_forward: 'broughtForward',
  flight: 'flights',
} as const;

type RecordsByKind = { [Kind in RecordKind]: RecordOf<Kind>[] };

function liveRecords(entries: readonly SyncedRecord[]): RecordsByKind {
  const live: RecordsByKind = {
    profile: [],
    aircraft: [],
    tag: [],
    requirement: [],
    brought_forward: [],
    flight: [],
  };
  const add = <Kind extends RecordKind>({ kind, record }: KindedRecord<Kind>) =>
    live[kind].push(record);

  for (const entry of entries) if (!entry.record.deleted) add(entry);
  return live;
}

/** As the server will hold them: pointing past merged namesakes, and without deleted tags. */
function withEdits(held: readonly SyncedRecord[], queued: readonly SyncedRecord[]) {
  const firstFlight = held.findIndex(({ kind }) => kind === 'flight');
  const named = lastByRecord([...(firstFlight < 0 ? held : held.slice(0, firstFlight)), ...queued]);
  const repoint = (entry: SyncedRecord) =>
    repointRecord(entry, (kind, id) => named.get(recordKey({ kind, record: { id } })));
  // The server has repointed its own records, so only a queued deletion calls for all of them.
  return queued.some(({ kind, record }) => kind !== 'flight' && record.deleted)
    ? mergeRecords(held, queued).map(repoint)
    : mergeRecords(held, queued.map(repoint));
}

function sortedBy<Item>(items: Item[], nameOf: (item: Item) => string): Item[] {
  return items.sort((a, b) => compareText(nameOf(a), nameOf(b)));
}

function byId<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** The server's records with the queued edits on top. Lists that did not change are `previous`'s. */
export function composeLogbook(
  previous: LogbookView,
  held: readonly SyncedRecord[],
  queued: readonly KindedRecord[],
): LogbookView {
  const live = liveRecords(withEdits(held, queued));
  const aircraft = keepIfSame(
    previous.aircraft,
    sortedBy(live.aircraft, ({ designation }) => aircraftKey(designation)),
  );
  const tags = keepIfSame(
    previous.tags,
    sortedBy(live.tag, ({ name }) => tagKey(name)),
  );
  const requirements = sortedBy(live.requirement, ({ name }) => name.toLowerCase());
  return {
    ...previous,
    profile: live.profile[0] ?? CLOSED_LOGBOOK.profile,
    aircraft,
    tags,
    requirements: keepIfSame(previous.requirements, requirements),
    broughtForward: keepIfSame(previous.broughtForward, live.brought_forward),
    flights: keepIfSame(previous.flights, live.flight),
    aircraftById: aircraft === previous.aircraft ? previous.aircraftById : byId(aircraft),
    tagsById: tags === previous.tags ? previous.tagsById : byId(tags),
  };
}
