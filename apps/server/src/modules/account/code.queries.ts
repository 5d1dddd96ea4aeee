import type { Knex } from 'knex';

/** An address has one code at a time: a new one replaces the last. */
export async function saveCode(
  db: Knex,
  email: string,
  code: { salt: Buffer; hash: Buffer; tries: number; expiresAt: Date },
): Promise<void> {
  await db('sign_in_codes')
    .insert({
      email,
      salt: code.salt,
      code_hash: code.hash,
      tries_left: code.tries,
      expires_at: code.expiresAt,
    })
    .onConflict('email')
    .merge();
}

/** Counts the try in the statement that reads the code, so that parallel guesses share the limit. */
export async function countCodeAttempt(
  db: Knex,
  email: string,
  now: Date,
): Promise<{ salt: Buffer } | undefined> {
  const [code] = await db('sign_in_codes')
    .where({ email })
    .where('tries_left', '>', 0)
    .where('expires_at', '>', now)
    .decrement('tries_left')
    .returning<{ salt: Buffer }[]>('salt');
  return code;
}

/** True for exactly one caller who has the right hash. */
export async function claimCode(db: Knex, email: string, hash: Buffer): Promise<boolean> {
  return (await db('sign_in_codes').where({ email, code_hash: hash }).delete()) > 0;
}

export async function deleteCode(db: Knex, email: string): Promise<void> {
  await db('sign_in_codes').where({ email }).delete();
}

export async function deleteExpiredCodes(db: Knex, now: Date): Promise<void> {
  await db('sign_in_codes').where('expires_at', '<=', now).delete();
}
