import { randomBytes } from 'node:crypto';

import { readDatabaseUrl } from '@rotorbook/server/config/config';
import { openDatabase } from '@rotorbook/server/db/database';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://localhost:5432/rotorbook_dev';

const NO_SUCH_DATABASE = '3D000';

const nameIn = (databaseUrl: string) => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

function withName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export async function runOnce(
  databaseUrl: string,
  sql: string,
  names: string[] = [],
): Promise<void> {
  const db = openDatabase(readDatabaseUrl({ ...process.env, DATABASE_URL: databaseUrl }));
  try {
    await db.raw(sql, names);
  } finally {
    await db.destroy();
  }
}

/** Runs a statement about databases, from the one that every PostgreSQL server has. */
function administer(sql: string, databaseUrl: string, ...others: string[]): Promise<void> {
  return runOnce(withName(databaseUrl, 'postgres'), sql, [databaseUrl, ...others].map(nameIn));
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runOnce(databaseUrl, 'select 1');
  } catch (error) {
    if ((error as { code?: string }).code !== NO_SUCH_DATABASE) throw error;
    await administer('create database ??', databaseUrl);
  }
}

/** A new database on development's PostgreSQL server: empty, or a copy of one that is not in use. */
export async function createScratchDatabase(copyOf?: string) {
  const url = withName(DEV_DATABASE_URL, `rotorbook_scratch_${randomBytes(6).toString('hex')}`);
  if (copyOf) await administer('create database ?? template ??', url, copyOf);
  else await administer('create database ??', url);
  return { url, drop: () => administer('drop database if exists ?? with (force)', url) };
}
