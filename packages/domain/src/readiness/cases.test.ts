import { expect, test } from 'vitest';

import { assessRequirement, blankRequirement, tenthsOf } from '..';
import { cases } from './cases/readiness.json';

test.each(cases)('$name', ({ requirement, flights, today, birthMonth, expect: expected }) => {
  const whole = {
    ...blankRequirement(requirement.kind),
    createdOn: '2025-10-01',
    ...requirement,
  };
  const logged = flights.map((each) => ({ tagIds: [], ...each, tenths: tenthsOf(each.tenths) }));

  for (const order of [logged, [...logged].reverse()]) {
    expect(assessRequirement(whole, order, { today, birthMonth })).toMatchObject(expected);
  }
});
