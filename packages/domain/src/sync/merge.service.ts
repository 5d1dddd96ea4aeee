import { aircraftKey } from '../aircraft/aircraft.service';
import { tagKey } from '../tag/tag.service';
import type { Ledger } from './ledger.service';
import { repointRecord, idAfterMerges, type NamedKind } from './references.service';
import type { SyncedRecord } from './sync.types';

type Named = SyncedRecord<NamedKind>;

function nameKeyOf({ kind, record }: Named): string {
  return kind === 'aircraft' ? aircraftKey(record.designation) : tagKey(record.name);
}

const justAfter = (instant: string) => new Date(Date.parse(instant) + 1).toISOString();

/** Of those with one name, the one that had it before the push stays; failing that, the first. */
export function mergeSameNames(ledger: Ledger, before: Ledger, kind: NamedKind): void {
  const hadName = (named: Named) => {
    const earlier = before.find(kind, named.record.id);
    return earlier?.record.deleted === false && nameKeyOf(earlier) === nameKeyOf(named);
  };
  const live = ledger.live(kind);
  const owners = new Map<string, string>();
  for (const named of [...live.filter(hadName), ...live.filter((each) => !hadName(each))]) {
    const mergedInto = owners.get(nameKeyOf(named));
    if (mergedInto === undefined) {
      owners.set(nameKeyOf(named), named.record.id);
      continue;
    }
    const record = { ...named.record, deleted: true, updatedAt: justAfter(named.record.updatedAt) };
    ledger.put({ kind, record, mergedInto } as Named);
  }
}

/** No hour may lose its aircraft: a deleted one that still has hours comes back, archived. */
export function keepFlownAircraft(ledger: Ledger): void {
  const withHours = [...ledger.live('flight'), ...ledger.live('brought_forward')];
  for (const id of new Set(withHours.map(({ record }) => record.aircraftId))) {
    const aircraft = ledger.find('aircraft', idAfterMerges('aircraft', id, ledger.find))?.record;
    if (!aircraft?.deleted) continue;
    const updatedAt = justAfter(aircraft.updatedAt);
    ledger.put({
      kind: 'aircraft',
      record: { ...aircraft, deleted: false, archived: true, updatedAt },
    });
  }
}

/** Leaves `updatedAt` alone, so that tidying up never outranks an edit that has yet to arrive. */
export function repointAll(ledger: Ledger): void {
  for (const kind of ['requirement', 'brought_forward', 'flight'] as const) {
    for (const synced of ledger.live(kind)) ledger.put(repointRecord(synced, ledger.find));
  }
}
