import { describe, expect, test } from 'vitest';

import { accessStanding, hasAccess } from './access.service';

const DAY = 86_400_000;
const PERIOD_END = Date.parse('2026-03-01T12:00:00Z');

const plan = (fields) => ({
  kind: 'annual',
  status: 'active',
  currentPeriodEnd: new Date(PERIOD_END).toISOString(),
  willRenew: true,
  ...fields,
});

describe('the access rule', () => {
  test.each([
    ['no entitlement', null, 0, false],
    ['active', plan(), -DAY, true],
    ['active and not renewing', plan({ willRenew: false }), -DAY, true],
    ['past due on day 7', plan({ status: 'past_due' }), 7 * DAY, true],
    ['past due just into day 8', plan({ status: 'past_due' }), 7 * DAY + 1, false],
    ['past due with no period', plan({ status: 'past_due', currentPeriodEnd: null }), 0, false],
    ['canceled', plan({ status: 'canceled' }), -DAY, false],
    ['expired', plan({ status: 'expired' }), DAY, false],
    [
      'lifetime, whatever its status',
      plan({ kind: 'lifetime', status: 'canceled' }),
      900 * DAY,
      true,
    ],
  ])('%s', (_name, entitlement, sincePeriodEnd, allowed) => {
    expect(hasAccess(entitlement, new Date(PERIOD_END + sincePeriodEnd))).toBe(allowed);
  });
});

describe('a device that cannot reach the server', () => {
  // Its clock is a year slow, which must not matter.
  const heardAt = PERIOD_END - 365 * DAY;
  const known = (entitlement, more) => ({
    entitlement,
    serverTime: PERIOD_END,
    heardAt,
    latestSeen: heardAt,
    ...more,
  });

  test('honours the last entitlement through day 7 and asks to connect on day 8', () => {
    expect(accessStanding(known(plan()), heardAt + 7 * DAY)).toBe('open');
    expect(accessStanding(known(plan()), heardAt + 7 * DAY + 1)).toBe('unconfirmed');
  });

  test('does not add the offline days to the past-due days', () => {
    const fiveDaysPastDue = known(plan({ status: 'past_due' }), {
      serverTime: PERIOD_END + 5 * DAY,
    });
    expect(accessStanding(fiveDaysPastDue, heardAt + 2 * DAY)).toBe('open');
    expect(accessStanding(fiveDaysPastDue, heardAt + 2 * DAY + 1)).toBe('lapsed');
  });

  test('gains nothing from a clock that is set back', () => {
    expect(accessStanding(known(plan(), { latestSeen: heardAt + 8 * DAY }), heardAt + DAY)).toBe(
      'unconfirmed',
    );
    expect(accessStanding(known(plan()), heardAt - 30 * DAY)).toBe('unconfirmed');
  });

  test('puts up with a clock that is corrected by a minute', () => {
    expect(accessStanding(known(plan()), heardAt - 60_000)).toBe('open');
  });

  test('keeps someone who had no access at the paywall', () => {
    expect(accessStanding(known(null), heardAt + 30 * DAY)).toBe('lapsed');
  });
});
