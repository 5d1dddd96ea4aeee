import { aFlight, aLogbook, anAircraft, aRequirement } from '@rotorbook/dev/sample/builders';
import { describe, expect, test } from 'vitest';

import {
  assessInLogbook,
  formatPace,
  formatProgress,
  formatWeekly,
  proposeProration,
  reviseRequirement,
  withAdjustment,
  withoutAdjustment,
} from '../..';

// Born in March: periods run from October to March and from April to September.
const birthMonth = 3;
const hawk = anAircraft();
const minimum = (fields) =>
  aRequirement({ kind: 'semiannual_min', createdOn: '2025-10-01', ...fields });
const flown = (date, day, fields) =>
  aFlight({ date, aircraftId: hawk.id, tenths: { day }, ...fields });
const assess = (requirement, flights, today) =>
  assessInLogbook(
    requirement,
    aLogbook({ profile: { birthMonth }, aircraft: [hawk], flights }),
    today,
  );
const nineHours = [flown('2026-01-10', 90)];

test.each([
  ['2025-10-01', 'green', '12.0 h to go · on pace'],
  ['2026-01-09', 'green', '12.0 h to go · behind pace'],
  ['2026-01-10', 'green', '3.0 h to go · on pace'],
  ['2026-02-28', 'green', '3.0 h to go · behind pace'],
  ['2026-03-01', 'amber', '3.0 h to go · behind pace'],
])('unmet on %s is %s: %s', (today, status, pace) => {
  const item = assess(minimum(), nineHours, today);
  expect([item.status, formatPace(item.period)]).toEqual([status, pace]);
});

test('met is green to the last day, and a tenth short never reads 100%', () => {
  const onLastDay = (tenths) =>
    assess(minimum({ minTenths: 240 }), [flown('2025-10-01', tenths)], '2026-03-31');
  expect(onLastDay(240)).toMatchObject({ status: 'green', badge: 'Met' });
  expect(onLastDay(239)).toMatchObject({ badge: 'Last day', advice: 'Fly 0.1 h by 31 Mar' });
  expect(formatProgress(onLastDay(239).period)).toBe('23.9 of 24.0 · 99%');
});

test('total hours include the simulator', () => {
  const flights = [...nineHours, flown('2026-01-11', 0, { tenths: { sim: 30 } })];
  expect(assess(minimum(), flights, '2026-03-31').standing).toBe('met');
});

test('with no birth month it is grey', () => {
  expect(assessInLogbook(minimum(), aLogbook({ flights: nineHours }), '2026-01-15')).toMatchObject({
    status: 'grey',
    badge: 'Not set up',
    period: null,
  });
});

test('a yearly minimum covers both periods', () => {
  const flights = [flown('2025-04-01', 30), ...nineHours];
  const requirement = minimum({ span: 'year' });
  expect(assess(requirement, flights, '2026-03-31').period).toMatchObject({
    start: '2025-04-01',
    percent: 100,
  });
  expect(assess(requirement, nineHours, '2026-10-01').missedPeriod).toMatchObject({
    end: '2026-03-31',
  });
});

describe('a period that ended unmet', () => {
  test('stays in view, red, until the new one is met', () => {
    const flights = [...nineHours, flown('2026-04-02', 119), flown('2026-05-01', 1)];
    const item = assess(minimum(), flights, '2026-04-30');
    expect(item).toMatchObject({ status: 'red', advice: '3.0 h short on 31 Mar' });
    expect(formatProgress(item.missedPeriod)).toBe('9.0 of 12.0 · 75%');
    expect(assess(minimum(), flights, '2026-05-01')).toMatchObject({
      status: 'green',
      missedPeriod: null,
    });
  });

  test('is forgotten once a later one has closed', () => {
    expect(assess(minimum(), [...nineHours, flown('2026-09-30', 120)], '2026-10-01').status).toBe(
      'green',
    );
  });

  test.each([
    ['the requirement existed on its last day', '2026-03-31', [], 'red'],
    ['the aircraft was flown before it', '2026-04-01', [flown('2025-09-30', 1)], 'red'],
    ['it holds half the hours', '2026-04-01', [flown('2025-10-01', 60)], 'red'],
    ['it holds less than half', '2026-04-01', [flown('2025-10-01', 59)], 'green'],
    [
      'only another aircraft was flown before it',
      '2026-04-01',
      [aFlight({ date: '2025-09-30' })],
      'green',
    ],
  ])('when %s', (_, createdOn, flights, status) => {
    const requirement = minimum({ createdOn, aircraftIds: [hawk.id] });
    expect(assess(requirement, flights, '2026-04-05').status).toBe(status);
  });

  test('is cleared by an adjustment, which holds for that period alone', () => {
    const prorated = withAdjustment(minimum(), {
      periodStart: '2025-10-01',
      minTenths: 100,
      reason: 'Prorated',
    });
    const waived = withAdjustment(prorated, {
      periodStart: '2025-10-01',
      minTenths: 0,
      reason: 'Waived',
    });
    const judge = (requirement) => assess(requirement, nineHours, '2026-04-01');
    expect(waived.adjustments).toHaveLength(1);
    expect(judge(waived)).toMatchObject({ status: 'green', period: { minTenths: 120 } });
    expect(judge(withoutAdjustment(waived, '2025-10-01')).missedPeriod.minTenths).toBe(120);
  });
});

describe('editing the hours', () => {
  const calendar = { today: '2026-04-10', birthMonth };

  test('down does not clear a missed period', () => {
    const requirement = reviseRequirement(
      reviseRequirement(minimum(), { minTenths: 100 }, calendar),
      { minTenths: 80 },
      calendar,
    );
    expect(assess(requirement, nineHours, calendar.today)).toMatchObject({
      status: 'red',
      period: { minTenths: 80 },
      missedPeriod: { minTenths: 120, percent: 75 },
    });
  });

  test('up does not fail any period that was met', () => {
    const flights = [flown('2026-01-10', 120), flown('2026-05-10', 120)];
    const requirement = reviseRequirement(
      minimum(),
      { minTenths: 480 },
      { today: '2026-10-05', birthMonth },
    );
    const missed = ['2026-04-10', '2026-10-05'].map(
      (day) => assess(requirement, flights, day).missedPeriod,
    );
    expect(missed).toEqual([null, null]);
  });

  test('keeps no typo for a period that closed before the minimum was added', () => {
    const mistyped = minimum({ minTenths: 12, createdOn: calendar.today });
    const corrected = reviseRequirement(mistyped, { minTenths: 120 }, calendar);
    const keptByFirstRelease = [
      { periodStart: '2025-10-01', minTenths: 12, reason: 'Set before the rule changed' },
    ];
    for (const requirement of [corrected, { ...corrected, adjustments: keptByFirstRelease }]) {
      const { missedPeriod } = assess(requirement, nineHours, calendar.today);
      expect(formatProgress(missedPeriod)).toBe('9.0 of 12.0 · 75%');
    }
  });

  test.each([
    ['as proposed follows it', 8, 80],
    ['as typed stays', 5, 5],
  ])('with a proration %s', (_, minTenths, after) => {
    const dates = { start: '2026-06-01', end: '2026-09-30', away: false };
    const adjustments = [{ periodStart: '2026-04-01', minTenths, reason: 'Prorated', dates }];
    const mistyped = minimum({ minTenths: 12, adjustments });
    const corrected = reviseRequirement(mistyped, { minTenths: 120 }, calendar);
    expect(assess(corrected, [], calendar.today).period.minTenths).toBe(after);
  });

  test('keeps no old figure or starting point when it counts something else', () => {
    const total = minimum({ startingPoint: { asOf: '2026-04-05', tenths: 50 } });
    const requirement = reviseRequirement(total, { category: 'nvg', minTenths: 30 }, calendar);
    expect(assess(requirement, nineHours, calendar.today)).toMatchObject({
      period: { loggedTenths: 0 },
      missedPeriod: { minTenths: 30 },
    });
  });

  test('is the only edit that adds adjustments', () => {
    expect(reviseRequirement(minimum(), { name: 'Hours' }, calendar).adjustments).toEqual([]);
  });
});

test.each([
  [{ span: 'year' }, 120],
  [{ category: 'nvg' }, 120],
  [{ aircraftIds: [hawk.id] }, 120],
  [{ seats: ['left'] }, 120],
  [{ name: 'Hours', warnDays: 45 }, 0],
])('a waived half that is edited with %o asks for %i tenths', (edit, remaining) => {
  const adjustments = [{ periodStart: '2026-04-01', minTenths: 0, reason: 'Waived' }];
  const calendar = { today: '2026-04-10', birthMonth };
  const requirement = reviseRequirement(minimum({ adjustments }), edit, calendar);
  expect(assess(requirement, [], calendar.today).period.remainingTenths).toBe(remaining);
});

test.each([
  ['2026-01-21', '0.3 h a week'],
  ['2026-01-22', '0.4 h a week'],
  ['2026-03-30', '3.0 h a week'],
])('3.0 h to go on %s needs %s', (today, weekly) => {
  expect(formatWeekly(assess(minimum(), nineHours, today).period)).toBe(weekly);
});

test.each([
  [{ minTenths: 700 }, '2025-11-15', '2026-03-31', false, 4, 467],
  [{ minTenths: 700 }, '2025-01-01', '2026-12-31', false, 6, 700],
  [{ minTenths: 480 }, '2026-01-15', '2026-02-20', true, 5, 400],
  [{ minTenths: 480 }, '2026-01-15', '2026-02-10', true, 6, 480],
  [{ measure: 'landings', minCount: 4 }, '2025-12-01', '2026-03-31', false, 4, 30],
])('%j is prorated from %s through %s, away: %s', (fields, start, end, away, months, minTenths) => {
  const period = { start: '2025-10-01', end: '2026-03-31' };
  expect(proposeProration(minimum(fields), period, { start, end, away })).toMatchObject({
    months,
    minTenths,
  });
});
