import { aFlight, aLogbook, anAircraft, aRequirement } from '@rotorbook/dev/sample/builders';
import { expect, test } from 'vitest';

import {
  assessLogbook,
  chosenRequirements,
  currencyOffers,
  firstRunSteps,
  starterFormSchema,
  starterOffers,
} from '..';

const today = '2026-03-04';
const [hawk, lakota, cessna, simulator] = ['UH-60M', 'UH-72A', 'C172', '2B60M'].map((designation) =>
  anAircraft({ designation }),
);
const logbook = aLogbook({
  profile: { birthMonth: 6 },
  aircraft: [hawk, lakota, cessna, simulator],
  flights: [
    aFlight({ aircraftId: hawk.id, date: today }),
    aFlight({ aircraftId: lakota.id, date: '2025-02-01' }),
  ],
});

function choose(stage, entered = {}, from = logbook) {
  const draft = {
    stage,
    ticked: {},
    required: {},
    soFar: {},
    soFarOn: today,
    lastFlown: {},
    ...entered,
  };
  const offers = starterOffers(stage, from, today);
  return chosenRequirements(starterFormSchema(today).parse(draft), offers).map(aRequirement);
}

test.each([
  [null, 12, ['Aircraft currency']],
  ['student', 2, ['Aircraft currency']],
  ['progression', 4, ['Aircraft currency']],
  ['trained', 12, ['Aircraft currency', 'NVG currency']],
])(
  'a pilot who is %s has %i offers, for the Army aircraft still flown',
  (stage, count, proposed) => {
    expect(starterOffers(stage, logbook, today)).toHaveLength(count);
    expect(choose(stage)).toMatchObject(proposed.map((name) => ({ name, aircraftIds: [hawk.id] })));
  },
);

test('nothing is offered twice', () => {
  const entered = { required: { hood_hours: '3' }, ticked: { flight_physical: true } };
  const requirements = choose('trained', entered);
  expect(requirements).toHaveLength(4);
  expect(choose('trained', entered, { ...logbook, requirements })).toEqual([]);
});

test('someone who joins mid-period is right on the first day', () => {
  const joined = { ...logbook, aircraft: [hawk], flights: [] };
  const lastFlown = {
    [`aircraft_currency_${hawk.id}`]: '2026-03-01',
    [`nvg_currency_${hawk.id}`]: '2026-01-10',
  };
  const hours = { required: { aircraft_hours: '48' }, soFar: { aircraft_hours: '21.5' } };
  const requirements = choose('trained', { ...hours, lastFlown }, joined);
  expect(assessLogbook({ ...joined, requirements }, today).items).toMatchObject([
    { status: 'amber', expiresOn: '2026-03-11' },
    { status: 'green', expiresOn: '2026-04-30' },
    { label: 'Good', period: { loggedTenths: 215 } },
  ]);
});

test('a civil aircraft is offered recency by class and no goggles, and a simulator nothing', () => {
  expect(currencyOffers(cessna, logbook, today)).toMatchObject([
    { proposed: false, requirement: { name: 'Single-engine airplane landings', aircraftIds: [] } },
    {
      proposed: false,
      requirement: { measure: 'night_landings', aircraftClass: 'airplane_single' },
    },
  ]);
  expect(currencyOffers(simulator, logbook, today)).toEqual([]);
});

test('goggle currency is proposed to a pilot who has flown them in that aircraft', () => {
  const flights = [aFlight({ aircraftId: hawk.id, date: today, tenths: { night: 9, nvg: 9 } })];
  expect(currencyOffers(hawk, { ...logbook, flights }, today)[1].proposed).toBe(true);
});

test('a simulator and one physical leave their set-up steps open', () => {
  const begun = {
    ...logbook,
    aircraft: [simulator],
    requirements: [aRequirement({ kind: 'readiness_item' })],
  };
  expect(firstRunSteps(begun)).toEqual({
    profile: true,
    aircraft: false,
    minimums: false,
    items: true,
  });
  expect(firstRunSteps({ ...begun, profile: { trainingStage: 'student' } }).minimums).toBe(true);
});
