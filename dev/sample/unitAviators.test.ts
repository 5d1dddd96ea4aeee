import { assessLogbook, countStatuses, shiftDays } from '@rotorbook/domain';
import { expect, test } from 'vitest';

import { sketchLogbook } from './unitAviators';
import { SAMPLE_AVIATORS } from './units';

test('the sample aviators stand the same way all year', () => {
  for (let day = '2027-01-31'; day < '2028-03-05'; day = shiftDays(day, 29)) {
    const assessed = SAMPLE_AVIATORS.map((sketch, seed) =>
      assessLogbook(sketchLogbook(sketch, seed, day), day),
    );
    expect(countStatuses(assessed), day).toEqual({ green: 12, amber: 3, red: 3, grey: 1 });
  }
});
