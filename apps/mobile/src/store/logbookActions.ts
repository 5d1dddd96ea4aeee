import type { KindedRecord, RecordKind, RecordOf } from '@rotorbook/domain';
import {
  lastByRecord,
  LIST_OF_KIND,
  type Edit,
  type FieldsOf,
  type RefusedChange,
} from '@rotorbook/sync';

import { currentLogbook } from './logbookSession';
import { useLogbook } from './logbookStore';

export type { Edit };

/** Stores every edit or none, and then shows them. Rejects with a message fit to show. */
export async function saveRecords(edits: readonly Edit[]): Promise<KindedRecord[]> {
  const { engine, schedule } = currentLogbook();
  const saved = await engine.save(edits);
  schedule.prompt();
  return saved;
}

export async function saveRecord<Kind extends RecordKind>(
  kind: Kind,
  fields: FieldsOf<Kind>,
  seen?: FieldsOf<Kind>,
): Promise<RecordOf<Kind>> {
  const [saved] = await saveRecords([{ kind, fields, seen } as Edit]);
  return saved?.record as RecordOf<Kind>;
}

/** Saving the record again undoes it. A deleted tag leaves its flights by itself. */
export async function deleteRecord(kind: keyof typeof LIST_OF_KIND, id: string): Promise<void> {
  const fields = useLogbook.getState()[LIST_OF_KIND[kind]].find((record) => record.id === id);
  if (fields) await saveRecords([{ kind, fields, deleted: true } as Edit]);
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
