import { readConfig, type Settings } from '@rotorbook/server/config/config';
import { closeContext, createContext } from '@rotorbook/server/context';
import { migrate } from '@rotorbook/server/db/migrate';
import { createServer } from '@rotorbook/server/server';

import { startInbox } from './desk/inbox';
import { inProject } from './project';
import { createDatabaseIfMissing, createScratchDatabase } from './scratchDatabase';
import { createPilot, type PilotOptions } from './stackPilots';

export type { Pilot } from './stackPilots';

export type StackOptions = {
  /** Created if missing, and kept. Without it the stack makes a scratch database and drops it. */
  databaseUrl?: string;
  port?: number;
  /** The server's settings, by their names in the environment. */
  settings?: Settings;
  now?: () => Date;
  /** Runs recurring jobs and retries by the clock. Without it they wait for `runJobs`. */
  timers?: boolean;
};

export type Stack = Awaited<ReturnType<typeof startStack>>;

const SOURCE_WORKER = new URL('sourceWorker.js', import.meta.url);

const HOST = '127.0.0.1';

async function prepareDatabase(url: string | undefined) {
  if (!url) return createScratchDatabase();
  await createDatabaseIfMissing(url);
  return { url, drop: async () => undefined };
}

/** The real server on loopback, with PostgreSQL behind it and an inbox that catches its mail. */
export async function startStack(options: StackOptions = {}) {
  const { databaseUrl, port = 0, now, timers = false } = options;
  const database = await prepareDatabase(databaseUrl);
  const inbox = await startInbox();
  const toStop = [inbox.stop, database.drop];
  const stop = async () => {
    for (const stopOne of toStop.splice(0)) await stopOne();
  };

  try {
    const settings: Settings = {
      DATABASE_URL: database.url,
      DATABASE_CONNECTIONS: '5',
      PGUSER: process.env.PGUSER,
      PUBLIC_URL: `http://${HOST}`,
      SMTP_HOST: HOST,
      SMTP_PORT: String(inbox.port),
      SMTP_TLS: 'off',
      MAIL_FROM: 'Rotorbook <no-reply@rotorbook.test>',
      APP_FOLDER: inProject('apps/mobile/dist'),
      CONSOLE_FOLDER: inProject('apps/console/dist'),
      LOG_LEVEL: 'error',
      ...options.settings,
    };
    // A job run from source also holds the TypeScript loader, and would be restarted after each PDF.
    const config = readConfig({ JOB_MEMORY_MB: '1536', ...settings });
    const context = createContext(config, { workerFile: SOURCE_WORKER, now, timers });
    toStop.unshift(() => closeContext(context));
    await migrate(context.db);

    const server = createServer(context);
    toStop.unshift(async () => {
      const closed = server.close();
      server.server.closeAllConnections();
      await closed;
    });
    const url = await server.listen({ host: HOST, port });
    // The system chose the port, so the address is known only now.
    if (!options.settings?.PUBLIC_URL) context.config.publicUrl = url;
    await context.jobs.start({ context, log: server.log });

    return {
      url,
      settings,
      context,
      inbox,
      createPilot: (pilot?: PilotOptions) => createPilot(context, url, pilot),
      /** Runs the recurring jobs and every retry, by the stack's clock, and waits for their mail. */
      runJobs: context.jobs.runAllNow,
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
