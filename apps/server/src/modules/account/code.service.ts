import { randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';

import type { ServerContext } from '../../context';
import type { RateLimit } from '../../db/rateLimiter';
import { Refusal } from '../../refusal';
import { claimCode, deleteExpiredCodes, saveCode, countCodeAttempt } from './code.queries';

const CODE_MINUTES = 10;
const CODE_TRIES = 5;

const TOO_MANY_CODES = 'Too many codes were sent to this address.';
const ADDRESS_LIMITS: RateLimit[] = [
  { name: 'codes', points: 5, seconds: 15 * 60, message: TOO_MANY_CODES },
  { name: 'daily-codes', points: 20, seconds: 24 * 60 * 60, message: TOO_MANY_CODES },
];

// A whole base can sit behind one IP address, and a battalion may sign in at one briefing.
const BUSY_NETWORK = { seconds: 15 * 60, message: 'Too many sign-ins came from this network.' };
const NETWORK_CODES: RateLimit = { name: 'network-codes', points: 600, ...BUSY_NETWORK };
const NETWORK_TRIES: RateLimit = { name: 'network-tries', points: 1200, ...BUSY_NETWORK };

// There are only a million codes, so a fast hash would hide none from someone who reads the table.
const slowHash = promisify<string, Buffer, number, Buffer>(scrypt);
const hashCode = (code: string, salt: Buffer) => slowHash(code, salt, 32);

export async function mailCode(
  context: ServerContext,
  email: string,
  network: string,
): Promise<void> {
  const { db, limiter, mailer, now } = context;
  await limiter.take(NETWORK_CODES, network);
  for (const limit of ADDRESS_LIMITS) await limiter.take(limit, email);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const salt = randomBytes(16);
  const expiresAt = new Date(now().getTime() + CODE_MINUTES * 60_000);
  await saveCode(db, email, {
    salt,
    hash: await hashCode(code, salt),
    tries: CODE_TRIES,
    expiresAt,
  });
  await mailer.send({
    to: email,
    subject: `${code} is your Rotorbook code`,
    text: [
      `Your Rotorbook sign-in code is ${code}`,
      `It works once, for the next ${CODE_MINUTES} minutes. Do not share it with anyone.`,
      'If you did not ask for it, you can ignore this message.',
    ].join('\n\n'),
  });
}

/** Uses the code up, or refuses. */
export async function redeemCode(
  context: ServerContext,
  { email, code }: { email: string; code: string },
  network: string,
): Promise<void> {
  const { db, limiter, now } = context;
  await limiter.take(NETWORK_TRIES, network);
  const held = await countCodeAttempt(db, email, now());
  if (!held)
    throw new Refusal(400, 'code_expired', 'That code no longer works. Ask for a new one.');
  if (!(await claimCode(db, email, await hashCode(code, held.salt)))) {
    throw new Refusal(400, 'wrong_code', 'That code is not right. Check it and try again.');
  }
  await forgetCodesSent(context, email);
}

export async function forgetCodesSent({ limiter }: ServerContext, email: string): Promise<void> {
  for (const limit of ADDRESS_LIMITS) await limiter.forget(limit, email);
}

export function removeExpiredCodes({ db, now }: ServerContext): Promise<void> {
  return deleteExpiredCodes(db, now());
}
