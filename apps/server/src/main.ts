import type { FastifyInstance } from 'fastify';

import { readConfig, SettingsError } from './config/config';
import { closeContext, createContext, type ServerContext } from './context';
import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import { createServer } from './server';

const SHUTDOWN_DEADLINE_MS = 25_000;
/** Whoever still waits for a job process then is told `busy`, and their app tries again. */
const LAST_JOB_STARTS_MS = 15_000;

/** Requests under way finish. One that outlasts the deadline is cut off, and its writes roll back. */
async function drain(server: FastifyInstance, { workers }: ServerContext): Promise<void> {
  setTimeout(() => process.exit(1), SHUTDOWN_DEADLINE_MS).unref();
  setTimeout(workers.refuseMore, LAST_JOB_STARTS_MS).unref();
  // A connection that is busy now would otherwise be kept alive after its answer.
  setInterval(() => server.server.closeIdleConnections(), 100).unref();
  await server.close();
}

/** On a connection of its own, since a migration may take longer than a request's statement may. */
async function upgradeDatabase(databaseUrl: string): Promise<void> {
  const db = openDatabase(databaseUrl);
  await migrate(db).catch((error: NodeJS.ErrnoException) => {
    throw new SettingsError(
      `The database at DATABASE_URL cannot be used: ${error.message || error.code}`,
    );
  });
  await db.destroy();
}

async function serve(): Promise<void> {
  const config = readConfig();
  await upgradeDatabase(config.databaseUrl);

  const context = createContext(config, { workerFile: new URL('worker.js', import.meta.url) });
  const server = createServer(context);
  await context.jobs.start({ context, log: server.log });
  await server.listen({ host: config.host, port: config.port });
  // Starting a job process takes as long as previewing a career, so no pilot is made to wait for it.
  context.workers.run('imports', { task: 'warm_up' }).catch((error) => server.log.warn(error));
  const signal = await new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  server.log.info({ signal }, 'stopping');
  await drain(server, context);
  await closeContext(context);
}

serve().catch((error: unknown) => {
  console.error('Rotorbook cannot start.');
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
});
