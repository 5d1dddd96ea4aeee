import { RECORD_KINDS, type RecordKind } from '../record/record.kinds';
import type { WorkingSet } from './workingSet.service';
import { idAfterMerges, repointRecord } from './references.service';
import { mergeTwins, type TwinContext } from './twins.service';
import { restorePartedHours, restoreUncoveredRequirements } from './unmerge.service';
import { nextVersion, writtenFields } from './writes.service';

/** No hour may lose its aircraft: a deleted one that still has hours comes back, archived. */
function keepFlownAircraft(workingSet: WorkingSet): void {
  const withHours = [...workingSet.live('flight'), ...workingSet.live('brought_forward')];
  const flown = withHours.map(
    ({ record, asWritten }) => asWritten?.aircraftId ?? record.aircraftId,
  );
  for (const id of new Set(flown)) {
    const aircraft = workingSet.find(
      'aircraft',
      idAfterMerges('aircraft', String(id), workingSet.find),
    );
    if (!aircraft?.record.deleted) continue;
    workingSet.put(
      nextVersion(aircraft, { ...writtenFields(aircraft), deleted: false, archived: true }),
    );
  }
}

/** Leaves `updatedAt` alone: following a merge is nobody's edit. */
function repointAll(workingSet: WorkingSet, kinds: readonly RecordKind[]): void {
  for (const kind of kinds) {
    for (const stored of workingSet.live(kind))
      workingSet.put(repointRecord(stored, workingSet.find));
  }
}

/** Puts right what the changes of a push, each valid alone, did to one another's records. */
export function tidyLogbook(context: TwinContext): void {
  const { workingSet, before } = context;
  keepFlownAircraft(workingSet);
  mergeTwins('aircraft', context);
  mergeTwins('tag', context);
  restorePartedHours(workingSet);
  restoreUncoveredRequirements(workingSet, before);
  repointAll(workingSet, RECORD_KINDS);
  // These are twins by the aircraft and tags that they name once those are merged.
  for (const kind of ['requirement', 'brought_forward'] as const) {
    mergeTwins(kind, context);
    repointAll(workingSet, [kind]);
  }
}
