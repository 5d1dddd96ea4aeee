import {
  changedParts,
  copyParts,
  readKnown,
  repointRecord,
  type Fields,
  type SyncedRecord,
} from '@rotorbook/domain';

import { finderOf, groupByRecord, mergeRecords } from './recordLists';
import type { NewChange, QueuedChange } from './storage/outboxFormat';

/** A record as the device shows it. One with queued edits names the server's version that they began on. */
export type ShownRecord = SyncedRecord & { basedOn?: string | null };

export const asWritten = (entry: SyncedRecord): Fields => ({ ...entry.record, ...entry.asWritten });

/** `onto` with the parts that each of `changes` wrote. */
export function withChanges(onto: Fields, changes: readonly NewChange[]): Fields {
  return changes.reduce(
    (fields, { kind, parts = [], record }) =>
      copyParts(kind, parts, { from: record, onto: fields }),
    onto,
  );
}

/** Edits that were made on an older copy, on top of the present one unless the two do not fit. */
function rebased(base: SyncedRecord, edits: readonly QueuedChange[], last: QueuedChange): Fields {
  const { kind, record } = last;
  const { deleted, updatedAt } = record;
  const merged = { ...withChanges(asWritten(base), edits), deleted, updatedAt };
  if (changedParts(kind, asWritten(base), merged).length === 0) return merged;
  const faultsOf = (fields: Fields) => readKnown(kind, fields).unknown.length;
  return faultsOf(merged) > faultsOf(base.record) ? record : merged;
}

function withQueued(held: SyncedRecord | undefined, changes: [QueuedChange, ...QueuedChange[]]) {
  const isNewer = ({ record }: SyncedRecord) => record.updatedAt > (held?.record.updatedAt ?? '');
  const base = changes.find((change) => change.offeredBack && isNewer(change)) ?? held;
  const basedOn = base?.record.updatedAt ?? null;
  const dismissed = changes.flatMap((change) => change.dismissed ?? []);
  const conflicts = held?.conflicts?.filter(({ id }) => !dismissed.includes(id));

  const edits = changes.filter((change) => !change.offeredBack && !change.dismissed);
  const last = edits.at(-1);
  if (!last) return { ...(base ?? changes[0]), basedOn, conflicts };
  const record = base && last.basedOn !== basedOn ? rebased(base, edits, last) : last.record;
  const { kind, mergedInto } = last;
  // Queued edits cover what has synced in beneath them, so the pilot has seen only the oldest base.
  const bases = [...edits.map((edit) => edit.basedOn ?? ''), ...(basedOn ? [basedOn] : [])];
  return { kind, record, mergedInto, conflicts, basedOn: bases.sort()[0] || null } as ShownRecord;
}

/** The server's records with the queued edits on top, as the server will hold them. */
export function shownRecords(
  held: readonly SyncedRecord[],
  queued: readonly QueuedChange[],
): readonly ShownRecord[] {
  if (queued.length === 0) return held;
  const findHeld = finderOf(
    held,
    queued.map(({ record }) => record.id),
  );
  const edited: ShownRecord[] = [...groupByRecord(queued).values()].map((changes) =>
    withQueued(findHeld(changes[0].kind, changes[0].record.id), changes),
  );
  const findEdited = finderOf(edited);
  const repoint = (entry: ShownRecord) =>
    repointRecord(entry, (kind, id) => findEdited(kind, id) ?? findHeld(kind, id));

  // The server has repointed its own records, so only a queued delete, merge or restore moves them.
  const movesOthers = edited.some(
    ({ kind, record }) =>
      (kind === 'aircraft' || kind === 'tag') &&
      (record.deleted || findHeld(kind, record.id)?.record.deleted),
  );
  return movesOthers
    ? mergeRecords<ShownRecord>(held, edited).map(repoint)
    : mergeRecords<ShownRecord>(held, edited.map(repoint));
}
