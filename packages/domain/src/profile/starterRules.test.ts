import { aFlight, aLogbook, anAircraft } from '@rotorbook/dev/sample/builders';
import { expect, test } from 'vitest';

import { requirementFieldsSchema } from '../requirement';
import { starterChoicesSchema, starterRules } from '.';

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
const rules = starterRules(imported, '2026-03-04');

test('an imported career is offered currency only for the aircraft still flown', () => {
  const currencies = rules.filter((rule) => rule.kind === 'currency');
  expect(currencies.map((rule) => rule.aircraftIds)).toEqual([[hawk.id], [hawk.id]]);
});

test('every rule that is chosen can be saved, and none that was left alone is', () => {
  const choose = (ticked, hours) =>
    starterChoicesSchema.parse({ choices: rules.map((rule) => ({ rule, ticked, hours })) });
  expect(
    choose(true, '48').filter((rule) => requirementFieldsSchema.safeParse(rule).success),
  ).toHaveLength(rules.length);
  expect(choose(false, '')).toEqual([]);
});
