import { aFlight, aLogbook, anAircraft, aRequirement, aTag } from '@rotorbook/dev/sample/builders';
import { describe, expect, test } from 'vitest';

import {
  assessLogbook,
  currencyByAircraft,
  describeRenewal,
  formatStatusCounts,
  formatWorstCount,
  leadingMinimum,
  planReminders,
  recentFlying,
  shiftDays,
  worstStatus,
} from '../..';

const today = '2027-01-07';
const [hawk, medevac, lima] = ['UH-60M', 'HH-60M', 'UH-60L'].map((designation) =>
  anAircraft({ designation }),
);
const hoist = aTag();
const flown = (days, fields) =>
  aFlight({ date: shiftDays(today, -days), aircraftId: hawk.id, ...fields });
const goggles = { tenths: { night: 15, nvg: 15 } };
const nvgHour = { name: 'NVG currency', category: 'nvg', minTenths: 10 };
const hoistRequirement = aRequirement({
  name: 'Hoist',
  category: 'tag',
  tagId: hoist.id,
  windowDays: 90,
});
const minimum = (fields) => aRequirement({ kind: 'semiannual_min', createdOn: today, ...fields });

const logbook = aLogbook({
  profile: { birthMonth: 3 },
  aircraft: [hawk, medevac, lima],
  tags: [hoist],
  flights: [
    flown(1, { tagIds: [hoist.id] }),
    flown(40, goggles),
    flown(66, { aircraftId: lima.id }),
  ],
  requirements: [
    hoistRequirement,
    aRequirement({ ...nvgHour, aircraftIds: [hawk.id] }),
    aRequirement({ aircraftIds: [hawk.id] }),
    aRequirement({ aircraftIds: [lima.id] }),
    aRequirement({ kind: 'readiness_item', dueDate: '2027-03-31' }),
  ],
});
const assess = (changes) => assessLogbook({ ...logbook, ...changes }, today);

test('a logbook has the status of its worst item, which comes first', () => {
  const readiness = assess();
  expect(readiness.items.map(({ title, badge }) => `${title}: ${badge}`)).toEqual([
    'UH-60L currency: 6 days over',
    'UH-60M NVG currency: 20 days left',
    'UH-60M currency: 59 days left',
    'Flight physical: 83 days left',
    'Hoist: 89 days left',
  ]);
  expect(readiness.status).toBe('red');
  expect(formatStatusCounts(readiness)).toBe('1 expired · 1 due soon · 3 good');
  expect(formatWorstCount(readiness)).toBe('1 expired');
});

test('the order from worst is red, amber, grey, green', () => {
  const order = ['green', 'grey', 'amber', 'red'];
  const items = order.map((status) => ({ status }));
  expect(order.map((_, index) => worstStatus(items.slice(0, index + 1)))).toEqual(order);
});

describe('nothing is green', () => {
  test('with no requirements', () => {
    const readiness = assess({ requirements: [] });
    expect([readiness.status, formatStatusCounts(readiness)]).toEqual(['grey', 'Not set up']);
  });

  test('while records are still arriving', () => {
    const readiness = assess({ complete: false });
    expect([readiness.status, formatStatusCounts(readiness)]).toEqual(['grey', 'Loading']);
    expect(readiness.items).toMatchObject(Array(5).fill({ status: 'grey', badge: 'Loading' }));
    expect(describeRenewal([flown(0)], { ...logbook, complete: false }, today)).toBeNull();
  });

  test('for a requirement whose tag is gone, though flights still carry it', () => {
    const requirements = [
      hoistRequirement,
      minimum({ category: 'tag', tagId: hoist.id, minTenths: 1 }),
    ];
    expect(assess({ tags: [], requirements }).items).toMatchObject(
      Array(2).fill({ status: 'red', badge: 'Tag deleted' }),
    );
  });
});

describe('currency by aircraft', () => {
  function groups(changes) {
    return currencyByAircraft(assess(changes), { ...logbook, ...changes }).map(
      ({ title, items, lastFlownOn }) => [title, items.map(({ status }) => status), lastFlownOn],
    );
  }

  test('is most urgent first', () => {
    expect(groups()).toEqual([
      ['UH-60L', ['red'], '2026-11-02'],
      ['UH-60M', ['amber', 'green'], '2027-01-06'],
      ['Any aircraft', ['green'], '2027-01-06'],
    ]);
  });

  test('shows a shared requirement under each aircraft, and alike aircraft together', () => {
    const shared = aRequirement({ ...nvgHour, aircraftIds: [hawk.id, medevac.id] });
    expect(groups({ requirements: [shared] })).toEqual([
      ['UH-60M / HH-60M', ['amber'], '2027-01-06'],
    ]);
    expect(groups({ requirements: [shared, aRequirement({ aircraftIds: [hawk.id] })] })).toEqual([
      ['UH-60M', ['amber', 'green'], '2027-01-06'],
      ['HH-60M', ['amber'], null],
    ]);
  });

  test('does not take a simulator period for the last flight', () => {
    const flights = [flown(1, { tenths: { sim: 20 } }), flown(7)];
    expect(groups({ flights, requirements: [aRequirement()] })[0][2]).toBe('2026-12-31');
  });
});

test('overall hours lead the minimums, and without a birth month none does', () => {
  const requirements = [
    minimum({ category: 'sim', minTenths: 500 }),
    minimum({ category: 'aircraft' }),
  ];
  expect(leadingMinimum(assess({ requirements })).requirement).toBe(requirements[1]);
  expect(leadingMinimum(assess({ requirements, profile: { birthMonth: null } }))).toBeUndefined();
});

test('the last 30 days include today', () => {
  const flights = [-1, 0, 29, 30].map((days) => flown(days));
  expect(recentFlying(flights, today)).toMatchObject({ flights: 2, tenths: 30 });
});

test.each([
  ['a goggle flight', flown(0, goggles), 'Renews UH-60M and NVG currency to 8 Mar'],
  ['a short one', flown(0, { tenths: { night: 9, nvg: 9 } }), 'Renews UH-60M currency to 8 Mar'],
  ['a hoist', flown(0, { tagIds: [hoist.id] }), 'Renews UH-60M currency to 8 Mar; Hoist to 7 Apr'],
  ['a lapsed aircraft', flown(10, { aircraftId: lima.id }), 'Renews UH-60L currency to 26 Feb'],
  ['the saved flight that set the date', logbook.flights[1], 'Renews NVG currency to 27 Jan'],
  ['a flight older than the last', flown(2), null],
  ['one that has lapsed already', flown(61, { aircraftId: lima.id }), null],
  ['one in the future', flown(-1), null],
])('the renewal for %s', (_, draft, sentence) => {
  expect(describeRenewal([draft], logbook, today)).toBe(sentence);
});

describe('reminders', () => {
  const plan = (requirements) => planReminders(assess({ requirements }), logbook);

  test('come as an item turns amber and on its last day, and none lie in the past', () => {
    expect(
      plan(logbook.requirements.slice(1)).map(({ day, title, body }) => [day, title, body]),
    ).toEqual([
      ['2027-01-27', 'UH-60M NVG currency: last day', 'Fly 1.0 h NVG by 27 Jan'],
      ['2027-02-05', 'UH-60M currency: 30 days left', 'Fly once by 7 Mar'],
      ['2027-03-01', 'Flight physical: 30 days left', 'Due 31 Mar'],
      ['2027-03-07', 'UH-60M currency: last day', 'Fly once by 7 Mar'],
      ['2027-03-31', 'Flight physical: last day', 'Due 31 Mar'],
    ]);
  });

  test('stop for a met minimum, and come once with no warning days', () => {
    expect(plan([minimum({ minTenths: 45 })])).toEqual([]);
    expect(plan([minimum({ warnDays: 0 })])).toMatchObject([
      { day: '2027-03-31', body: 'Fly 7.5 h by 31 Mar' },
    ]);
  });

  test('are the nearest 60', () => {
    const dueIn = (days) =>
      aRequirement({ kind: 'readiness_item', warnDays: 0, dueDate: shiftDays(today, days) });
    const reminders = plan(Array.from({ length: 70 }, (_, index) => dueIn(69 - index)));
    expect([reminders.length, reminders[0].day, reminders[59].day]).toEqual([
      60,
      today,
      shiftDays(today, 59),
    ]);
  });
});
