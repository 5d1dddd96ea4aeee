import type { Knex } from 'knex';

import type { Config } from './config/config';
import { openDatabase } from './db/database';
import { createRateLimiter, type RateLimiter } from './db/rateLimiter';
import { createMailer, type Mailer } from './gateways/mail.gateway';
import { createStoreGateway, type StoreGateway } from './gateways/store.gateway';
import { createJobQueue, type JobQueue } from './jobs/queue';
import { createWorkerPool, type WorkerPool } from './workers/pool';

/** Everything outside the process that a service may use. */
export type ServerContext = {
  config: Config;
  db: Knex;
  mailer: Mailer;
  store: StoreGateway | null;
  limiter: RateLimiter;
  /** Work that is stored, and done after the request. */
  jobs: JobQueue;
  /** Heavy work that a request waits for. */
  workers: WorkerPool;
  now: () => Date;
};

type ContextOptions = {
  /** The module that job processes run: `workers/worker`, in a form that Node can run. */
  workerFile: URL;
  now?: () => Date;
  /** Whether the job queue keeps time by itself. */
  timers?: boolean;
};

/** Connects to nothing until it is first used. */
export function createContext(config: Config, options: ContextOptions): ServerContext {
  const { workerFile, timers, now = () => new Date() } = options;
  const { databaseUrl, databaseConnections: maxConnections, statementMs } = config;
  const db = openDatabase(databaseUrl, { maxConnections, statementMs });
  return {
    config,
    db,
    mailer: createMailer(config.smtp),
    store: config.store && createStoreGateway(config.store),
    limiter: createRateLimiter(db),
    jobs: createJobQueue(db, now, { timers }),
    workers: createWorkerPool(workerFile, config, now),
    now,
  };
}

export async function closeContext({ db, jobs, workers }: ServerContext): Promise<void> {
  // Otherwise a stored job that takes turn after turn would hold the server up.
  workers.refuseMore();
  await jobs.stop();
  await Promise.all([workers.close(), db.destroy()]);
}
