import { randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';

import type { SignInLink } from '@rotorbook/domain';

import type { ServerContext } from '../../context';
import { Refusal } from '../../refusal';
import { claimCode, countCodeAttempt, deleteCode, deleteExpiredCodes } from './code.queries';
import { claimLink, deleteExpiredLinks, deleteLinks } from './link.queries';
import { ADDRESS_TRIES, NETWORK_TRIES, SPARE_MAIL, USUAL_MAILS } from './signIn.limits';

// There are only a million codes, so a fast hash would hide none from someone who reads the table.
const slowHash = promisify<string, Buffer, number, Buffer>(scrypt);
const hashCode = (code: string, salt: Buffer) => slowHash(code, salt, 32);

export async function newCode() {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const salt = randomBytes(16);
  return { code, salt, hash: await hashCode(code, salt) };
}

/** Uses the code up, or refuses. */
export async function redeemCode(
  context: ServerContext,
  { email, code }: { email: string; code: string },
  network: string,
): Promise<void> {
  const { db, limiter, now } = context;
  const held = await countCodeAttempt(db, email, now());
  if (!held) {
    const message = 'That code no longer works. Use the link in the e-mail, or ask for a new code.';
    throw new Refusal(400, 'code_expired', message);
  }
  await limiter.take(ADDRESS_TRIES, email);
  await limiter.take(NETWORK_TRIES, network).catch(async (refusal: unknown) => {
    await limiter.giveBack(ADDRESS_TRIES, email);
    throw refusal;
  });
  if (!(await claimCode(db, email, await hashCode(code, held.salt)))) {
    throw new Refusal(400, 'wrong_code', 'That code is not right. Check it and try again.');
  }
  await forgetSignInMails(context, email);
}

/** A key is too long to guess, so tries have no limit that a stranger could use up. */
export async function redeemLink(context: ServerContext, { email, key }: SignInLink) {
  if (!(await claimLink(context.db, email, key, context.now()))) {
    const message = 'That link has been used or is too old. Ask for a new code.';
    throw new Refusal(400, 'link_expired', message);
  }
  await forgetSignInMails(context, email);
}

/** Ends every code and link of this address, and gives it its whole allowance again. */
export async function forgetSignInMails({ db, limiter }: ServerContext, email: string) {
  await deleteCode(db, email);
  await deleteLinks(db, email);
  for (const limit of [...USUAL_MAILS, SPARE_MAIL, ADDRESS_TRIES]) {
    await limiter.forget(limit, email);
  }
}

export async function removeExpiredCodes({ db, now }: ServerContext): Promise<void> {
  await deleteExpiredCodes(db, now());
  await deleteExpiredLinks(db, now());
}
