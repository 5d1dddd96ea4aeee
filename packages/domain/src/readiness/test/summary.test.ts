import { aFlight, aLogbook, anAircraft, aRequirement } from '@rotorbook/dev/sample/builders';
import { describe, expect, test } from 'vitest';

import {
  assessLogbook,
  civilLines,
  datedItemsOf,
  describePeriods,
  describeRenewal,
  describeRequirement,
  formatLastFlown,
  formatLogged,
  formatStatusCounts,
  planReminders,
  shiftDays,
  whatToFlyNext,
} from '../..';
import { NEWER_MARK } from '../../record/newer.service';

const today = '2027-01-07';
const aircraft = ['UH-60M', 'CH-47F', 'C172', '2B60M'].map((designation) =>
  anAircraft({ designation }),
);
const [hawk, chinook, cessna, simulator] = aircraft;
const flown = (days, { id }, tenths = { day: 15 }) =>
  aFlight({ date: shiftDays(today, -days), aircraftId: id, tenths });
const logbookOf = (requirements, flights) =>
  aLogbook({ profile: { birthMonth: 3 }, aircraft, requirements, flights });
const assess = (requirements, flights = [], day = today) =>
  assessLogbook(logbookOf(requirements, flights), day);
const inHawk = aRequirement({ aircraftIds: [hawk.id] });
const goggles = aRequirement({
  name: 'NVG currency',
  aircraftIds: [hawk.id],
  category: 'nvg',
  minTenths: 10,
});
const item = (fields) => aRequirement({ kind: 'readiness_item', repeatMonths: 12, ...fields });

describe('an aircraft with no currency', () => {
  test.each([
    [155, chinook, 'grey', '1 not set up · 1 good'],
    [366, chinook, 'green', '1 good'],
    [10, cessna, 'green', '1 good'],
  ])('flown %i days ago', (days, other, status, summary) => {
    const readiness = assess(
      [inHawk],
      [flown(1, hawk), flown(days, other), flown(2, simulator, { sim: 20 })],
    );
    expect([readiness.status, formatStatusCounts(readiness)]).toEqual([status, summary]);
  });

  test('is not made current by flying another under an any-aircraft currency', () => {
    const readiness = assess([aRequirement()], [flown(1, hawk), flown(155, chinook)]);
    expect(readiness.aircraft.map((each) => [each.aircraft.designation, each.status])).toEqual([
      ['UH-60M', 'green'],
      ['CH-47F', 'grey'],
    ]);
  });

  test.each([
    ['an any-aircraft starting point', { startingPoint: { asOf: today } }],
    ['simulator currency', { aircraftIds: [hawk.id], category: 'sim' }],
  ])('is not made current by %s', (_, fields) => {
    const flights = [flown(155, hawk), flown(2, simulator, { sim: 20 })];
    const readiness = assess([aRequirement(fields)], flights);
    expect(readiness).toMatchObject({ status: 'grey', aircraft: [{ status: 'grey' }] });
  });
});

test('each aircraft says through which day it is current, by day and under goggles', () => {
  const flights = [flown(1, hawk), flown(54, hawk, { night: 15, nvg: 15 })];
  const [{ status, modes }] = assess([inHawk, goggles], flights).aircraft;
  expect([status, modes.map(({ name, item: { expiresOn } }) => [name, expiresOn])]).toEqual([
    'amber',
    [
      ['Day', '2027-03-07'],
      ['NVG', '2027-01-13'],
    ],
  ]);
});

test('never qualified is not expired, and behind pace is not good', () => {
  const minimum = aRequirement({ kind: 'semiannual_min', createdOn: today });
  expect(formatStatusCounts(assess([inHawk, goggles, minimum], [flown(1, hawk)]))).toBe(
    '1 not current · 1 behind pace · 1 good',
  );
});

test('civil recency stands apart from Army status', () => {
  const review = item({ name: 'Flight review', countsCivil: true });
  const logbook = logbookOf([inHawk, review], [flown(1, hawk), flown(2, cessna)]);
  const readiness = assessLogbook(logbook, today);
  expect(formatStatusCounts(readiness)).toBe('1 good');
  expect(civilLines(readiness, logbook)).toMatchObject([
    { title: 'Flight review', status: 'red' },
    { title: 'C172', status: 'grey' },
  ]);
});

test('a missed period is given apart from the new one, and a waived one asks for nothing', () => {
  const minimum = aRequirement({ kind: 'semiannual_min' });
  const [missed] = assess(
    [minimum],
    [flown(120, hawk, { day: 90 }), flown(1, hawk, { day: 14 })],
  ).items;
  expect(describePeriods(missed)).toBe('3.0 h short on 30 Sep 2026; this period 1.4 of 12.0');
  expect(formatLogged({ loggedTenths: 15, minTenths: 0 })).toBe('1.5 h · none required');
});

test('a sortie renews what none of its parts would', () => {
  const parts = [9, 8].map((nvg) => flown(0, hawk, { night: nvg, nvg }));
  const logbook = logbookOf([goggles], []);
  expect(describeRenewal(parts, logbook, today)).toBe('Renews NVG currency to 8 Mar');
  expect(describeRenewal(parts.slice(1), logbook, today)).toBeNull();
});

test('another day is never told of "yesterday"', () => {
  expect(formatLastFlown('2027-01-06', today)).toBe('Last flown yesterday');
  expect(formatLastFlown('2027-01-06')).toBe('Last flown 6 Jan 2027');
});

test('a due date that is a year later than its last done earned is questioned', () => {
  const items = ['2027-03-31', '2028-03-31'].map((dueDate) =>
    item({ dueDate, lastDoneOn: '2026-03-20' }),
  );
  expect(assess(items).items.map(({ advice }) => advice)).toEqual([
    'Due 31 Mar',
    'Due 31 Mar 2028? Check this date',
  ]);
});

test('birth-month items are one group only while their window is open', () => {
  const items = [
    item({ dueDate: '2027-03-31' }),
    item({ dueDate: '2028-03-31', lastDoneOn: '2027-01-05' }),
    item({ dueDate: '2027-08-31' }),
    item({ repeatMonths: null, lastDoneOn: '2026-03-01', completed: true }),
  ];
  expect(datedItemsOf(assess(items), 3)).toMatchObject({
    birthMonth: { window: { start: '2027-01-01' }, toDo: { length: 1 }, done: { length: 1 } },
    others: { length: 1 },
    completed: { length: 1 },
  });
  expect(datedItemsOf(assess(items, [], '2026-12-31'), 3).birthMonth).toBeNull();
});

test.each([
  { kind: 'checkride' },
  { category: 'dust' },
  { measure: 'autorotations' },
  { modes: ['CBRN'] },
])('a requirement from a newer version, with %j, is grey wherever it shows', (unknown) => {
  const requirement = { ...inHawk, ...unknown, [NEWER_MARK]: true };
  const logbook = logbookOf([requirement], [flown(1, hawk)]);
  const readiness = assessLogbook(logbook, today);
  expect(readiness).toMatchObject({ status: 'grey', items: [{ badge: 'Update the app' }] });
  expect(describeRequirement(requirement, logbook)).toContain('newer version');
  expect(planReminders(readiness, logbook)).toEqual([]);
  expect(whatToFlyNext(readiness, logbook).flying).toEqual([]);
  expect(describeRenewal([flown(0, hawk)], logbook, today)).toBeNull();
});
