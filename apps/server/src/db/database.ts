import { Socket } from 'node:net';

import knex, { type Knex } from 'knex';
import pg from 'pg';

const CONNECT_DEADLINE_MS = 5000;
const ACQUIRE_DEADLINE_MS = 10_000;
const STALLED_TRANSACTION_MS = 30_000;

type DatabaseOptions = {
  maxConnections?: number;
  /** How long one statement may take. Without it there is no limit, as a migration needs. */
  statementMs?: number;
};

/**
 * After a failover the old connections say nothing, not even that they are closed. A live database
 * answers every statement by its deadline, so a connection that is silent for longer is dropped.
 */
function deadlines(statementMs: number) {
  return {
    statement_timeout: statementMs,
    stream() {
      const socket = new Socket();
      return socket.setTimeout(statementMs * 1.25, () => {
        socket.destroy(Object.assign(new Error('The database is silent'), { code: 'ETIMEDOUT' }));
      });
    },
  };
}

export function openDatabase(
  databaseUrl: string,
  { maxConnections = 2, statementMs }: DatabaseOptions = {},
): Knex {
  // pg would turn a calendar day into a local midnight, which shifts it.
  pg.types.setTypeParser(pg.types.builtins.DATE, (day) => day);
  return knex({
    client: 'pg',
    connection: {
      connectionString: databaseUrl,
      application_name: 'rotorbook',
      // Compiling a plan takes longer than any of our queries takes to run.
      options: '-c jit=off',
      // A process that vanishes in the middle of a write must not keep that user's lock.
      idle_in_transaction_session_timeout: STALLED_TRANSACTION_MS,
      connectionTimeoutMillis: CONNECT_DEADLINE_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: CONNECT_DEADLINE_MS,
      ...(statementMs && deadlines(statementMs)),
    },
    pool: { min: 0, max: maxConnections, ...(statementMs && { idleTimeoutMillis: statementMs }) },
    acquireConnectionTimeout: ACQUIRE_DEADLINE_MS,
    // Otherwise an error's message quotes the statement's values, notes included.
    compileSqlOnError: false,
    // Knex prints every failure that it also throws.
    log: { warn: () => undefined },
  });
}
