import {
  fieldsToFollow,
  partJoinedHours,
  sortieKey,
  type FindRecord,
  type Flight,
} from '@rotorbook/domain';

import type { Edit, SavePlan } from './edits';
import type { ShownRecord } from './shownRecords';

// What a save does to records that it does not name.

/** The edits that give aircraft which are no longer merged their own hours brought forward. */
export function partedHours(current: readonly ShownRecord[], find: FindRecord): Edit[] {
  const entries = current
    .flatMap(({ kind, record }) => (kind === 'brought_forward' && find(kind, record.id)) || [])
    .filter((entry) => entry.kind === 'brought_forward');
  return partJoinedHours(entries, find).map(({ id, ...edit }) => ({ ...edit, fields: { id } }));
}

/** A sortie is one flight. These are the parts that a save left out, with the edits that keep them in it. */
export function restOfSorties(
  { changes, records }: SavePlan,
  current: readonly ShownRecord[],
  findBefore: FindRecord,
): { entry: ShownRecord; edit: Edit }[] {
  const changed = new Set(changes.map(({ record }) => record.id));
  const leads = new Map<string | null, Flight>();
  for (const { kind, record } of records) {
    if (kind !== 'flight' || record.deleted || !changed.has(record.id)) continue;
    const { id, sortieId } = record;
    if (sortieId)
      leads.set(sortieKey({ ...record, ...findBefore(kind, id)?.record, sortieId }), record);
  }
  if (leads.size === 0) return [];

  return current.flatMap((entry) => {
    const { kind, record } = entry;
    const lead = kind === 'flight' && !record.deleted && leads.get(sortieKey(record));
    if (!lead || changed.has(record.id)) return [];
    return { entry, edit: { kind, fields: { id: record.id, ...fieldsToFollow(lead, record) } } };
  });
}
