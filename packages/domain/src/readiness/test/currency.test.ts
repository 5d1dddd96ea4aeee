import { aFlight, aLogbook, anAircraft, aRequirement, aTag } from '@rotorbook/dev/sample/builders';
import { describe, expect, test } from 'vitest';

import {
  assessInLogbook,
  assessRequirement,
  evidenceDuring,
  evidenceRange,
  lastLapse,
  shiftDays,
} from '../..';

const today = '2027-01-07';
const [hawk, medevac, lima] = ['UH-60M', 'HH-60M', 'UH-60L'].map((designation) =>
  anAircraft({ designation }),
);
const hoist = aTag();
const ago = (days) => shiftDays(today, -days);
const flown = (days, fields) => aFlight({ date: ago(days), aircraftId: hawk.id, ...fields });
const goggles = (days, nvg, fields) => flown(days, { tenths: { night: nvg, nvg }, ...fields });
const logbookOf = (flights) =>
  aLogbook({ aircraft: [hawk, medevac, lima], tags: [hoist], flights });
const assess = (requirement, flights) =>
  assessInLogbook(aRequirement(requirement), logbookOf(flights), today);
const nvgHour = { category: 'nvg', minTenths: 10 };
const hoistRequirement = { category: 'tag', tagId: hoist.id };

test.each([
  [1, 'green', '59 days left', 'Good through 7 Mar'],
  [30, 'amber', '30 days left', 'Fly 1.0 h NVG by 6 Feb'],
  [59, 'amber', '1 day left', 'Fly 1.0 h NVG by 8 Jan'],
  [60, 'amber', 'Last day', 'Fly 1.0 h NVG by 7 Jan'],
  [61, 'red', '1 day over', 'Expired after 6 Jan'],
  [70, 'red', '10 days over', 'Expired after 28 Dec 2026'],
])('flown %i days ago is %s: %s', (days, status, badge, advice) => {
  expect(assess(nvgHour, [goggles(days, 10)])).toMatchObject({
    status,
    badge,
    advice,
    lastDoneOn: ago(days),
  });
});

test('with no qualifying flight it is red and says what to fly', () => {
  expect(assess(hoistRequirement, [flown(1)])).toMatchObject({
    status: 'red',
    badge: 'No qualifying flight',
    advice: 'Fly Hoist to be current',
  });
});

test('deleted flights and those after the day judged are ignored', () => {
  const flights = [flown(70), flown(2, { deleted: true }), flown(-1)];
  const assessment = assessRequirement(aRequirement(), flights, { today, birthMonth: null });
  expect(assessment).toMatchObject({ status: 'red', daysLeft: -10 });
});

test('a requirement covers any aircraft, one or several', () => {
  const flights = [
    flown(9),
    flown(5, { aircraftId: medevac.id }),
    flown(1, { aircraftId: lima.id }),
  ];
  const lastDone = (aircraftIds) => assess({ aircraftIds }, flights).lastDoneOn;
  expect([[], [hawk.id], [hawk.id, medevac.id]].map(lastDone)).toEqual([1, 9, 5].map(ago));
});

test.each([
  ['unaided_night', { night: 20, nvg: 12, nvs: 3 }, 5],
  ['night_vision', { night: 20, nvg: 15, nvs: 15 }, 20],
  ['instrument', { day: 10, night: 5, hood: 10, weather: 10 }, 15],
  ['aircraft', { day: 10, night: 5 }, 15],
])('%s time in %j is %i tenths', (category, tenths, held) => {
  const statusAt = (minTenths) => assess({ category, minTenths }, [flown(1, { tenths })]).status;
  expect([held, held + 1].map(statusAt)).toEqual(['green', 'red']);
});

test.each([
  [{ category: 'sim' }, 'green'],
  [{ category: 'total' }, 'red'],
  [{ category: 'total', countsSimulator: true }, 'green'],
  [hoistRequirement, 'red'],
  [{ ...hoistRequirement, countsSimulator: true }, 'green'],
  [{ category: 'aircraft', countsSimulator: true }, 'red'],
])('a simulator flight leaves %j %s', (requirement, status) => {
  expect(assess(requirement, [flown(1, { tenths: { sim: 20 }, tagIds: [hoist.id] })]).status).toBe(
    status,
  );
});

describe('entries that share a sortie', () => {
  const sortieId = crypto.randomUUID();

  test('count as one flight', () => {
    const other = { sortieId: crypto.randomUUID() };
    const seat = goggles(1, 5, { sortieId });
    expect(assess(nvgHour, [seat, goggles(1, 5, { sortieId })]).status).toBe('green');
    expect(assess(nvgHour, [seat, goggles(1, 5, other), goggles(1, 5)]).status).toBe('red');
  });

  test('share a tag', () => {
    const flights = [flown(1, { sortieId, tagIds: [hoist.id] }), flown(1, { sortieId })];
    expect(assess({ ...hoistRequirement, minTenths: 30 }, flights).status).toBe('green');
  });

  test('do not carry old hours forward when one is moved to a later day', () => {
    const flights = [goggles(70, 9, { sortieId }), goggles(1, 1, { sortieId })];
    expect(assess(nvgHour, flights).status).toBe('red');
  });
});

describe('accumulated hours', () => {
  const requirement = { ...nvgHour, accumulate: true };

  test('run from the flight that completes the minimum, and the newer ones count again', () => {
    expect(assess(requirement, [goggles(55, 20), goggles(40, 7), goggles(3, 3)])).toMatchObject({
      daysLeft: 20,
      lastDoneOn: ago(3),
      advice: 'Fly 0.7 h NVG by 27 Jan',
    });
  });

  test('add up across the window and no further', () => {
    expect(assess(requirement, [goggles(60, 7), goggles(0, 3)]).badge).toBe('Last day');
    expect(assess(requirement, [goggles(61, 7), goggles(0, 3)])).toMatchObject({
      standing: 'no_flight',
      neededTenths: 7,
    });
  });
});

describe('the most recent lapse', () => {
  const lapseOf = (requirement, flights) =>
    lastLapse(aRequirement(requirement), logbookOf(flights), today);
  const flownOn = (...days) => days.map((each) => flown(each));

  test('is named after a flight has restored the colour', () => {
    const flights = flownOn(400, 200, 100, 50, 1);
    expect(assess({}, flights).status).toBe('green');
    expect(lapseOf({}, flights)).toEqual({ expiredAfter: ago(140), restoredOn: ago(100) });
  });

  test('begins the day after expiry', () => {
    expect(lapseOf({}, flownOn(70, 10))).toBeNull();
    expect(lapseOf({}, flownOn(71, 10))).toEqual({ expiredAfter: ago(11), restoredOn: ago(10) });
    expect(lapseOf({}, flownOn(61))).toEqual({ expiredAfter: ago(1), restoredOn: null });
    expect(lapseOf({}, [])).toBeNull();
  });

  test('of accumulated hours ends when they are complete again', () => {
    const flights = [goggles(100, 10), goggles(50, 5), goggles(20, 5)];
    expect(lapseOf({ ...nvgHour, accumulate: true }, flights)).toEqual({
      expiredAfter: ago(40),
      restoredOn: ago(20),
    });
  });
});

describe('the evidence', () => {
  function reasons(fields, flights) {
    const item = assess({ aircraftIds: [hawk.id], ...fields }, flights);
    const evidence = evidenceDuring(
      evidenceRange(item, today),
      item.requirement,
      logbookOf(flights),
    );
    return evidence.map(({ missedBy }) => missedBy);
  }

  test('says why a near miss did not count', () => {
    const sortieId = crypto.randomUUID();
    const split = [goggles(9, 5, { sortieId }), goggles(9, 5, { sortieId })];
    const flights = [flown(1), goggles(2, 6), goggles(3, 20, { aircraftId: lima.id }), ...split];
    expect(reasons(nvgHour, flights)).toEqual(['0.6 h NVG, needs 1.0', 'In the UH-60L', null]);
  });

  test('names a simulator that the requirement does not cover', () => {
    const flights = [flown(2, { aircraftId: lima.id, tenths: { sim: 20 } })];
    expect(reasons({ countsSimulator: true }, flights)).toEqual(['In the UH-60L']);
  });

  test('reaches back to the flight that an expired currency ran from', () => {
    const flights = [
      flown(1, { aircraftId: lima.id }),
      flown(2, { tenths: { sim: 20 } }),
      flown(90),
      flown(91),
    ];
    expect(reasons({}, flights)).toEqual(['Simulator', null]);
  });
});
