import {
  aircraftKey,
  bindIssued,
  compareText,
  repointRecord,
  sameValue,
  tagKey,
  type Aircraft,
  type KindedRecord,
  type Logbook,
  type SyncedRecord,
  type RecordKind,
  type RecordOf,
  type Tag,
} from '@rotorbook/domain';

import { openConflicts, type OpenConflict } from './conflicts';
import { finderOf, keepIfSame, mergeRecords } from './recordLists';

/** The logbook that screens show. Aircraft, tags and requirements are in order of name. */
export type LogbookView = Logbook & {
  aircraftById: ReadonlyMap<string, Aircraft>;
  tagsById: ReadonlyMap<string, Tag>;
  /** What can be restored. A tombstone's `updatedAt` is when it was deleted. */
  deleted: readonly KindedRecord[];
  conflicts: readonly OpenConflict[];
  /** The newest flights on this device can be shown. Older ones may still be missing. */
  loaded: boolean;
  /** Everything is read and a first sync has ended: totals and statuses can be trusted. */
  complete: boolean;
};

export const CLOSED_LOGBOOK: LogbookView = {
  profile: {
    displayName: '',
    rank: '',
    birthMonth: null,
    trainingStage: null,
    theme: 'system',
    dutyRoles: [],
    sortieAdditionTenths: 0,
  },
  aircraft: [],
  tags: [],
  requirements: [],
  broughtForward: [],
  flights: [],
  aircraftById: new Map(),
  tagsById: new Map(),
  deleted: [],
  conflicts: [],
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

/** A kind that only a newer version knows stays in storage, and is not shown. */
function sortOut(entries: readonly SyncedRecord[]) {
  const live: RecordsByKind = {
    profile: [],
    aircraft: [],
    tag: [],
    requirement: [],
    brought_forward: [],
    flight: [],
  };
  const deleted: SyncedRecord[] = [];
  const contested: SyncedRecord[] = [];
  const add = <Kind extends RecordKind>({ kind, record }: KindedRecord<Kind>) =>
    live[kind]?.push(record);

  for (const entry of entries) {
    if (!entry.record.deleted) add(entry);
    else if (!entry.mergedInto && entry.kind in live) deleted.push(entry);
    if (entry.conflicts && entry.kind in live) contested.push(entry);
  }
  return { live, deleted, contested };
}

function sortedBy<Item>(items: Item[], nameOf: (item: Item) => string): Item[] {
  return items.sort((a, b) => compareText(nameOf(a), nameOf(b)));
}

const keepIfEqual = <Value>(previous: Value, next: Value) =>
  sameValue(previous, next) ? previous : next;

function byId<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Lists that did not change are `previous`'s. */
export function composeLogbook(
  previous: LogbookView,
  entries: readonly SyncedRecord[],
): LogbookView {
  const { live, deleted, contested } = sortOut(entries);
  const find = finderOf(deleted.length + contested.length > 0 ? entries : []);
  const conflicts = openConflicts(contested, find);
  // The server leaves a tombstone as it is until it is restored.
  const restorable = deleted.map((entry) => repointRecord(entry, find));
  const aircraft = keepIfSame(
    previous.aircraft,
    sortedBy(live.aircraft, ({ designation }) => aircraftKey(designation)),
  );
  const tags = keepIfSame(
    previous.tags,
    sortedBy(live.tag, ({ name }) => tagKey(name)),
  );
  const byName = sortedBy(live.requirement, ({ name }) => name.toLowerCase());
  const requirements = bindIssued({ aircraft, tags, requirements: byName });
  return {
    ...previous,
    profile: live.profile[0] ?? CLOSED_LOGBOOK.profile,
    aircraft,
    tags,
    requirements: keepIfEqual(previous.requirements, requirements),
    broughtForward: keepIfSame(previous.broughtForward, live.brought_forward),
    flights: keepIfSame(previous.flights, live.flight),
    aircraftById: aircraft === previous.aircraft ? previous.aircraftById : byId(aircraft),
    tagsById: tags === previous.tags ? previous.tagsById : byId(tags),
    deleted: keepIfSame(previous.deleted, restorable),
    conflicts: keepIfEqual(previous.conflicts, conflicts),
  };
}

/** The logbook that these records make, in whatever order they come. */
export function logbookOf(entries: readonly SyncedRecord[]): LogbookView {
  return composeLogbook(CLOSED_LOGBOOK, mergeRecords([], entries));
}
