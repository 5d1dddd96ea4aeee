import { aFlight, aLogbook, anAircraft, aRequirement } from '@rotorbook/dev/sample/builders';
import { describe, expect, test } from 'vitest';

import {
  countRoster,
  describeItemPeriods,
  describeScope,
  describeShortfall,
  describeUnjudgedAviators,
  distinctNames,
  findByName,
  progressPoints,
  rosterAsCsv,
  scopeRoster,
  shareDetail,
  shareReadiness,
  shiftDays,
  shortfallsAsCsv,
  shortfallsOf,
  sortBySurname,
  sortRoster,
} from '..';

// Born in March: the period runs from 1 October to 31 March.
const TODAY = '2026-01-15';
const mike = anAircraft();
const lima = anAircraft({ designation: 'UH-60L' });

const flown = (daysAgo, tenths = { day: 15 }) =>
  aFlight({ date: shiftDays(TODAY, -daysAgo), aircraftId: mike.id, tenths });
const due = (name, days) =>
  aRequirement({ kind: 'readiness_item', name, dueDate: shiftDays(TODAY, days) });
const minimum = (name, minTenths) =>
  aRequirement({ kind: 'semiannual_min', name, minTenths, createdOn: TODAY });
const logbookOf = (parts) => aLogbook({ profile: { birthMonth: 3 }, aircraft: [mike], ...parts });

function aviator(name, parts = {}, daysSinceSync = 0) {
  return { userId: name, name, daysSinceSync, ...shareReadiness(logbookOf(parts), TODAY) };
}

describe('the roster', () => {
  const good = { requirements: [due('Physical', 200)] };
  const unit = [
    aviator('Fresh', good, 14),
    aviator('Silent', good, 15),
    aviator('Blank'),
    aviator('Soon', { requirements: [due('Physical', 3)] }),
    aviator('Lapsed', { requirements: [due('Physical', -1)] }, 40),
  ];

  test('counts as good neither an empty logbook nor one that has long been silent', () => {
    expect(countRoster(unit)).toEqual({ green: 1, unconfirmed: 1, grey: 1, amber: 1, red: 1 });
    expect(describeUnjudgedAviators(unit)).toContain('3 aviators');
  });

  test('sorts whoever most needs a look first', () => {
    const order = (by) => sortRoster(unit, by).map(({ name }) => name);
    expect(order('status')).toEqual(['Lapsed', 'Soon', 'Blank', 'Silent', 'Fresh']);
    expect(order('sync')).toEqual(['Lapsed', 'Silent', 'Fresh', 'Blank', 'Soon']);
  });

  test('sorts and finds names however they are written', () => {
    const people = ['CW2 Zed Álvarez Jr.', 'CPT Baptiste, Léa', '1LT Al Novak'].map((name) => ({
      name,
    }));
    expect(sortBySurname([...people].reverse())).toEqual(people);
    expect(findByName(people, 'lea BAPT')).toEqual([people[1]]);
  });

  test('judges one requirement under any name, and is not green for someone without it', () => {
    const goggles = (name, aircraft) =>
      aRequirement({ name, category: 'nvg', aircraftIds: [aircraft.id] });
    const flights = [flown(2, { night: 12, nvg: 12 })];
    const aviators = [
      aviator('Current', {
        flights,
        requirements: [goggles('Goggles', mike), due('Physical', -1)],
      }),
      aviator('Half', {
        flights,
        aircraft: [mike, lima],
        requirements: [goggles('NVG', mike), goggles('NVG', lima)],
      }),
      aviator('Untracked', good),
    ];
    const statuses = (scope) => scopeRoster(aviators, scope).map(({ status }) => status);

    expect(statuses({ topic: 'NVG currency' })).toEqual(['green', 'red', 'grey']);
    expect(statuses({ topic: 'NVG currency', aircraft: 'uh60m' })).toEqual([
      'green',
      'green',
      'grey',
    ]);
    expect(statuses({ aircraft: 'UH-60L' })).toEqual(['red']);
  });

  test('does not call someone current in an aircraft by flights in another', () => {
    const chinook = anAircraft({ designation: 'CH-47F' });
    const flights = [flown(2), aFlight({ date: '2021-05-01', aircraftId: chinook.id })];
    const aviators = [
      aviator('Reyes', { aircraft: [mike, chinook], flights, requirements: [aRequirement()] }),
    ];
    const words = (aircraft) => {
      const scope = { aircraft, topic: 'Aircraft currency' };
      return describeScope(scopeRoster(aviators, scope), scope);
    };
    expect(words('CH-47F')).toBe('CH-47F Aircraft currency · Not tracked');
    expect(words('UH-60M')).toBe('UH-60M Aircraft currency · 1 of 1 current');
    expect(scopeRoster(aviators, { aircraft: 'CH-47F' })[0].status).toBe('grey');
  });

  test('lets no one spelling rename an aircraft, and finds people by address', () => {
    expect(
      distinctNames(['UH 60M', 'OH 58D', 'oh58d', 'OH-58D', 'MI 17', 'Mi-17', 'Mi-17']),
    ).toEqual(['Mi-17', 'OH-58D', 'UH-60M']);
    expect(
      findByName([{ name: 'CW2 Dana Okafor', email: 'hawk6@unit.test' }], 'hawk6@'),
    ).toHaveLength(1);
  });

  test('exports a name that looks like a formula as text', () => {
    const csv = rosterAsCsv([aviator('=SUM(A1)', good, 20)]);
    expect(csv).toContain(`"'=SUM(A1)",UH-60M,Unconfirmed,2026-01-15,Physical · 200 days left`);
  });
});

describe('shortfalls', () => {
  const unit = [
    aviator('Reyes', {
      flights: [flown(5, { day: 100 })],
      requirements: [
        due('In 61 days', 61),
        due('In 30 days', 30),
        due('Overdue', -4),
        aRequirement({ name: 'Never flown', category: 'nvg' }),
        minimum('Behind', 480),
        minimum('On pace', 120),
        minimum('Met', 100),
      ],
    }),
  ];
  const titles = (daysAhead) => shortfallsOf(unit, daysAhead).map(({ item }) => item.title);

  test('come nearest first, with minimums that are behind pace however far off their end is', () => {
    expect(titles(30)).toEqual(['Never flown', 'Overdue', 'In 30 days', 'Behind']);
    expect(titles(60)).toEqual(titles(30));
    expect(titles(90)).toEqual(['Never flown', 'Overdue', 'In 30 days', 'In 61 days', 'Behind']);
  });

  test('include whatever is due soon, however far off', () => {
    const requirements = [{ ...due('Physical', 45), warnDays: 90 }];
    expect(shortfallsOf([aviator('Reyes', { requirements })], 30)).toMatchObject([
      { status: 'amber' },
    ]);
  });

  test('of one aircraft leave out the rules of another', () => {
    const requirements = [mike, lima].map(({ id }) => aRequirement({ aircraftIds: [id] }));
    const scoped = scopeRoster([aviator('Reyes', { aircraft: [mike, lima], requirements })], {
      aircraft: 'UH-60L',
    });
    expect(shortfallsOf(scoped, 30).map(({ item }) => item.title)).toEqual(['UH-60L currency']);
  });

  test('keep a missed period apart from the open one, and give a waived one no "of 0.0"', () => {
    const flights = [flown(5, { day: 14 }), flown(150, { day: 90 })];
    const hours = aRequirement({ kind: 'semiannual_min' });
    const shortfalls = shortfallsOf([aviator('Reyes', { flights, requirements: [hours] })], 30);
    expect(describeShortfall(shortfalls[0].item)).toBe(
      'Total hours · 3.0 h short on 30 Sep 2025; this period 1.4 of 12.0',
    );
    expect(shortfallsAsCsv(shortfalls)).toContain('Missed,2026-01-15,2025-09-30,3.0,');

    const adjustments = [{ periodStart: '2025-10-01', minTenths: 0, reason: 'Waived' }];
    const { items } = aviator('Reyes', { flights, requirements: [{ ...hours, adjustments }] });
    expect(describeItemPeriods(items.at(-1))).toBe('1.4 h · none required');
  });

  test('say how many hours are still needed', () => {
    expect(shortfallsAsCsv(shortfallsOf(unit, 30))).toContain(
      'Reyes,Behind,Behind pace,2026-01-15,2026-03-31,38.0,',
    );
  });
});

test('a progress chart runs month by month to the hours logged, and no further', () => {
  const flights = [
    flown(120),
    flown(100, { day: 20 }),
    flown(20, { day: 30 }),
    flown(0, { sim: 5 }),
  ];
  const [, item] = shareDetail(
    logbookOf({ flights, requirements: [minimum('Total', 182)] }),
    TODAY,
  ).items;
  const points = progressPoints(item.period, item.monthlyTenths, TODAY);

  expect(
    points.map(({ label, loggedTenths, paceTenths }) => [label, loggedTenths, paceTenths]),
  ).toEqual([
    ['1 Oct', 0, 0],
    ['31 Oct', 20, 31],
    ['30 Nov', 20, 61],
    ['31 Dec', 50, 92],
    ['15 Jan', 55, 106],
    ['31 Jan', null, 123],
    ['28 Feb', null, 151],
    ['31 Mar', null, 182],
  ]);
});
