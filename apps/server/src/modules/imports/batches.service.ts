import { randomUUID } from 'node:crypto';

import {
  importedRecords,
  latestDayOnEarth,
  previewedRevision,
  stillUnsaved,
  tenthsFlown,
  type ImportBatch,
  type ImportConfirmation,
  type ImportResult,
} from '@rotorbook/domain';
import { TAG_COLORS } from '@rotorbook/theme';

import type { ServerContext } from '../../context';
import { Refusal } from '../../refusal';
import { findLive } from '../logbook/logbook.queries';
import { writeLogbook } from '../logbook/logbook.service';
import {
  findBatches,
  findBatchFlights,
  findBatchResult,
  findFlownJson,
  findRevision,
  insertBatch,
  markUndone,
} from './imports.queries';

// One statement for a whole career would hold several copies of it in memory.
const RECORDS_PER_WRITE = 2500;

/** Saves all or nothing. A batch that is sent again gets its first answer. */
export function confirmImport(
  { db, now }: ServerContext,
  userId: string,
  { batchId: id, filename, flights }: ImportConfirmation,
): Promise<ImportResult> {
  return writeLogbook(db, userId, async ({ trx, save }) => {
    const earlier = await findBatchResult(trx, { userId, id });
    if (earlier) return earlier;

    const unchanged = previewedRevision(flights) === (await findRevision(trx, userId));
    const unsaved = unchanged
      ? flights
      : stillUnsaved(flights, JSON.parse(await findFlownJson(trx, userId)));

    const createdAt = now();
    const updatedAt = createdAt.toISOString();
    const records = importedRecords(unsaved, {
      aircraft: await findLive(trx, userId, 'aircraft'),
      tags: await findLive(trx, userId, 'tag'),
      today: latestDayOnEarth(createdAt),
      tagColors: TAG_COLORS,
      newStamp: () => ({ id: randomUUID(), updatedAt, deleted: false }),
    });
    if ('problem' in records) throw new Refusal(400, 'invalid_request', records.problem);

    const result = {
      imported: unsaved.length,
      skipped: flights.length - unsaved.length,
      tenths: tenthsFlown(unsaved),
    };
    await insertBatch(trx, { ...result, userId, id, filename, createdAt });
    for (let start = 0; start < records.length; start += RECORDS_PER_WRITE) {
      await save(records.slice(start, start + RECORDS_PER_WRITE), { importBatchId: id });
    }
    return result;
  });
}

export async function listImports(
  { db }: ServerContext,
  userId: string,
): Promise<{ batches: ImportBatch[] }> {
  return { batches: await findBatches(db, userId) };
}

/** Deletes the flights that a batch brought. Its aircraft and tags stay: other records may use them. */
export function undoImport(
  { db, now }: ServerContext,
  userId: string,
  id: string,
): Promise<{ removed: number }> {
  return writeLogbook(db, userId, async ({ trx, save }) => {
    if (!(await markUndone(trx, { userId, id }, now()))) {
      throw new Refusal(404, 'not_found', 'That import is not in your logbook.');
    }
    const flights = await findBatchFlights(trx, { userId, id });
    const updatedAt = now().toISOString();
    await save(
      flights.map((flight) => ({
        kind: 'flight',
        record: { ...flight, deleted: true, updatedAt },
      })),
    );
    return { removed: flights.length };
  });
}
