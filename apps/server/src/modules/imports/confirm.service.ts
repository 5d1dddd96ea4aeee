import { randomUUID } from 'node:crypto';

import {
  countProblem,
  importedRecords,
  latestDayOnEarth,
  previewedRevision,
  previewIdOf,
  stillUnsaved,
  tenthsFlown,
  type ImportConfirmation,
  type ImportFlight,
  type ImportResult,
  type KindedRecord,
  type Logbook,
  type Stamper,
} from '@rotorbook/domain';
import { TAG_COLORS } from '@rotorbook/theme';
import type { Knex } from 'knex';

import { Refusal } from '../../refusal';
import type { JobContext } from '../../workers/jobs';
import { writeLogbook } from '../logbook/logbook.service';
import { inWrites, undoBatch } from './batches.service';
import { findFlown, findUsedIds } from './flown.queries';
import { findBatchResult, findPreviewBatches, findRevision, insertBatch } from './imports.queries';
import { findAllButFlights, kindedRecords } from './savedRecords.service';

const NOTHING = {
  imported: 0,
  skipped: 0,
  tenths: 0,
  previewId: null,
  previewRows: [],
  createdIds: [],
};

/** A preview can be confirmed in parts: each row is saved once, and none duplicates another. */
async function unsavedOf(trx: Knex, userId: string, flights: ImportFlight[]) {
  if (previewedRevision(flights) === (await findRevision(trx, userId))) return flights;

  const previewId = previewIdOf(flights);
  const parts = previewId ? await findPreviewBatches(trx, userId, previewId) : [];
  const taken = new Set(parts.flatMap((part) => part.rows));
  const untaken = flights.filter(({ previewed }) => !previewed || !taken.has(previewed.row));
  return stillUnsaved(
    untaken,
    await findFlown(
      trx,
      userId,
      parts.map((part) => part.id),
    ),
  );
}

/** A record from our own export keeps its id where it can, so that a later export still finds it. */
function stamper(usedIds: Set<string>, now: Date): Stamper {
  const updatedAt = now.toISOString();
  return (offered) => {
    const id = offered && !usedIds.has(offered) ? offered : randomUUID();
    if (offered) usedIds.add(offered);
    return { id, updatedAt, deleted: false };
  };
}

function refusePastLimits(logbook: Omit<Logbook, 'flights'>, added: readonly KindedRecord[]): void {
  const live = [...kindedRecords(logbook), ...added].filter(({ record }) => !record.deleted);
  for (const kind of new Set(added.map((each) => each.kind))) {
    const problem = countProblem(kind, live.filter((each) => each.kind === kind).length);
    if (problem) throw new Refusal(409, 'logbook_full', `${problem}. Nothing was imported.`);
  }
}

/** Saves all or nothing. A batch that is sent again gets its first answer. */
export function confirmImport(
  { db, now }: JobContext,
  userId: string,
  confirmation: ImportConfirmation,
): Promise<ImportResult> {
  const { batchId: id, filename, flights: sent, replaces = [], restore } = confirmation;
  const batch = { userId, filename, createdAt: now() };

  return writeLogbook(db, userId, async (writer) => {
    const { trx } = writer;
    const earlier = await findBatchResult(trx, { userId, id });
    if (earlier) return earlier;
    for (const replaced of replaces.filter((each) => each !== id)) {
      const removed = await undoBatch(writer, { userId, id: replaced }, now());
      if (removed === null) await insertBatch(trx, { ...batch, ...NOTHING, id: replaced });
    }

    const unsaved = await unsavedOf(trx, userId, sent);
    const logbook = await findAllButFlights(trx, userId);
    const hasIds = restore ?? unsaved.some((flight) => flight.id);
    const records = importedRecords(
      { ...confirmation, flights: unsaved },
      {
        logbook,
        today: latestDayOnEarth(now()),
        tagColors: TAG_COLORS,
        stamp: stamper(hasIds ? await findUsedIds(trx, userId) : new Set(), now()),
      },
    );
    if ('problem' in records) throw new Refusal(400, 'invalid_request', records.problem);
    const created = records.others.filter(({ kind }) => kind !== 'profile');
    refusePastLimits(logbook, created);

    const result = {
      imported: unsaved.length,
      skipped: sent.length - unsaved.length,
      tenths: tenthsFlown(unsaved),
    };
    await insertBatch(trx, {
      ...batch,
      ...result,
      id,
      previewId: previewIdOf(sent),
      previewRows: unsaved.flatMap(({ previewed }) => previewed?.row ?? []),
      createdIds: created.map(({ record }) => record.id),
    });
    await writer.save(created);
    for (const profile of records.others.filter(({ kind }) => kind === 'profile'))
      await writer.change([profile], now());
    for (const flights of inWrites(records.flights)) {
      await writer.save(
        flights.map((record) => ({ kind: 'flight', record })),
        { importBatchId: id },
      );
    }
    return result;
  });
}
