import type { Knex } from 'knex';

import type { Config } from './config/config';
import { openDatabase } from './db/database';
import { createRateLimiter, type RateLimiter } from './db/rateLimiter';
import { createMailer, type Mailer } from './gateways/mail.gateway';
import { createStoreGateway, type StoreGateway } from './gateways/store.gateway';
import { createWorkerPool, type WorkerPool } from './workers/pool';

/** Everything outside the process that a service may use. */
export type ServerContext = {
  config: Config;
  db: Knex;
  mailer: Mailer;
  store: StoreGateway | null;
  limiter: RateLimiter;
  workers: WorkerPool;
  now: () => Date;
};

type ContextOptions = {
  /** The module that worker threads load: `workers/worker`, in a form that Node can run. */
  workerFile: URL;
  now?: () => Date;
};

/** Connects to nothing until it is first used. */
export function createContext(config: Config, options: ContextOptions): ServerContext {
  const db = openDatabase(config.databaseUrl, config.databaseConnections);
  return {
    config,
    db,
    mailer: createMailer(config.smtp),
    store: config.store && createStoreGateway(config.store),
    limiter: createRateLimiter(db),
    workers: createWorkerPool(options.workerFile),
    now: options.now ?? (() => new Date()),
  };
}

export async function closeContext({ db, workers }: ServerContext): Promise<void> {
  await Promise.all([workers.close(), db.destroy()]);
}
