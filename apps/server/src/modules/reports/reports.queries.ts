import {
  SUMMED_FIELDS,
  TIME_FIELDS,
  type Day,
  type ReportType,
  type SummedFlight,
} from '@rotorbook/domain';
import type { Knex } from 'knex';

import { recordFromRow, selectOwned, type RecordRow } from '../logbook/logbook.queries';

export type ReportFile = { filename: string; content: Buffer };

type Report = ReportFile & {
  id: string;
  userId: string;
  type: ReportType;
  from: Day;
  to: Day;
  createdAt: Date;
};

/** Newest first, and with only what totals need, which is much quicker to read than whole flights. */
export async function findFlightsBefore(
  db: Knex,
  userId: string,
  day: Day,
): Promise<SummedFlight[]> {
  const flights = selectOwned(db, userId, 'flight')
    .where({ deleted: false })
    .where('date', '<', day);
  const rows = await db
    .select<RecordRow[]>([...SUMMED_FIELDS, ...TIME_FIELDS])
    .from(flights.as('flight'))
    .orderBy('date', 'desc');
  return rows.map((row) => recordFromRow('flight', row));
}

export async function insertReport(db: Knex, report: Report): Promise<void> {
  const { userId, filename, createdAt, ...columns } = report;
  await db('reports').insert({
    ...columns,
    user_id: userId,
    file_path: filename,
    created_at: createdAt,
  });
}

export async function findReportFile(
  db: Knex,
  { id, userId, madeAfter }: { id: string; userId: string; madeAfter: Date },
): Promise<ReportFile | undefined> {
  return db('reports')
    .where({ id, user_id: userId })
    .where('created_at', '>', madeAfter)
    .first('file_path as filename', 'content');
}

export async function deleteReportsMadeBy(db: Knex, moment: Date): Promise<void> {
  await db('reports').where('created_at', '<=', moment).delete();
}
