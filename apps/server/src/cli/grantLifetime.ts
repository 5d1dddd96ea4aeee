import { countOf } from '@rotorbook/domain';

import { readDatabaseUrl } from '../config/config';
import { openDatabase } from '../db/database';
import { migrate } from '../db/migrate';
import { grantLifetime } from '../modules/billing/entitlement.queries';
import { readAddresses } from './readAddresses';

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
