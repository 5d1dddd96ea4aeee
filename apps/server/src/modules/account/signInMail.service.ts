import { randomBytes } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';

import { signInLinkParameters } from '@rotorbook/domain';

import type { ServerContext } from '../../context';
import type { RateLimit, RateLimiter } from '../../db/rateLimiter';
import { isRefusedAddress } from '../../gateways/mail.gateway';
import { isKnownAddress } from './account.queries';
import { saveCode } from './code.queries';
import { newCode } from './code.service';
import { saveLink } from './link.queries';
import {
  CODE_MINUTES,
  CODE_TRIES,
  LINK_MINUTES,
  NETWORK_MAILS,
  SPARE_MAIL,
  SPARE_NETWORK_MAIL,
  USUAL_MAILS,
} from './signIn.limits';

async function send({ config, db, mailer, now }: ServerContext, email: string): Promise<void> {
  const { code, ...hashed } = await newCode();
  const key = randomBytes(32).toString('hex');
  await mailer.send({
    to: email,
    subject: `${code} is your Rotorbook code`,
    text: [
      `Your Rotorbook sign-in code is ${code}`,
      `It works once, for the next ${CODE_MINUTES} minutes. Or open this link within ${LINK_MINUTES} minutes, or paste it in place of the code:`,
      // A browser sends no fragment, so no proxy's log holds the key.
      `${config.publicUrl}/app/sign-in#${signInLinkParameters({ email, key })}`,
      'Do not share the code or the link with anyone. If you did not ask for them, you can ignore this message.',
    ].join('\n\n'),
  });
  // Saved last, so that a mail that was not sent replaces no code that was.
  const inMinutes = (minutes: number) => new Date(now().getTime() + minutes * 60_000);
  await saveCode(db, email, { ...hashed, tries: CODE_TRIES, expiresAt: inMinutes(CODE_MINUTES) });
  await saveLink(db, email, key, inMinutes(LINK_MINUTES));
}

/** Counts against every one of `limits`, or against none. */
async function takeAll(limiter: RateLimiter, limits: RateLimit[], key: string) {
  const taken: RateLimit[] = [];
  const giveBack = () => Promise.all(taken.map((limit) => limiter.giveBack(limit, key)));
  try {
    for (const limit of limits) {
      await limiter.take(limit, key);
      taken.push(limit);
    }
  } catch (refusal) {
    await giveBack();
    throw refusal;
  }
  return giveBack;
}

async function sendWithinAllowance(context: ServerContext, email: string): Promise<void> {
  const giveBack = await takeAll(context.limiter, USUAL_MAILS, email).catch(() =>
    takeAll(context.limiter, [SPARE_MAIL], email),
  );
  try {
    await send(context, email);
  } catch (error) {
    await giveBack();
    throw error;
  }
}

function takeNetworkMail(limiter: RateLimiter, network: string) {
  const takeSpare = () => takeAll(limiter, [SPARE_NETWORK_MAIL], network);
  return takeAll(limiter, [NETWORK_MAILS], network)
    .catch(takeSpare)
    .catch(() => pause(SPARE_NETWORK_MAIL.seconds * 1000).then(takeSpare));
}

/** Mails a code and a link. A request that sends nothing uses no allowance. */
export async function mailSignIn(
  context: ServerContext,
  { email, network }: { email: string; network: string },
  logFailure: (error: unknown) => void,
): Promise<void> {
  const { db, limiter } = context;
  const giveBack = await takeNetworkMail(limiter, network).catch((refusal: unknown) => {
    // Nobody on a network can shut its pilots out. This is not waited for, so that the time taken
    // does not tell who has an account.
    isKnownAddress(db, email)
      .then((isKnown) => (isKnown ? sendWithinAllowance(context, email) : undefined))
      .catch(logFailure);
    throw refusal;
  });
  try {
    await sendWithinAllowance(context, email);
  } catch (error) {
    // Made-up addresses do count, since they harm the sender's standing with mail servers.
    if (!isRefusedAddress(error)) await giveBack();
    throw error;
  }
}
