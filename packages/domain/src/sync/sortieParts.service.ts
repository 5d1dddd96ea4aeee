import type { Flight } from '../flight/flight.validation';
import { sortieKey } from '../flight/sortie.service';
import type { StoredRecord } from './sync.types';
import { openWorkingSet, type WorkingSet } from './workingSet.service';
import { nextVersion, writtenFields } from './writes.service';

/** What a part takes from another to stay in its sortie. Flown hours cannot go into a simulator. */
export function fieldsToFollow(lead: Flight, part: Flight) {
  const { aircraftId } = lead.tenths.sim > 0 && part.tenths.sim === 0 ? part : lead;
  return { date: lead.date, tailNumber: lead.tailNumber, aircraftId };
}

type Push = {
  held: readonly StoredRecord[];
  /** The flights that the push changed, and those of them that another device had changed unseen. */
  changedIds: ReadonlySet<string>;
  crossedIds: readonly string[];
};

/**
 * One device can add a part to a sortie while another changes its date, aircraft or tail. The part
 * follows, whichever of the two arrives second.
 */
export function keepSortiesWhole(workingSet: WorkingSet, { held, changedIds, crossedIds }: Push) {
  const leads = crossedIds
    .flatMap((id) => workingSet.find('flight', id)?.record ?? [])
    .filter(({ sortieId, deleted }) => sortieId && !deleted);
  if (leads.length === 0) return;
  const before = openWorkingSet(held);
  const parts = workingSet.live('flight');

  for (const lead of leads) {
    const { id, sortieId } = lead;
    const oldKey = sortieKey({ ...before.find('flight', id)?.record, sortieId });
    const isAdded = (part: Flight) => before.find('flight', part.id)?.record.deleted !== false;
    const isLeftBehind = (part: Flight) => !changedIds.has(part.id) && sortieKey(part) === oldKey;
    for (const stored of parts) {
      const part = stored.record;
      if (part.sortieId !== sortieId || sortieKey(part) === sortieKey(lead)) continue;
      if (!isAdded(part) && !isLeftBehind(part)) continue;
      const fields = { ...writtenFields(stored), ...fieldsToFollow(lead, part) };
      workingSet.put(nextVersion(stored, fields));
    }
  }
}
