import type { RateLimit } from '../../db/rateLimiter';

// docs/accounts.md works out the odds of a guess from these figures.
export const CODE_MINUTES = 10;
export const CODE_TRIES = 5;
export const LINK_MINUTES = 60;

const MINUTE = 60;
const DAY = 24 * 60 * MINUTE;

const USE_LINK = 'The link in the latest e-mail still signs you in.';
const message = `Too many codes were sent to this address. ${USE_LINK}`;

export const USUAL_MAILS: RateLimit[] = [
  { name: 'codes', points: 5, seconds: 15 * MINUTE, message },
  { name: 'daily-codes', points: 20, seconds: DAY, message },
];

/** Comes round in half a link's life, so an address that is refused always holds a live link. */
export const SPARE_MAIL: RateLimit = {
  name: 'spare-code',
  points: 1,
  seconds: (LINK_MINUTES / 2) * MINUTE,
  message,
};

export const ADDRESS_TRIES: RateLimit = {
  name: 'daily-tries',
  points: 25,
  seconds: DAY,
  message: `Too many wrong codes were tried for this address. ${USE_LINK}`,
};

const CROWDED_NETWORK =
  'Too many sign-ins came from this network, so only an address with an account or an invitation is mailed. If you are new, use another connection, such as mobile data.';

// A whole base can sit behind one IP address, and a battalion may sign in at one briefing.
export const NETWORK_MAILS: RateLimit = {
  name: 'network-codes',
  points: 600,
  seconds: 15 * MINUTE,
  message: CROWDED_NETWORK,
};

/** Comes round soon enough to wait for, so a burst that is over holds nobody up. */
export const SPARE_NETWORK_MAIL: RateLimit = {
  name: 'spare-network-code',
  points: 1,
  seconds: 2,
  message: CROWDED_NETWORK,
};

export const NETWORK_TRIES: RateLimit = {
  name: 'network-tries',
  points: 1200,
  seconds: 15 * MINUTE,
  message: `Too many codes were tried from this network. ${USE_LINK}`,
};
