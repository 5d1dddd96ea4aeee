import { readConfig } from '../src/config/config';
import { closeContext, createContext } from '../src/context';
import { createServer } from '../src/server';

// The routes are only registered, so nothing connects to any of these.
const SETTINGS = {
  DATABASE_URL: 'postgres://localhost/rotorbook',
  PUBLIC_URL: 'http://localhost',
  SMTP_HOST: 'localhost',
  MAIL_FROM: 'rotorbook@localhost',
};

/** The OpenAPI document, from the routes' own schemas. */
export async function describeApi() {
  const workerFile = new URL('../dist/worker.js', import.meta.url);
  const context = createContext(readConfig(SETTINGS), { workerFile });
  const server = createServer(context);
  try {
    await server.ready();
    return server.swagger();
  } finally {
    await server.close();
    await closeContext(context);
  }
}
