import type { CatalogKind, MergePlan } from '@rotorbook/domain';

import type { Edit } from './edits';

/**
 * What goes is merged, not deleted: Recently deleted would offer hours that are in the sum. The sum
 * is a new entry, so that the old ones can come back if the aircraft are parted.
 */
export function mergeEdits(kind: CatalogKind, plan: MergePlan, sumId: string): Edit[] {
  const { from, into, twins, broughtForward } = plan;
  const [joined] = broughtForward;
  const sum = joined && { ...joined, id: sumId, joinedAircraftId: from.id };
  const merged = (kind: Edit['kind'], id: string, mergedInto: string): Edit => ({
    kind,
    fields: { id },
    mergedInto,
  });
  return [
    ...twins.map(({ id, keptId }) => merged('requirement', id, keptId)),
    ...(sum ? [{ kind: 'brought_forward', fields: sum } as const] : []),
    ...broughtForward.map(({ id }) => merged('brought_forward', id, sumId)),
    merged(kind, from.id, into.id),
  ];
}
