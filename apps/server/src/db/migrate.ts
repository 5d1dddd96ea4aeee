import type { Knex } from 'knex';

import * as accounts from './migrations/001_accounts';
import * as logbook from './migrations/002_logbook';
import * as billing from './migrations/003_billing';
import * as imports from './migrations/004_imports';
import * as reports from './migrations/005_reports';
import * as units from './migrations/006_units';
import * as fieldSync from './migrations/007_field_sync';
import * as sorties from './migrations/008_sorties';
import * as taskLists from './migrations/009_task_lists';
import * as importRecords from './migrations/010_import_records';
import * as civilTotals from './migrations/011_civil_totals';
import * as signIn from './migrations/012_sign_in';
import * as jobs from './migrations/013_jobs';
import * as unitStandards from './migrations/014_unit_standards';

// A list rather than a folder, so that the migrations are part of the bundle.
const MIGRATIONS: [name: string, migration: Knex.Migration][] = [
  ['001_accounts', accounts],
  ['002_logbook', logbook],
  ['003_billing', billing],
  ['004_imports', imports],
  ['005_reports', reports],
  ['006_units', units],
  ['007_field_sync', fieldSync],
  ['008_sorties', sorties],
  ['009_task_lists', taskLists],
  ['010_import_records', importRecords],
  ['011_civil_totals', civilTotals],
  ['012_sign_in', signIn],
  ['013_jobs', jobs],
  ['014_unit_standards', unitStandards],
];

const migrationSource: Knex.MigrationSource<(typeof MIGRATIONS)[number]> = {
  getMigrations: async () => MIGRATIONS,
  getMigrationName: ([name]) => name,
  getMigration: async ([, migration]) => migration,
};

/** Knex's own lock fails a second process. This one makes it wait, and then find nothing to do. */
export async function migrate(db: Knex): Promise<void> {
  await db.transaction(async (trx) => {
    await trx.raw(`select pg_advisory_xact_lock(hashtext('rotorbook migrations'))`);
    await trx.migrate.latest({ migrationSource });
  });
}
