import type { FastifyInstance } from 'fastify';

import { removeExpiredRows } from './cleanUp';
import { readConfig, SettingsError } from './config/config';
import { closeContext, createContext } from './context';
import { migrate } from './db/migrate';
import { createServer } from './server';

const CLEAN_UP_EVERY_MS = 15 * 60_000;
const SHUTDOWN_DEADLINE_MS = 25_000;

/** Requests under way finish. One that outlasts the deadline is cut off, and its writes roll back. */
async function drain(server: FastifyInstance): Promise<void> {
  setTimeout(() => process.exit(1), SHUTDOWN_DEADLINE_MS).unref();
  // A connection that is busy now would otherwise be kept alive after its answer.
  setInterval(() => server.server.closeIdleConnections(), 100).unref();
  await server.close();
}

async function serve(): Promise<void> {
  const config = readConfig();
  const context = createContext(config, { workerFile: new URL('worker.js', import.meta.url) });
  await migrate(context.db).catch((error: NodeJS.ErrnoException) => {
    throw new SettingsError(
      `The database at DATABASE_URL cannot be used: ${error.message || error.code}`,
    );
  });

  const server = createServer(context);
  const cleanUp = () =>
    removeExpiredRows(context).catch((err: unknown) =>
      server.log.error({ err }, 'clean-up failed'),
    );
  await cleanUp();
  const cleanUpTimer = setInterval(cleanUp, CLEAN_UP_EVERY_MS);

  await server.listen({ host: config.host, port: config.port });
  const signal = await new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  server.log.info({ signal }, 'stopping');
  clearInterval(cleanUpTimer);
  await drain(server);
  await closeContext(context);
}

serve().catch((error: unknown) => {
  console.error('Rotorbook cannot start.');
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
});
