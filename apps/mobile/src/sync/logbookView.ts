import {
  aircraftKey,
  compareText,
  tagKey,
  type Aircraft,
  type KindedRecord,
  type Logbook,
  type SyncedRecord,
  type RecordKind,
  type RecordOf,
  type Tag,
} from '@rotorbook/domain';

import { keepIfSame, mergeRecords } from './recordLists';
import { redirected, redirectsOf } from './redirects';

/** The logbook that screens show. Aircraft, tags and rules are in order of name. */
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

  const redirects = redirectsOf(entries);
  for (const entry of entries) {
    if (!entry.record.deleted) add(redirects.size > 0 ? redirected(entry, redirects) : entry);
  }
  return live;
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
  const live = liveRecords(mergeRecords(held, queued));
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
