import knex, { type Knex } from 'knex';
import pg from 'pg';

const CONNECT_DEADLINE_MS = 10_000;
const STALLED_TRANSACTION_MS = 60_000;

export function openDatabase(databaseUrl: string, maxConnections = 2): Knex {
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
    },
    pool: { min: 0, max: maxConnections },
    acquireConnectionTimeout: CONNECT_DEADLINE_MS,
    // Otherwise an error's message quotes the statement's values, notes included.
    compileSqlOnError: false,
    // Knex prints every failure that it also throws.
    log: { warn: () => undefined },
  });
}
