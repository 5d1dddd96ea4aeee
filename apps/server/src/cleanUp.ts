import type { ServerContext } from './context';
import { removeExpiredCodes } from './modules/account/code.service';
import { removeExpiredSessions } from './modules/account/session.service';
import { removeExpiredReports } from './modules/reports/reports.service';
import { removeExpiredReceipts } from './modules/sync/push.service';

/** Expired rows are refused whether or not this has run, and any number of processes may run it. */
export async function removeExpiredRows(context: ServerContext): Promise<void> {
  await removeExpiredCodes(context);
  await removeExpiredSessions(context);
  await removeExpiredReports(context);
  await removeExpiredReceipts(context);
  await context.limiter.removeExpired(context.now());
}
