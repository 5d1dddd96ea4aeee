import {
  bindIssued,
  dayInZone,
  LOGBOOK_FULL,
  MAX_LOGBOOK_RECORDS,
  newestFirst,
  profileFieldsSchema,
  RECORD_KINDS,
  settlePush,
  type Day,
  type DayRange,
  type Logbook,
  type RecordKind,
  type RecordPatch,
  type StoredRecord,
} from '@rotorbook/domain';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { Refusal } from '../../refusal';
import type { User } from '../account/account.types';
import { signedOut } from '../account/session.service';
import { readHeld } from './held.service';
import { findLive, inSnapshot } from './logbook.queries';
import {
  deleteFlightTags,
  insertFlightTags,
  lockUser,
  raiseRevision,
  upsertRecords,
  type LockedUser,
  type Revision,
  type Write,
} from './write.queries';

type SaveOptions = { importBatchId?: string };

type LogbookWriter = {
  trx: Knex.Transaction;
  /** How many records the logbook had when this writer's turn came, with tombstones. */
  recordCount: number;
  /** Stores valid new records, or those that `settlePush` gives, as they are, under one revision. */
  save: (records: readonly StoredRecord[], options?: SaveOptions) => Promise<Revision | null>;
  /** Edits or deletes stored records by field, as a device would. One refusal stops them all. */
  change: (patches: readonly RecordPatch[], now: Date) => Promise<void>;
};

/** The aviator's own day. */
export function todayOf(context: Pick<ServerContext, 'now'>, user: Pick<User, 'timeZone'>): Day {
  return dayInZone(context.now(), user.timeZone);
}

/** With `flown`, the logbook holds only the flights of those days. */
export function readLogbook(db: Knex, userId: string, flown?: DayRange): Promise<Logbook> {
  return inSnapshot(db, async (snapshot) => {
    const [profile] = await findLive(snapshot, userId, 'profile');
    const logbook = {
      profile: profileFieldsSchema.parse(profile ?? {}),
      aircraft: await findLive(snapshot, userId, 'aircraft'),
      tags: await findLive(snapshot, userId, 'tag'),
      requirements: await findLive(snapshot, userId, 'requirement'),
      broughtForward: await findLive(snapshot, userId, 'brought_forward'),
      flights: (await findLive(snapshot, userId, 'flight', flown)).sort(newestFirst),
    };
    return { ...logbook, requirements: bindIssued(logbook) };
  });
}

/** Gives how many of the records are new. */
async function saveKind(
  trx: Knex,
  write: Write,
  kind: RecordKind,
  records: readonly StoredRecord[],
): Promise<number> {
  const ofKind = records.filter((each) => each.kind === kind);
  const added = await upsertRecords(trx, write, kind, ofKind);
  const flights = ofKind.filter((each) => each.kind === 'flight').map(({ record }) => record);
  if (flights.length > added) await deleteFlightTags(trx, write.userId, flights);
  await insertFlightTags(trx, write.userId, flights);
  return added;
}

function writerFor(trx: Knex.Transaction, userId: string, user: LockedUser): LogbookWriter {
  const { recordCount, timeZone } = user;
  let room = MAX_LOGBOOK_RECORDS - recordCount;
  const writer: LogbookWriter = {
    trx,
    recordCount,
    async save(records, options) {
      const kinds = RECORD_KINDS.filter((kind) => records.some((each) => each.kind === kind));
      if (kinds.length === 0) return null;
      const raised = await raiseRevision(trx, userId, kinds);
      const write = { ...options, userId, revision: raised.revision };
      for (const kind of kinds) room -= await saveKind(trx, write, kind, records);
      if (room < 0) throw new Refusal(409, 'logbook_full', LOGBOOK_FULL);
      return raised;
    },
    async change(patches, now) {
      const updatedAt = now.toISOString();
      const changes = patches.map((patch, place) => ({
        ...patch,
        changeId: String(place),
        record: { ...patch.record, updatedAt },
      }));
      const { results, writes } = settlePush(
        { sentAt: updatedAt, changes },
        {
          held: await readHeld(trx, userId, patches),
          history: [],
          recordCount: MAX_LOGBOOK_RECORDS - room,
          now,
          timeZone,
          sessionId: 'server',
          byServer: true,
        },
      );
      const problem = results.find(({ message }) => message)?.message;
      if (problem) throw new Refusal(400, 'invalid_request', problem);
      await writer.save(writes);
    },
  };
  return writer;
}

/**
 * The one way to change a logbook. Writers of one user take turns, so revisions commit in order and
 * a pull can never step over one.
 */
export function writeLogbook<Result>(
  db: Knex,
  userId: string,
  work: (writer: LogbookWriter) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (trx) => {
    const locked = await lockUser(trx, userId);
    if (!locked) throw signedOut();
    return work(writerFor(trx, userId, locked));
  });
}
