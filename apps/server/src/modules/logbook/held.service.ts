import { RECORD_KINDS, type RecordKind, type StoredRecord } from '@rotorbook/domain';
import type { Knex } from 'knex';

import { findHeld } from './held.queries';

type Target = { kind: string; record: { id: string }; basedOn?: unknown };

/** The kinds that are read to settle a change of each kind. */
const NEEDED: Record<RecordKind, RecordKind[]> = {
  profile: ['profile'],
  aircraft: ['aircraft', 'tag', 'requirement', 'brought_forward', 'flight'],
  tag: ['aircraft', 'tag', 'requirement', 'flight'],
  requirement: ['aircraft', 'tag', 'requirement'],
  brought_forward: ['aircraft', 'tag', 'brought_forward'],
  flight: ['aircraft', 'tag', 'flight'],
};

/** The sorties with a part that has changed since the version that its change was made on. */
function sortiesChangedSince(targets: readonly Target[], held: readonly StoredRecord[]): string[] {
  const parts = new Map(
    held.flatMap(({ kind, record }) => (kind === 'flight' ? [[record.id, record] as const] : [])),
  );
  return targets.flatMap(({ record, basedOn }) => {
    const { sortieId, updatedAt } = parts.get(record.id) ?? {};
    return sortieId && basedOn !== undefined && basedOn !== updatedAt ? sortieId : [];
  });
}

/** The records that settling these changes can read or alter. */
export async function readHeld(
  trx: Knex,
  userId: string,
  targets: readonly Target[],
): Promise<StoredRecord[]> {
  const idsOf = (kind: RecordKind) =>
    targets.filter((each) => each.kind === kind).map(({ record }) => record.id);
  const kinds = new Set(
    RECORD_KINDS.flatMap((kind) => (idsOf(kind).length > 0 ? NEEDED[kind] : [])),
  );
  const ids = { flight: idsOf('flight'), aircraft: idsOf('aircraft'), tag: idsOf('tag') };
  const held = await findHeld(trx, userId, [...kinds], ids);

  const tombstones = held.filter(({ record }) => record.deleted);
  const named = new Set([...ids.aircraft, ...ids.tag]);
  const more: RecordKind[] = [];
  // New hours can bring a deleted aircraft back, into a merge that requirements must then follow.
  const mayRevive = tombstones.some(({ kind, mergedInto }) => kind === 'aircraft' && !mergedInto);
  // Hours that a merge joined can undo that merge.
  const mayPart = held.some(
    (each) => each.kind === 'brought_forward' && each.record.joinedAircraftId,
  );
  if ((mayRevive || mayPart) && !kinds.has('requirement')) more.push('requirement');
  // A restored aircraft or tag gets back the flights that no longer name it.
  const repointed = mayPart || tombstones.some(({ record }) => named.has(record.id));
  const sortie = sortiesChangedSince(targets, held);
  if (repointed || sortie.length > 0) more.push('flight');
  return held.concat(await findHeld(trx, userId, more, { repointed, sortie }));
}
