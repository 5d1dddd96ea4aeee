import { randomUUID } from 'node:crypto';

import {
  trendRange,
  type DayRange,
  type ReportLink,
  type ReportRequest,
  type ReportType,
} from '@rotorbook/domain';
import type { Knex } from 'knex';

import type { JobContext } from '../../workers/jobs';
import type { User } from '../account/account.types';
import { inSnapshot } from '../logbook/logbook.queries';
import { readLogbook, todayOf } from '../logbook/logbook.service';
import { drawReport } from './pdf/drawReport';
import { jobFor } from './reportJob';
import { findFlightsBefore, insertReport } from './reports.queries';

/** Reads whole only the flights that a report can show or judge. */
async function readFor(db: Knex, userId: string, type: ReportType, range: DayRange) {
  if (type === 'readiness') return { logbook: await readLogbook(db, userId) };
  const shown = type === 'faa' ? { ...range, start: range.end } : trendRange(range);
  const logbook = await readLogbook(db, userId, shown);
  if (type === 'summary') return { logbook };
  return { logbook, earlier: await findFlightsBefore(db, userId, shown.start) };
}

/** Reads the logbook, draws the PDF and stores it, so that none of it passes through the server. */
export default async function buildReport(
  { user, type, from, to, withNotes }: ReportRequest & { user: User },
  context: JobContext,
): Promise<ReportLink> {
  const today = todayOf(context, user);
  const range = { start: from, end: to };
  const { logbook, earlier } = await inSnapshot(context.db, (db) =>
    readFor(db, user.id, type, range),
  );
  const pdf = await drawReport(
    jobFor({ type, range, withNotes, logbook, email: user.email, today }, earlier),
  );

  const id = randomUUID();
  const filename = `rotorbook-${type}-${type === 'summary' ? `${from}-to-${to}` : today}.pdf`;
  await insertReport(context.db, {
    id,
    userId: user.id,
    type,
    from,
    to,
    filename,
    content: Buffer.from(pdf),
    createdAt: context.now(),
  });
  return { url: `/reports/${id}`, filename };
}
