import type { Day, Entitlement, Logbook } from '@rotorbook/domain';

import { generateCareer } from './career';
import { withTaskList } from './taskList';

export type TestLogin = {
  email: string;
  about: string;
  /** What differs from a paid-up annual plan, or null where the server knows of none. */
  subscription: Partial<Entitlement> | null;
  lifetime?: boolean;
  /** Just after sign-in the store gains an annual plan, of which the server hears nothing. */
  restorable?: boolean;
  manages?: 'units' | 'battalion';
  logbook?: (today: Day) => Logbook;
};

export const TEST_LOGINS: TestLogin[] = [
  {
    email: 'aviator@rotorbook.test',
    about: 'a 3,000-hour career with a task list, and green, amber and red items',
    subscription: {},
    logbook: (today) => withTaskList(generateCareer({ seed: 1, flights: 1550, today }), today),
  },
  { email: 'empty@rotorbook.test', about: 'subscribed, with no flights', subscription: {} },
  { email: 'new@rotorbook.test', about: 'no subscription', subscription: null },
  {
    email: 'restore@rotorbook.test',
    about: 'an annual plan that Restore finds',
    subscription: null,
    restorable: true,
  },
  {
    email: 'lifetime@rotorbook.test',
    about: 'lifetime access beside a canceled subscription',
    subscription: { status: 'canceled', willRenew: false },
    lifetime: true,
  },
  {
    email: 'manager@rotorbook.test',
    about: 'manages two units in the console',
    subscription: {},
    manages: 'units',
  },
  {
    email: 'battalion@rotorbook.test',
    about: 'manages 120 aviators with requirement sets',
    subscription: {},
    manages: 'battalion',
  },
];
