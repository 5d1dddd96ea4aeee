import { existsSync, readFileSync } from 'node:fs';

import { countOf, emailSchema } from '@rotorbook/domain';

import { readDatabaseUrl } from '../config/config';
import { openDatabase } from '../db/database';
import { migrate } from '../db/migrate';
import { grantLifetime } from '../modules/billing/entitlement.queries';

const SEPARATORS = /[\s,;<>"]+/;

function wordsOf(argument: string): string[] {
  if (!existsSync(argument)) return argument.split(SEPARATORS).filter(Boolean);
  // A file may hold headings and other columns: only what has an @ is meant as an address.
  const words = readFileSync(argument, 'utf8').split(SEPARATORS);
  return words.filter((word) => word.includes('@'));
}

/** Reads arguments that are each an address or a file of addresses. */
function readAddresses(args: readonly string[]): { emails: string[]; unreadable: string[] } {
  const readings = args.flatMap(wordsOf).map((word) => ({ word, ...emailSchema.safeParse(word) }));
  return {
    emails: [...new Set(readings.flatMap(({ data }) => data ?? []))],
    unreadable: readings.filter(({ success }) => !success).map(({ word }) => word),
  };
}

async function run(args: string[]): Promise<string> {
  const { emails, unreadable } = readAddresses(args);
  if (unreadable.length > 0) {
    throw new Error(`Nothing was granted. Neither an address nor a file: ${unreadable.join(', ')}`);
  }
  if (emails.length === 0) {
    throw new Error('No address was found. Usage: npm run grant-lifetime -- EMAIL_OR_FILE...');
  }

  const db = openDatabase(readDatabaseUrl());
  try {
    await migrate(db);
    const granted = await grantLifetime(db, emails);
    const already = emails.length - granted;
    return `Granted lifetime access to ${countOf(granted, 'address', 'addresses')}; ${already} had it already.`;
  } finally {
    await db.destroy();
  }
}

run(process.argv.slice(2)).then(console.log, (error: Error) => {
  console.error(error.message || error);
  process.exitCode = 1;
});
