import type { ReportLink, ReportRequest } from '@rotorbook/domain';

import type { ServerContext } from '../../context';
import type { Caller } from '../../fairQueue';
import { Refusal } from '../../refusal';
import type { User } from '../account/account.types';
import { deleteReportsMadeBy, findReportFile, type ReportFile } from './reports.queries';

const KEPT_MS = 60 * 60_000;

export const DOWNLOAD_LIMIT = {
  name: 'reports',
  points: 60,
  seconds: 600,
  message: 'That is too many reports and exports at once.',
};

const expiryLine = (context: ServerContext) => new Date(context.now().getTime() - KEPT_MS);

export async function createReport(
  context: ServerContext,
  user: User,
  request: ReportRequest,
  caller: Caller,
): Promise<ReportLink> {
  await context.limiter.take(DOWNLOAD_LIMIT, user.id);
  return context.workers.run('reports', { ...request, user }, caller);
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
