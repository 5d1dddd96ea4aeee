import fc from 'fast-check';
import { expect, test } from 'vitest';

import { tenthsOf, TIME_FIELDS } from '../hours';
import { enteredTenths, hoursEntryOf, hoursRepair, inHoursMode, instrumentLight } from '.';

function entry(typed, mode = 'categories') {
  const empty = hoursEntryOf(tenthsOf());
  return { ...empty, mode, typed: { ...empty.typed, ...typed } };
}

test('a change of mode keeps every hour, or is refused', () => {
  const amount = fc.oneof({ arbitrary: fc.constant(0), weight: 2 }, fc.nat(30));
  const anyTenths = fc.record(Object.fromEntries(TIME_FIELDS.map((field) => [field, amount])));
  const holds = fc.property(anyTenths, fc.boolean(), (tenths, simulator) => {
    const sliced = inHoursMode(hoursEntryOf(tenths), 'conditions', simulator);
    fc.pre(sliced !== null);
    expect(enteredTenths(sliced, simulator)).toEqual(tenths);
    expect(inHoursMode(sliced, 'categories', simulator)).toEqual(hoursEntryOf(tenths));
  });
  fc.assert(holds, { seed: 1, numRuns: 300 });
});

test('day hood before a night leg stays day, though the usual guess would be night', () => {
  const sliced = inHoursMode(entry({ day: '1', hood: '1', night: '2' }), 'conditions');
  expect(sliced.typed).toMatchObject({ D: '', H: '1.0', N: '2.0' });
  expect(instrumentLight(sliced)).toBe('day');
  expect(instrumentLight(entry({ H: '1', N: '2' }, 'conditions'))).toBe('night');
  expect(instrumentLight(entry({ N: '2' }, 'conditions'))).toBeNull();
});

test.each(['1.55', '1..5', '1500'])(
  'a mistyped "%s" is never carried to the other mode',
  (text) => {
    expect(inHoursMode(entry({ day: text }), 'conditions')).toBeNull();
    expect(inHoursMode(entry({ NG: text }, 'conditions'), 'categories')).toBeNull();
  },
);

test('the repair for NVG without night raises night and touches nothing else', () => {
  expect(hoursRepair(entry({ day: '1:30', nvg: '.5' }))).toEqual({
    box: 'nvg',
    label: 'Set night to 0.5',
    repaired: entry({ day: '1:30', nvg: '.5', night: '0.5' }),
  });
  expect(hoursRepair(entry({ night: '1', nvg: '1', nvs: '1' }))).toBeNull();
  expect(hoursRepair(entry({ nvg: '25' }))).toBeNull();
});

test('the repair for a simulator moves the hours to sim without doubling them', () => {
  expect(hoursRepair(entry({ day: '1', night: '1', nvg: '1' }), true).repaired).toEqual(
    entry({ sim: '2.0' }),
  );
  expect(hoursRepair(entry({ day: '2', sim: '2' }), true).label).toBe('Log 2.0 as sim');
  expect(hoursRepair(entry({ sim: '2' }), true)).toBeNull();
});
