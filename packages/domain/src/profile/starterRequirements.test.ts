import { aFlight, aLogbook, anAircraft } from '@rotorbook/dev/sample/builders';
import { expect, test } from 'vitest';

import { requirementFieldsSchema } from '../requirement';
import { starterChoicesSchema, starterRequirements } from '.';

const hawk = anAircraft();
const lakota = anAircraft({ designation: 'UH-72A' });
const imported = aLogbook({
  profile: { birthMonth: 6 },
  aircraft: [hawk, lakota],
  flights: [
    aFlight({ aircraftId: hawk.id, date: '2026-02-01' }),
    aFlight({ aircraftId: lakota.id, date: '2021-05-01' }),
  ],
});
const requirements = starterRequirements(imported, '2026-03-04');

test('an imported career is offered currency only for the aircraft still flown', () => {
  const currencies = requirements.filter((requirement) => requirement.kind === 'currency');
  expect(currencies.map((requirement) => requirement.aircraftIds)).toEqual([[hawk.id], [hawk.id]]);
});

test('every requirement that is chosen can be saved, and none that was left alone is', () => {
  const choose = (ticked, hours) =>
    starterChoicesSchema.parse({
      choices: requirements.map((requirement) => ({ requirement, ticked, hours })),
    });
  expect(
    choose(true, '48').filter(
      (requirement) => requirementFieldsSchema.safeParse(requirement).success,
    ),
  ).toHaveLength(requirements.length);
  expect(choose(false, '')).toEqual([]);
});
