import { adaptRecord, fieldNamesOf, type Change, type KindedRecord } from '@rotorbook/domain';

import type { KeyValueStorage } from './keyValueStorage';
import { readStored, toStoredText } from './storedFormat';

/** It holds the whole record, so that it can be shown with no copy beneath it, but sends less. */
export type NewChange = KindedRecord &
  Omit<Change, keyof KindedRecord | 'changeId' | 'sequence' | 'members'> & {
    /** What the edit wrote. A new or offered record has none, and is sent whole. */
    parts?: string[];
    /** It writes over what the pilot had not seen. It is sent with no base, so the server tells of it. */
    overUnseen?: boolean;
    /** Version 1 did not note what an edit changed, so `parts` lists every field that it had. */
    partsUnknown?: boolean;
  };

export type QueuedChange = NewChange & {
  changeId: string;
  /** Names the queue since it was last empty. Under one name, `sequence` only rises. */
  queueId: string;
  sequence: number;
  /** The server's message, once it has refused the change. */
  refusal?: string;
};

type StoredSave = { edition?: string; changes: readonly QueuedChange[] };

function fromVersion1(changes: QueuedChange[]): StoredSave {
  return {
    changes: changes.map((change) => {
      const { kind, record, offeredBack } = change;
      const parts = fieldNamesOf(kind).filter((name) => name in record);
      return offeredBack ? change : { ...change, parts, partsUnknown: true };
    }),
  };
}

const MIGRATIONS = [fromVersion1];

export function saveText(changes: readonly QueuedChange[], edition: string): string {
  return toStoredText({ edition, changes }, MIGRATIONS);
}

export async function readSave(folder: KeyValueStorage, key: string, edition: string) {
  const save = await readStored<StoredSave>(folder, key, MIGRATIONS);
  if (save === null || save === 'unreadable') return save;
  return save.edition === edition ? save.changes : save.changes.map(adaptRecord);
}
