import fc from 'fast-check';
import { expect, test } from 'vitest';

import { nestingProblems, tenthsOf, totalTenths } from '../hours';
import { CONDITION_SYMBOLS, slicesToTenths, tenthsToSlices } from '.';

const slicesOf = (written) =>
  Object.entries(written).map(([symbol, tenths]) => ({ symbol, tenths }));

test.each([
  [
    { D: 5, NG: 18 },
    { day: 5, night: 18, nvg: 18 },
  ],
  [{ D: 5, DS: 7 }, { day: 12 }],
  [
    { N: 3, NS: 10 },
    { night: 13, nvs: 10 },
  ],
  [
    { H: 8, W: 4 },
    { day: 12, hood: 8, weather: 4 },
  ],
  [
    { NG: 10, W: 4 },
    { night: 14, nvg: 10, weather: 4 },
  ],
  [
    { D: 1, NG: 10, W: 4 },
    { day: 5, night: 10, nvg: 10, weather: 4 },
  ],
  [
    { D: 0, N: 10, H: 4 },
    { night: 14, hood: 4 },
  ],
])('%o is %o', (written, tenths) => {
  expect(slicesToTenths(slicesOf(written))).toEqual(tenthsOf(tenths));
});

test('the aviator can say that H was flown at night', () => {
  expect(slicesToTenths(slicesOf({ D: 5, H: 8 }), { instrumentAtNight: true })).toEqual(
    tenthsOf({ day: 5, night: 8, hood: 8 }),
  );
});

test('every slice in a simulator is sim time', () => {
  expect(slicesToTenths(slicesOf({ NG: 10, W: 5 }), { simulator: true })).toEqual(
    tenthsOf({ sim: 15 }),
  );
});

test('slices add up to the flight, always nest, and can be found again', () => {
  const slice = fc.record({ symbol: fc.constantFrom(...CONDITION_SYMBOLS), tenths: fc.nat(30) });
  const options = fc.record({ simulator: fc.boolean(), instrumentAtNight: fc.boolean() });
  const holds = fc.property(
    fc.array(slice),
    options,
    (slices, { simulator, instrumentAtNight }) => {
      const tenths = slicesToTenths(slices, { simulator, instrumentAtNight });
      expect(totalTenths(tenths)).toBe(slices.reduce((sum, each) => sum + each.tenths, 0));
      expect(nestingProblems(tenths)).toEqual([]);

      const found = tenthsToSlices(tenths, simulator);
      expect(slicesToTenths(found.slices, { ...found, simulator })).toEqual(tenths);
    },
  );
  fc.assert(holds, { seed: 1, numRuns: 500 });
});

test.each([
  ['hood under goggles', { night: 10, nvg: 10, hood: 5 }],
  ['goggles with the night system', { night: 10, nvg: 10, nvs: 10 }],
  ['weather that ran past dusk', { day: 5, night: 5, weather: 10 }],
  ['sim time in a real aircraft', { sim: 10 }],
])('%s has no slices', (_, tenths) => {
  expect(tenthsToSlices(tenthsOf(tenths))).toBeNull();
});
