import type { Knex } from 'knex';

import { signedOut } from '../account/session.service';
import { readCursor, START, type Cursor } from './cursor';
import { findHead, type Head } from './head.queries';

type CheckedCursor = { head: Head; cursor: Cursor; reset: boolean };

/** Sets a device's cursor beside the logbook. One that this database never issued starts over. */
export async function checkCursor(
  db: Knex,
  userId: string,
  since?: string | null,
): Promise<CheckedCursor> {
  const given = readCursor(since);
  const head = await findHead(db, userId, (given ?? START).seen);
  if (!head) throw signedOut();
  return given && head.knowsSeen
    ? { head, cursor: given, reset: false }
    : { head, cursor: START, reset: true };
}
