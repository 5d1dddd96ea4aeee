import { expect, test } from 'vitest';

import { assessRequirement, newAircraftFields } from '../..';
import { cases } from './cases/readiness.json';
import { cases as taskListCases } from './cases/task-lists.json';

test.each([...cases, ...taskListCases])('$name', (given) => {
  const { requirement, flights, today, birthMonth } = given;
  const models = [
    ...flights.map(({ aircraftId }) => aircraftId),
    ...(requirement.aircraftIds ?? []),
  ];
  const aircraft = [...new Set(models)].map((id) => ({ id, ...newAircraftFields(id) }));

  for (const order of [flights, [...flights].reverse()]) {
    const asked = { createdOn: '2025-10-01', ...requirement };
    expect(assessRequirement(asked, order, { today, birthMonth, aircraft })).toMatchObject(
      given.expect,
    );
  }
});

test.each(cases)('with no list of aircraft: $name', ({ requirement, flights, ...given }) => {
  const asked = { createdOn: '2025-10-01', ...requirement };
  expect(assessRequirement(asked, flights, given)).toMatchObject(given.expect);
});
