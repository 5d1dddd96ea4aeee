import { type AssignedSet, type SetStanding, unacceptedRequirements } from '@rotorbook/domain';
import type { Knex } from 'knex';

import { selectAssignments, selectSetsById } from './sets.queries';

export type HeldSet = AssignedSet & { memberId: string; appliedVersion: number; news: string[] };

/** Reads these members' sets, and gives a way to look up each one's. */
export async function assignedSetsOf(
  db: Knex,
  memberIds: string[],
): Promise<(memberId: string) => HeldSet[]> {
  const assignments = memberIds.length > 0 ? await selectAssignments(db, memberIds) : [];
  const setIds = [...new Set(assignments.map(({ setId }) => setId))];
  const byMember = new Map<string, HeldSet[]>();
  for (const set of setIds.length > 0 ? await selectSetsById(db, setIds) : []) {
    for (const { setId, memberId, ...held } of assignments) {
      if (setId !== set.id) continue;
      byMember.set(memberId, [...(byMember.get(memberId) ?? []), { ...set, ...held, memberId }]);
    }
  }
  return (memberId) => byMember.get(memberId) ?? [];
}

export function standingOf(set: HeldSet): SetStanding {
  const { id, name, acceptedVersion } = set;
  if (acceptedVersion === 0) return { id, name, standing: 'not_accepted' };
  if (set.appliedVersion < set.version) return { id, name, standing: 'updating' };
  return { id, name, standing: unacceptedRequirements(set).length > 0 ? 'changed' : 'accepted' };
}
