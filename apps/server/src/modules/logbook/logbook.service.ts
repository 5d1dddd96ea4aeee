import {
  dayInZone,
  newestFirst,
  profileFieldsSchema,
  RECORD_KINDS,
  type Day,
  type DayRange,
  type Logbook,
  type SyncedRecord,
} from '@rotorbook/domain';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import type { User } from '../account/account.types';
import { signedOut } from '../account/session.service';
import { findLive, inSnapshot } from './logbook.queries';
import {
  lockUser,
  raiseRevision,
  replaceFlightTags,
  upsertRecords,
  type Revision,
} from './write.queries';

type SaveOptions = { importBatchId?: string };

export type LogbookWriter = {
  trx: Knex.Transaction;
  /** Stores valid records, each at most once, as they are, under one new revision. */
  save: (records: readonly SyncedRecord[], options?: SaveOptions) => Promise<Revision | null>;
};

/** The aviator's own day. */
export function todayOf(context: Pick<ServerContext, 'now'>, user: Pick<User, 'timeZone'>): Day {
  return dayInZone(context.now(), user.timeZone);
}

/** With `flown`, the logbook holds only the flights of those days. */
export function readLogbook(db: Knex, userId: string, flown?: DayRange): Promise<Logbook> {
  return inSnapshot(db, async (snapshot) => {
    const [profile] = await findLive(snapshot, userId, 'profile');
    return {
      profile: profileFieldsSchema.parse(profile ?? {}),
      aircraft: await findLive(snapshot, userId, 'aircraft'),
      tags: await findLive(snapshot, userId, 'tag'),
      requirements: await findLive(snapshot, userId, 'requirement'),
      broughtForward: await findLive(snapshot, userId, 'brought_forward'),
      flights: (await findLive(snapshot, userId, 'flight', flown)).sort(newestFirst),
    };
  });
}

async function saveRecords(
  trx: Knex,
  userId: string,
  records: readonly SyncedRecord[],
  options: SaveOptions = {},
): Promise<Revision | null> {
  const kinds = RECORD_KINDS.filter((kind) => records.some((each) => each.kind === kind));
  if (kinds.length === 0) return null;
  const raised = await raiseRevision(trx, userId, kinds);
  const write = { ...options, userId, revision: raised.revision };
  for (const kind of kinds) {
    const ofKind = records.filter((each) => each.kind === kind);
    await upsertRecords(trx, write, kind, ofKind);
  }
  const flights = records.filter((each) => each.kind === 'flight').map(({ record }) => record);
  if (flights.length > 0) await replaceFlightTags(trx, userId, flights);
  return raised;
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
    if (!(await lockUser(trx, userId))) throw signedOut();
    return work({ trx, save: (records, options) => saveRecords(trx, userId, records, options) });
  });
}
