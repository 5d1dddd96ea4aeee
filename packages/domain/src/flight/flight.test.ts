import { aFlight, anAircraft } from '@rotorbook/dev/sample/builders';
import { describe, expect, test } from 'vitest';

import { tenthsOf } from '../hours';
import { dutyChoices, findAlreadyLogged, missionChoices, seatChoices, tailChoices } from '.';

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
    [{ date: '2025-01-16' }, false],
    [{ tailNumber: '1220456' }, false],
    [{ aircraftId: saved.id }, false],
    [{ tenths: tenthsOf({ day: 16 }) }, false],
  ])('case %#', (change, found) => {
    expect(findAlreadyLogged(aFlight({ aircraftId, ...change }), [saved])).toBe(
      found ? saved : undefined,
    );
  });

  test('is raised by an edit only when the edit makes the double', () => {
    const twin = aFlight({ aircraftId });
    expect(findAlreadyLogged(twin, [saved, twin], twin)).toBeUndefined();
    const nextDay = aFlight({ aircraftId, date: '2025-01-16' });
    expect(findAlreadyLogged({ ...nextDay, date: saved.date }, [nextDay, saved], nextDay)).toBe(
      saved,
    );
  });
});
