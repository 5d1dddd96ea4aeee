import { randomUUID } from 'node:crypto';

import {
  importedRecords,
  latestDayOnEarth,
  previewedRevision,
  previewIdOf,
  stillUnsaved,
  tenthsFlown,
  type ImportBatch,
  type ImportConfirmation,
  type ImportFlight,
  type ImportResult,
} from '@rotorbook/domain';
import { TAG_COLORS } from '@rotorbook/theme';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { Refusal } from '../../refusal';
import { findLive } from '../logbook/logbook.queries';
import { writeLogbook } from '../logbook/logbook.service';
import { unpackFlown } from './flown';
import { findPackedFlown } from './flown.queries';
import {
  findBatches,
  findBatchFlights,
  findBatchResult,
  findPreviewBatches,
  findRevision,
  insertBatch,
  markUndone,
} from './imports.queries';

// One statement for a whole career would hold several copies of it in memory.
const RECORDS_PER_WRITE = 2500;

/** A preview can be confirmed in parts: each row is saved once, and none duplicates another. */
async function unsavedOf(trx: Knex, userId: string, flights: ImportFlight[]) {
  if (previewedRevision(flights) === (await findRevision(trx, userId))) return flights;

  const previewId = previewIdOf(flights);
  const parts = previewId ? await findPreviewBatches(trx, userId, previewId) : [];
  const taken = new Set(parts.flatMap((part) => part.rows));
  const untaken = flights.filter(({ previewed }) => !previewed || !taken.has(previewed.row));
  const partIds = parts.map((part) => part.id);
  return stillUnsaved(untaken, unpackFlown(await findPackedFlown(trx, userId, partIds)));
}

/** Saves all or nothing. A batch that is sent again gets its first answer. */
export function confirmImport(
  { db, now }: ServerContext,
  userId: string,
  { batchId: id, filename, flights }: ImportConfirmation,
): Promise<ImportResult> {
  return writeLogbook(db, userId, async ({ trx, save }) => {
    const earlier = await findBatchResult(trx, { userId, id });
    if (earlier) return earlier;

    const unsaved = await unsavedOf(trx, userId, flights);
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
    await insertBatch(trx, {
      ...result,
      userId,
      id,
      filename,
      createdAt,
      previewId: previewIdOf(flights),
      previewRows: unsaved.flatMap(({ previewed }) => previewed?.row ?? []),
    });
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
