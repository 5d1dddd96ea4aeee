import { randomUUID } from 'node:crypto';

import {
  trendRange,
  type FlightRecords,
  type ReportLink,
  type ReportRequest,
} from '@rotorbook/domain';

import type { ServerContext } from '../../context';
import { Refusal } from '../../refusal';
import type { User } from '../account/account.types';
import { readLogbook, todayOf } from '../logbook/logbook.service';
import { jobFor } from './reportJob';
import {
  deleteReportsMadeBy,
  findReportFile,
  insertReport,
  type ReportFile,
} from './reports.queries';

const KEPT_MS = 60 * 60_000;

const DOWNLOAD_LIMIT = {
  name: 'reports',
  points: 60,
  seconds: 600,
  message: 'That is too many reports and exports at once.',
};

const expiryLine = (context: ServerContext) => new Date(context.now().getTime() - KEPT_MS);

export async function createReport(
  context: ServerContext,
  user: User,
  { type, from, to, withNotes }: ReportRequest,
): Promise<ReportLink> {
  await context.limiter.take(DOWNLOAD_LIMIT, user.id);
  const today = todayOf(context, user);
  const range = { start: from, end: to };
  const flown = type === 'summary' ? trendRange(range) : undefined;
  const job = jobFor({
    type,
    range,
    withNotes,
    logbook: await readLogbook(context.db, user.id, flown),
    email: user.email,
    today,
  });
  const pdf = await context.workers.run('reports', job);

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

/** Another user's report gets the same answer as one that never was. */
export async function readReport(
  context: ServerContext,
  user: User,
  id: string,
): Promise<ReportFile> {
  const madeAfter = expiryLine(context);
  const file = await findReportFile(context.db, { id, userId: user.id, madeAfter });
  if (!file) throw new Refusal(404, 'not_found', 'That report has expired. Generate it again.');
  return file;
}

export function removeExpiredReports(context: ServerContext): Promise<void> {
  return deleteReportsMadeBy(context.db, expiryLine(context));
}

export async function readFlightRecords(
  context: ServerContext,
  user: User,
): Promise<FlightRecords> {
  await context.limiter.take(DOWNLOAD_LIMIT, user.id);
  const { aircraft, tags, flights } = await readLogbook(context.db, user.id);
  return { aircraft, tags, flights };
}
