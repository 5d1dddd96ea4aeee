import { aFlight, aLogbook, anAircraft, aRequirement } from '@rotorbook/dev/sample/builders';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  aircraftToFly,
  assessLogbook,
  describeWayToFly,
  formatPlannedTime,
  linesNeedingAttention,
  shiftDays,
  slicesToTenths,
  TIME_CATEGORIES,
  whatToFlyNext,
} from '../..';

// Eleven days before the period ends, so every unmet minimum is amber.
const today = '2027-03-20';
const aircraft = ['UH-60M', 'UH-60L', '2B60M', 'C172'].map((designation) =>
  anAircraft({ designation }),
);
const [hawk, lima, simulator] = aircraft;
const flown = (days, { id }, tenths = { day: 10 }) =>
  aFlight({ date: shiftDays(today, -days), aircraftId: id, tenths });
const minimum = (category, minTenths, fields) =>
  aRequirement({ kind: 'semiannual_min', category, minTenths, createdOn: today, ...fields });
const goggles = (...flownIn) =>
  aRequirement({ category: 'nvg', minTenths: 10, aircraftIds: flownIn.map(({ id }) => id) });
const logbookOf = (requirements, flights = []) =>
  aLogbook({ profile: { birthMonth: 3 }, aircraft, requirements, flights });

function plan(requirements, { flights, day = today, through } = {}) {
  const logbook = logbookOf(requirements, flights);
  const { flying } = whatToFlyNext(assessLogbook(logbook, day), logbook, through);
  return flying.map((line) => `${describeWayToFly(line)}: ${formatPlannedTime(line)}`).sort();
}

test('one goggle hour serves every requirement that counts it', () => {
  const requirements = [
    aRequirement({ aircraftIds: [hawk.id] }),
    goggles(hawk),
    minimum('nvg', 30),
    minimum('night', 20),
    minimum('hood', 15),
    minimum('aircraft', 60),
  ];
  expect(plan(requirements)).toEqual([
    'UH-60M · Day: 1.5 h',
    'UH-60M · Hood: 1.5 h',
    'UH-60M · NVG: 3.0 h',
  ]);
});

test('hours go to the aircraft that needs a flight anyway', () => {
  const lapsed = aRequirement({ aircraftIds: [lima.id] });
  expect(plan([lapsed])).toEqual(['UH-60L · Day: 1 flight']);
  expect(plan([lapsed, minimum('hood', 15)], { flights: [flown(1, hawk)] })).toEqual([
    'UH-60L · Hood: 1.5 h',
  ]);
});

test('a seat and a duty are planned into the same hours', () => {
  const requirements = [
    minimum('aircraft', 20, { seats: ['left'] }),
    minimum('nvg', 20, { duties: ['PC'] }),
  ];
  expect(plan(requirements)).toEqual(['UH-60M · NVG · left seat · PC: 2.0 h']);
});

test('simulator hours that are needed anyway earn their credit, up to the cap', () => {
  const requirements = [minimum('sim', 60), minimum('aircraft', 100, { simCreditTenths: 40 })];
  expect(plan(requirements)).toEqual(['2B60M · Simulator: 6.0 h', 'UH-60M · Day: 6.0 h']);
});

test('a simulator period is planned in the condition that earns credit', () => {
  const requirements = [minimum('sim', 60), minimum('nvg', 90, { simCreditTenths: 30 })];
  expect(plan(requirements)).toEqual([
    '2B60M · Simulator · NVG: 3.0 h',
    '2B60M · Simulator: 3.0 h',
    'UH-60M · NVG: 6.0 h',
  ]);
});

test('an hour that one flight must hold goes where most of it is flown anyway', () => {
  const requirements = [
    goggles(hawk, lima),
    minimum('nvg', 2, { aircraftIds: [hawk.id] }),
    minimum('nvg', 8, { aircraftIds: [lima.id] }),
  ];
  expect(plan(requirements)).toEqual(['UH-60L · NVG: 1.0 h', 'UH-60M · NVG: 0.2 h']);
});

test('that hour can be in two conditions, and the plan then asks for one flight', () => {
  const currency = aRequirement({ aircraftIds: [hawk.id], minTenths: 10 });
  const logbook = logbookOf([currency, minimum('hood', 5), minimum('nvg', 5)]);
  expect(whatToFlyNext(assessLogbook(logbook, today), logbook)).toMatchObject({
    tenths: 10,
    inOneFlight: [{ requirement: currency }],
  });
});

test('a minimum that is only behind asks for its pace, and through the period’s end for all of it', () => {
  const requirements = [minimum('aircraft', 182)];
  expect(plan(requirements, { day: '2026-10-31' })).toEqual(['UH-60M · Day: 3.0 h']);
  expect(plan(requirements, { day: '2026-10-31', through: '2027-04-15' })).toEqual([
    'UH-60M · Day: 18.2 h',
  ]);
});

test('a green currency is planned once for each time that it would lapse', () => {
  const flights = [flown(0, hawk, { night: 10, nvg: 10 })];
  const through = (days) =>
    plan([goggles(hawk, lima)], { flights, through: shiftDays(today, days) });
  expect([60, 61, 121].map(through)).toEqual([
    [],
    ['UH-60M · NVG: 1.0 h'],
    ['UH-60M · NVG: 2.0 h'],
  ]);
});

test('civil recency is no part of the plan', () => {
  expect(plan([aRequirement({ countsCivil: true })])).toEqual([]);
});

/** One sortie in each aircraft, with a part for each line. */
const flightsOf = (lines) =>
  lines.map(({ aircraft: { id }, mode, simulated, seat, tenths }) => ({
    date: today,
    aircraftId: id,
    sortieId: id,
    crewSeat: seat ?? 'other',
    tagIds: [],
    slices: simulated ? [{ symbol: simulated, tenths }] : [],
    tenths: slicesToTenths([{ symbol: mode, tenths }], { simulator: mode === 'SIM' }),
  }));

function leftAfter(lines, logbook) {
  const flights = [...flightsOf(lines), ...logbook.flights];
  const left = linesNeedingAttention(assessLogbook({ ...logbook, flights }, today));
  return left.filter(({ kind }) => kind !== 'aircraft');
}

const anyRequirement = (fields) =>
  fc
    .record({
      kind: fc.constantFrom('currency', 'semiannual_min'),
      aircraftIds: fc.subarray([hawk.id, lima.id]),
      ...fields,
    })
    .filter(({ category, aircraftIds }) => category !== 'sim' || aircraftIds[0] !== lima.id)
    .map(aRequirement);

test('flying the plan leaves nothing amber, red or behind', () => {
  const requirement = anyRequirement({
    category: fc.constantFrom(...TIME_CATEGORIES),
    seats: fc.subarray(['left']),
    minTenths: fc.integer({ min: 1, max: 40 }),
    simCreditTenths: fc.constantFrom(null, 10),
    accumulate: fc.boolean(),
  });
  const before = [flown(45, hawk, { night: 8, nvg: 8 }), flown(5, lima, { day: 6, hood: 3 })];

  const holds = (requirements) => {
    const logbook = logbookOf(requirements, before);
    const { flying } = whatToFlyNext(assessLogbook(logbook, today), logbook);
    expect(leftAfter(flying, logbook)).toEqual([]);
  };
  fc.assert(fc.property(fc.array(requirement, { maxLength: 30, size: 'max' }), holds), {
    seed: 7120,
    numRuns: 150,
  });
});

test('so does a plan whose search was cut short', () => {
  const fleet = Array.from({ length: 30 }, () => anAircraft());
  // Ten rings of three aircraft, where each ring doubles the choices.
  const pairs = fleet.map((one, at) => goggles(one, fleet[(at + 10) % 30]));
  const logbook = { ...logbookOf(pairs), aircraft: fleet };
  const { flying } = whatToFlyNext(assessLogbook(logbook, today), logbook);
  expect(leftAfter(flying, logbook)).toEqual([]);
});

test('no way of flying a tenth less would do', () => {
  const requirement = anyRequirement({
    category: fc.constantFrom('aircraft', 'day', 'night', 'hood', 'nvg'),
    minTenths: fc.integer({ min: 1, max: 3 }),
  });
  // Hood and goggles give all that plain day and night do.
  const ways = [hawk, lima].flatMap((each) =>
    ['H', 'NG'].map((mode) => ({ aircraft: each, mode })),
  );
  const splits = (total, [way, ...others]) =>
    others.length === 0
      ? [[{ ...way, tenths: total }]]
      : Array.from({ length: total + 1 }, (_, tenths) =>
          splits(total - tenths, others).map((rest) => [{ ...way, tenths }, ...rest]),
        ).flat();

  const holds = (requirements) => {
    const logbook = logbookOf(requirements);
    const { tenths } = whatToFlyNext(assessLogbook(logbook, today), logbook);
    const clears = (lines) => leftAfter(lines, logbook).length === 0;
    expect(splits(tenths - 1, ways).filter(clears)).toEqual([]);
    expect(splits(tenths, ways).some(clears)).toBe(true);
  };
  fc.assert(fc.property(fc.array(requirement, { minLength: 3, maxLength: 6 }), holds), {
    seed: 7120,
    numRuns: 40,
  });
});

test('Log flight opens on an aircraft in which the flight can count', () => {
  const logbook = logbookOf([], [flown(1, simulator, { sim: 20 }), flown(2, lima), flown(3, hawk)]);
  const opensOn = (fields) => aircraftToFly(aRequirement(fields), logbook).designation;
  expect(opensOn({ aircraftIds: [simulator.id, hawk.id] })).toBe('UH-60M');
  expect(opensOn({ category: 'nvg' })).toBe('UH-60L');
  expect(opensOn({ category: 'sim', aircraftIds: [hawk.id] })).toBe('2B60M');
});
