import { aFlight, aLogbook, anAircraft, aRequirement } from '@rotorbook/dev/sample/builders';
import { expect, test } from 'vitest';

import {
  aircraftFormSchema,
  aircraftUsage,
  aircraftSchema,
  newAircraftFields,
  simulatedAircraft,
  withDesignation,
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
  ['uh-60l', undefined],
  ['Mi-17', 'Choose military or civil'],
  ['UH-60V', undefined],
])('adding "%s": %s', (designation, message) => {
  expect(
    aircraftFormSchema({ others: aircraft, isNew: true }).safeParse(newAircraftFields(designation))
      .error?.issues[0].message,
  ).toBe(message);
});

test('an aircraft that has left the ground cannot become a simulator', () => {
  const marked = { ...hawk, simulator: true };
  expect(
    aircraftFormSchema({ others: [], hasFlownHours: true }).safeParse(marked).error?.issues[0].path,
  ).toEqual(['simulator']);
  expect(aircraftFormSchema({ others: [] }).safeParse(marked).success).toBe(true);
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

test.each([
  ['UH-60M', false, 'helicopter', 2, 'turbine'],
  ['mh47g', false, 'helicopter', 2, 'turbine'],
  ['AH-64E Apache', false, 'helicopter', 2, 'turbine'],
  ['AH-6M', false, 'helicopter', 1, 'turbine'],
  ['UH-1H', false, 'helicopter', 1, 'turbine'],
  ['UH-1N', false, 'helicopter', 2, 'turbine'],
  ['TH-67', false, 'helicopter', 1, 'turbine'],
  ['C-12U', false, 'airplane_multi', 2, 'turbine'],
  ['UC-35', false, 'airplane_multi', 2, 'jet'],
  ['Grob 120TP', false, 'airplane_single', 1, 'turbine'],
  ['T-6D', false, 'airplane_single', 1, 'turbine'],
  ['2B38', false, null, null, null],
  ['C172', true, 'airplane_single', 1, 'piston'],
  ['Cessna 120', true, 'airplane_single', 1, 'piston'],
  ['PA-28-181', true, 'airplane_single', 1, 'piston'],
  ['Robinson R44', true, 'helicopter', 1, 'piston'],
  ['UH-12E', null, null, null, null],
  ['Mi-17', null, null, null, null],
])('a %s that is synced with only its name', (designation, civil, kind, engines, engine) => {
  const { id, updatedAt } = hawk;
  expect(aircraftSchema.parse({ id, updatedAt, designation })).toMatchObject({
    civil,
    class: kind,
    engines,
    engine,
    simulator: designation === '2B38',
  });
});

test('what the pilot has said of an aircraft outranks its name', () => {
  expect(anAircraft({ designation: 'UH-60A', civil: true }).civil).toBe(true);
});

test('typing a model fills in its facts, and a saved aircraft keeps them under a nickname', () => {
  const typed = (aircraft, names, isNew) =>
    names.reduce((each, name) => withDesignation(each, name, isNew), aircraft);
  expect(typed(newAircraftFields(''), ['C', 'C12', 'C12x9', 'C125'], true).civil).toBeNull();
  expect(typed(hawk, ['', 'Old faithful'], false).civil).toBe(false);
  expect(typed(hawk, ['', 'C172'], false)).toMatchObject({ civil: true, engines: 1 });
});

test('a simulator stands for the aircraft that it names, or else for those of its number', () => {
  const modelsOf = (fields) => simulatedAircraft(anAircraft(fields), aircraft);
  expect(modelsOf({ designation: '2B60M' })).toEqual([hawk]);
  expect(modelsOf({ designation: '2B38' })).toEqual([retired]);
  expect(modelsOf({ designation: '2B60M', simulatesId: medevac.id })).toEqual([medevac]);
  expect(modelsOf({ designation: '2B47F' })).toEqual([]);
});
