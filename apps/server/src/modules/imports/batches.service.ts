import {
  referencesOf,
  type ImportBatch,
  type KindedRecord,
  type RecordPatch,
} from '@rotorbook/domain';

import { Refusal } from '../../refusal';
import type { JobContext } from '../../workers/jobs';
import { writeLogbook } from '../logbook/logbook.service';
import {
  findBatches,
  findBatchFlightIds,
  findFlownIds,
  findUndoneCreations,
  markUndone,
  type BatchKey,
} from './imports.queries';
import { findAllButFlights, kindedRecords } from './savedRecords.service';

type LogbookWriter = Parameters<Parameters<typeof writeLogbook>[2]>[0];

// One statement for a whole career would hold several copies of it in memory.
const RECORDS_PER_WRITE = 2500;

export function* inWrites<Each>(records: readonly Each[]): Generator<Each[]> {
  for (let start = 0; start < records.length; start += RECORDS_PER_WRITE) {
    yield records.slice(start, start + RECORDS_PER_WRITE);
  }
}

/** Those of `made` that no flight uses, nor any record that stays. */
function unusedOf(
  records: readonly KindedRecord[],
  made: Set<string>,
  flown: readonly string[],
): KindedRecord[] {
  const byId = new Map(records.map((each) => [each.record.id, each]));
  const staying = new Set([...flown, ...[...byId.keys()].filter((id) => !made.has(id))]);
  for (const id of staying) {
    const kinded = byId.get(id);
    for (const used of kinded ? Object.values(referencesOf(kinded)).flat() : []) staying.add(used);
  }
  return records.filter(({ record }) => !staying.has(record.id));
}

/** Deletes what a batch brought, and gives how many flights that was. Null if there is no such batch. */
export async function undoBatch(
  { trx, change }: LogbookWriter,
  key: BatchKey,
  now: Date,
): Promise<number | null> {
  const createdIds = await markUndone(trx, key, now);
  if (!createdIds) return null;
  const deletion = (kind: KindedRecord['kind'], id: string): RecordPatch =>
    ({ kind, record: { id, deleted: true } }) as RecordPatch;

  // An import that was undone before may have had to leave an aircraft or tag for this one.
  const flownBefore = new Set(await findFlownIds(trx, key.userId));
  const leftOver = (await findUndoneCreations(trx, key.userId)).filter((id) => flownBefore.has(id));
  const flightIds = await findBatchFlightIds(trx, key);
  for (const ids of inWrites(flightIds))
    await change(
      ids.map((id) => deletion('flight', id)),
      now,
    );

  const records = kindedRecords(await findAllButFlights(trx, key.userId));
  const unused = unusedOf(
    records,
    new Set([...createdIds, ...leftOver]),
    await findFlownIds(trx, key.userId),
  );
  await change(
    unused.map(({ kind, record }) => deletion(kind, record.id)),
    now,
  );
  return flightIds.length;
}

export function undoImport(
  { db, now }: JobContext,
  userId: string,
  id: string,
): Promise<{ removed: number }> {
  return writeLogbook(db, userId, async (writer) => {
    const removed = await undoBatch(writer, { userId, id }, now());
    if (removed === null)
      throw new Refusal(404, 'not_found', 'That import is not in your logbook.');
    return { removed };
  });
}

export function listImports({ db }: JobContext, userId: string): Promise<ImportBatch[]> {
  return findBatches(db, userId);
}
