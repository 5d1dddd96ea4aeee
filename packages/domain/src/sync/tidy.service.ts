import { RECORD_KINDS, type RecordKind } from '../record/record.kinds';
import type { Ledger } from './ledger.service';
import { idAfterMerges, repointRecord } from './references.service';
import { mergeTwins, type TwinGround } from './twins.service';
import { nextVersion, writtenFields } from './writes.service';

/** No hour may lose its aircraft: a deleted one that still has hours comes back, archived. */
function keepFlownAircraft(ledger: Ledger): void {
  const withHours = [...ledger.live('flight'), ...ledger.live('brought_forward')];
  const flown = withHours.map(({ record, asWritten }) => asWritten?.aircraftId ?? record.aircraftId);
  for (const id of new Set(flown)) {
    const aircraft = ledger.find('aircraft', idAfterMerges('aircraft', String(id), ledger.find));
    if (!aircraft?.record.deleted) continue;
    ledger.put(nextVersion(aircraft, { ...writtenFields(aircraft), deleted: false, archived: true }));
  }
}

/** Leaves `updatedAt` alone: following a merge is nobody's edit. */
function repointAll(ledger: Ledger, kinds: readonly RecordKind[]): void {
  for (const kind of kinds) {
    for (const stored of ledger.live(kind)) ledger.put(repointRecord(stored, ledger.find));
  }
}

/** Puts right what the changes of a push, each valid alone, did to one another's records. */
export function tidyLogbook(ground: TwinGround): void {
  const { ledger } = ground;
  keepFlownAircraft(ledger);
  mergeTwins('aircraft', ground);
  mergeTwins('tag', ground);
  repointAll(ledger, RECORD_KINDS);
  // These are twins by the aircraft and tags that they name once those are merged.
  for (const kind of ['requirement', 'brought_forward'] as const) {
    mergeTwins(kind, ground);
    repointAll(ledger, [kind]);
  }
}
