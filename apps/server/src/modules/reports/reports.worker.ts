import { randomUUID } from 'node:crypto';

import { trendRange, type ReportLink, type ReportRequest } from '@rotorbook/domain';

import type { JobContext } from '../../workers/jobs';
import type { User } from '../account/account.types';
import { readLogbook, todayOf } from '../logbook/logbook.service';
import { drawReport } from './pdf/drawReport';
import { jobFor } from './reportJob';
import { insertReport } from './reports.queries';

/** Reads the logbook, draws the PDF and stores it, so that none of it passes through the server. */
export default async function buildReport(
  { user, type, from, to, withNotes }: ReportRequest & { user: User },
  context: JobContext,
): Promise<ReportLink> {
  const today = todayOf(context, user);
  const range = { start: from, end: to };
  const flown = type === 'summary' ? trendRange(range) : undefined;
  const logbook = await readLogbook(context.db, user.id, flown);
  const pdf = await drawReport(
    jobFor({ type, range, withNotes, logbook, email: user.email, today }),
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
