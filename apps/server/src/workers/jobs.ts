import type { Config } from '../config/config';
import type { ServerContext } from '../context';

/** What a heavy job may use. Its clock stands at the moment when it started. */
export type JobContext = Pick<ServerContext, 'db' | 'now'> & { config: Pick<Config, 'publicUrl'> };

/** Each module's default export is the job. A process loads only those that it is given. */
export const HEAVY_JOBS = {
  exportPage: () => import('../modules/export/export.worker'),
  imports: () => import('../modules/imports/imports.worker'),
  reminders: () => import('../modules/reminders/reminders.worker'),
  reports: () => import('../modules/reports/reports.worker'),
  unitJudgements: () => import('../modules/units/judging/judgements.worker'),
  unitViews: () => import('../modules/units/roster/views.worker'),
};

export type JobName = keyof typeof HEAVY_JOBS;
export type Job<Name extends JobName> = Awaited<ReturnType<(typeof HEAVY_JOBS)[Name]>>['default'];
