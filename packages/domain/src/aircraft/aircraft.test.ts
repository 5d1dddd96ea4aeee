import { aFlight, aLogbook, anAircraft, aRequirement } from '@rotorbook/dev/sample/builders';
import { expect, test } from 'vitest';

import {
  aircraftFormSchema,
  aircraftUsage,
  currencyTemplatesFor,
  isSimulatorModel,
  requirementsNeedingAircraft,
  standardModel,
  suggestModels,
} from '.';

const hawk = anAircraft();
const medevac = anAircraft({ designation: 'HH-60M' });
const retired = anAircraft({ designation: 'UH-60L', archived: true });
const aircraft = [hawk, medevac, retired];

test.each([
  [' uh60 m', 'You already have UH-60M'],
  ['uh-60l', 'You already have UH-60L, archived'],
  ['UH-60V', undefined],
])('adding "%s": %s', (designation, message) => {
  expect(aircraftFormSchema(aircraft).safeParse({ designation }).error?.issues[0].message).toBe(
    message,
  );
});

test('an aircraft that has left the ground cannot become a simulator', () => {
  const marked = { ...hawk, simulator: true };
  expect(aircraftFormSchema([], true).safeParse(marked).error?.issues[0].path).toEqual([
    'simulator',
  ]);
  expect(aircraftFormSchema([], false).safeParse(marked).success).toBe(true);
});

test('training devices are known by their number', () => {
  expect(['2B60M', '2c-47', 'UH-2B'].map(isSimulatorModel)).toEqual([true, true, false]);
});

test('usage lists the last flown first', () => {
  const flights = [
    aFlight({ aircraftId: retired.id, date: '2024-05-01' }),
    aFlight({ aircraftId: retired.id, date: '2024-06-01' }),
    aFlight({ aircraftId: medevac.id, date: '2025-01-01' }),
  ];
  expect(aircraftUsage(aLogbook({ aircraft, flights }))).toEqual([
    { aircraft: medevac, flightCount: 1, tenths: 15, lastFlownOn: '2025-01-01' },
    { aircraft: retired, flightCount: 2, tenths: 30, lastFlownOn: '2024-06-01' },
    { aircraft: hawk, flightCount: 0, tenths: 0, lastFlownOn: null },
  ]);
});

test('a requirement depends on an aircraft only when it has no other to fly', () => {
  const scopes = [[hawk.id], [hawk.id, retired.id], [hawk.id, medevac.id], [retired.id], []];
  const requirements = scopes.map((aircraftIds) => aRequirement({ aircraftIds }));
  expect(requirementsNeedingAircraft({ aircraft, requirements }, hawk.id)).toEqual(
    requirements.slice(0, 2),
  );
});

test('common models are suggested as they are typed, and lend their spelling', () => {
  expect(suggestModels(aircraft, 'h 60')).toEqual(['UH-60V', 'MH-60M']);
  expect(['ch47f', 'Mi-17'].map(standardModel)).toEqual(['CH-47F', 'Mi-17']);
});

test('currency is offered to a real aircraft that has none', () => {
  expect(currencyTemplatesFor(hawk, [])).toEqual(['aircraft_currency', 'nvg_currency']);
  expect(currencyTemplatesFor(anAircraft({ designation: 'AH-64E' }), [])).toContain('nvs_currency');
  expect(currencyTemplatesFor(anAircraft({ designation: '2B60M' }), [])).toEqual([]);
  expect(currencyTemplatesFor(hawk, [aRequirement({ aircraftIds: [hawk.id] })])).toEqual([]);
});
