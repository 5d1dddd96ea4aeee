import type { KindedRecord, RecordKind, RecordOf } from '@rotorbook/domain';
import {
  lastByRecord,
  type Edit,
  type FieldsOf,
  type OpenConflict,
  type RefusedChange,
  type Saved,
} from '@rotorbook/sync';

import { currentLogbook } from './logbookSession';

export type { Edit };

/** Stores every edit or none, and then shows them. Rejects with a message fit to show. */
export async function saveEdits(edits: readonly Edit[]): Promise<Saved> {
  const { engine, schedule } = currentLogbook();
  const saved = await engine.save(edits);
  schedule.prompt();
  return saved;
}

export async function saveRecords(edits: readonly Edit[]): Promise<KindedRecord[]> {
  return (await saveEdits(edits)).records;
}

export async function saveRecord<Kind extends RecordKind>(
  kind: Kind,
  fields: FieldsOf<Kind>,
  seen?: FieldsOf<Kind>,
): Promise<RecordOf<Kind>> {
  const [saved] = await saveRecords([{ kind, fields, seen } as Edit]);
  return saved?.record as RecordOf<Kind>;
}

/** Any later edit restores it. A deleted tag leaves its flights by itself. */
export async function deleteRecord(
  kind: Exclude<RecordKind, 'profile'>,
  id: string,
): Promise<void> {
  await saveEdits([{ kind, fields: { id }, deleted: true }]);
}

export async function reviewConflicts(
  conflicts: readonly OpenConflict[],
  choice: 'kept' | 'other',
): Promise<Saved> {
  const { engine, schedule } = currentLogbook();
  const saved = await engine.review(conflicts, choice);
  schedule.prompt();
  return saved;
}

/** Resolves once the outbox is pushed and a pull has ended. */
export async function syncNow(): Promise<void> {
  await currentLogbook().schedule.syncNow();
}

/** What this device has that the server has not: refused changes and deletions too. */
export async function pendingRecords(): Promise<KindedRecord[]> {
  return [...lastByRecord(await currentLogbook().engine.queuedChanges()).values()];
}

export async function discardRefused(change: RefusedChange): Promise<void> {
  const { engine, schedule } = currentLogbook();
  await engine.discardRefused(change);
  schedule.prompt();
}

export async function discardUnreadable(): Promise<void> {
  await currentLogbook().engine.discardUnreadable();
}
