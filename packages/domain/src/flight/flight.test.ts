import { aFlight, anAircraft, aSortie } from '@rotorbook/dev/sample/builders';
import { describe, expect, test } from 'vitest';

import { tenthsOf } from '../hours';
import {
  dutyChoices,
  findAlreadyLogged,
  findStrayCount,
  fitToHours,
  flightSchema,
  groupSorties,
  newestFirst,
  missionChoices,
  seatChoices,
  tailChoices,
} from '.';

const { id: aircraftId } = anAircraft();

describe('choices', () => {
  test('tails are those of the chosen aircraft, the latest first', () => {
    const flown = ['222', '', '111', '222'].map((tailNumber) =>
      aFlight({ aircraftId, tailNumber }),
    );
    expect(tailChoices([aFlight({ tailNumber: '999' }), ...flown], aircraftId)).toEqual([
      '222',
      '111',
    ]);
  });

  test('missions and duties flown lately come before the standard ones', () => {
    const flights = ['IP', 'AMC', 'PC'].map((dutyPosition) =>
      aFlight({ dutyPosition, mission: 'Medevac' }),
    );
    expect(missionChoices(flights).slice(0, 3)).toEqual(['Medevac', 'Training', 'Service']);
    expect(dutyChoices(flights).slice(0, 5)).toEqual(['PC', 'IP', 'AMC', 'PI', 'UT']);
  });

  test('a mission is offered once, however it was spelled', () => {
    const flights = ['Medevac', 'MEDEVAC'].map((mission) => aFlight({ mission }));
    expect(missionChoices(flights).slice(0, 2)).toEqual(['Medevac', 'Training']);
  });

  test('a tandem aircraft leads with front and back', () => {
    expect(seatChoices('ah-64e')).toEqual(['front', 'back', 'other', 'left', 'right']);
    expect(seatChoices('AH-6M').slice(0, 3)).toEqual(['left', 'right', 'other']);
  });
});

describe('a flight that looks already logged', () => {
  const saved = aFlight({ aircraftId });

  test.each([
    [{}, true],
    [{ tailNumber: '' }, true],
    [{ tenths: tenthsOf({ day: 5, night: 10 }) }, true],
    [{ crewSeat: 'other' }, true],
    [{ crewSeat: 'left' }, false],
    [{ dutyPosition: 'PI' }, false],
    [{ date: '2025-01-16' }, false],
    [{ tailNumber: '1220456' }, false],
    [{ aircraftId: saved.id }, false],
    [{ tenths: tenthsOf({ day: 16 }) }, false],
  ])('case %#', (change, found) => {
    expect(findAlreadyLogged([aFlight({ aircraftId, ...change })], [saved])).toEqual(
      found ? [saved] : undefined,
    );
  });

  test('is raised by an edit only when the edit makes the double', () => {
    const twin = aFlight({ aircraftId });
    expect(findAlreadyLogged([twin], [saved, twin], [twin])).toBeUndefined();
    const nextDay = aFlight({ aircraftId, date: '2025-01-16' });
    expect(
      findAlreadyLogged([{ ...nextDay, date: saved.date }], [nextDay, saved], [nextDay]),
    ).toEqual([saved]);
  });

  test.each([9, 17])('is a sortie, when %i tenths repeat a part of it or the whole', (day) => {
    const parts = aSortie({ aircraftId }, [
      { tenths: { day: 9 } },
      { dutyPosition: 'IP', tenths: { day: 8 } },
    ]);
    expect(
      findAlreadyLogged([aFlight({ aircraftId, tenths: { day } })], parts.toReversed()),
    ).toEqual(parts);
  });
});

test('an edit leaves a day’s flights in the order that they were logged', () => {
  const [first, second] = ['08', '13'].map((hour) =>
    aFlight({ updatedAt: `2025-01-15T${hour}:00:00Z` }),
  );
  const noted = flightSchema.parse({ ...first, notes: 'Gusty', updatedAt: '2025-02-01T00:00:00Z' });
  expect([noted, second].sort(newestFirst)).toEqual([second, noted]);
});

test('a part that is moved to another date, aircraft or tail leaves its sortie', () => {
  const moves = [{ date: '2025-01-16' }, { aircraftId }, { tailNumber: '1' }];
  const parts = aSortie({}, [{}, {}, ...moves]);
  const sorties = groupSorties(parts.toSorted(newestFirst));
  expect(sorties).toHaveLength(4);
  expect(sorties).toContainEqual(parts.slice(0, 2));
});

test('slices and civil times must fit the hours, and can be made to', () => {
  const flight = aFlight({ slices: [{ symbol: 'NG', tenths: 18 }], faaTenths: { pic: 18 } });
  const shortened = { ...flight, tenths: tenthsOf({ day: 10 }) };
  expect(flightSchema.safeParse(shortened).error.issues.map(({ message }) => message)).toEqual([
    'PIC cannot exceed the hours flown',
    'The slices do not add up to the flight’s hours',
  ]);
  expect(flightSchema.parse(fitToHours(shortened))).toMatchObject({
    slices: [],
    faaTenths: { pic: 10 },
  });
});

describe('a count that needs night hours', () => {
  const flown = (tenths, counts = {}) =>
    aFlight({ tenths, counts: { ...aFlight().counts, ...counts } });

  test.each([
    [{ day: 15 }, { nightLandings: 3 }, '3 night landings but no night hours'],
    [{ night: 15 }, { nightLandings: 3, nvgOperations: 1 }, '1 NVG operation but no NVG hours'],
    [{ night: 15, nvg: 10 }, { nightLandings: 3, nvgOperations: 6 }, undefined],
    [{ sim: 15 }, { nightLandings: 3, nvgOperations: 6 }, undefined],
  ])('in %o with %o', (tenths, counts, words) => {
    expect(findStrayCount([flown(tenths, counts)])).toBe(words);
  });

  test('may rest on another part, and is not asked about again once saved', () => {
    const byDay = flown({ day: 15 }, { nightLandings: 3 });
    expect(findStrayCount([byDay, flown({ night: 5 })])).toBeUndefined();
    expect(findStrayCount([byDay], [byDay])).toBeUndefined();
  });
});
