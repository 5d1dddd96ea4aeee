import fc from 'fast-check';
import { expect, test } from 'vitest';

import { tenthsOf, TIME_FIELDS } from '../hours';
import { blankHours, hoursEntryOf } from './hoursEntry.service';
import { enteredHours, hoursRepair, inHoursMode, instrumentLight, isSameHours } from '.';

const typeIn = (hours, typed) => ({ ...hours, typed: { ...hours.typed, ...typed } });
const entry = (typed, mode = 'categories') => typeIn(blankHours(mode), typed);
const filled = ({ typed }) => Object.fromEntries(Object.entries(typed).filter(([, text]) => text));

test('a change of mode keeps every hour, or is refused', () => {
  const amount = fc.oneof({ arbitrary: fc.constant(0), weight: 2 }, fc.nat(30));
  const anyTenths = fc.record(Object.fromEntries(TIME_FIELDS.map((field) => [field, amount])));
  const holds = fc.property(anyTenths, (tenths) => {
    const sliced = inHoursMode(hoursEntryOf({ tenths, slices: [] }), 'conditions');
    fc.pre(sliced !== null);
    const lights = ['H', 'W'].map((symbol) => [
      symbol,
      instrumentLight(sliced, symbol) === 'night',
    ]);
    const retyped = { ...entry(sliced.typed, 'conditions'), atNight: Object.fromEntries(lights) };
    expect(enteredHours(retyped, { simulator: tenths.sim > 0 }).tenths).toEqual(tenths);
  });
  fc.assert(holds, { seed: 1, numRuns: 300 });
});

test('hood at night beside a day slice reopens as it was typed', () => {
  const typed = { D: '0.8', NG: '1.7', H: '0.5' };
  const atNight = { H: true, W: null };
  const saved = enteredHours({ ...entry(typed, 'conditions'), atNight });
  expect(saved.tenths).toEqual(tenthsOf({ day: 8, night: 22, nvg: 17, hood: 5 }));

  const reopened = hoursEntryOf(saved);
  expect(filled(reopened)).toEqual(typed);
  expect(instrumentLight(reopened, 'H')).toBe('night');
  expect(enteredHours({ ...reopened, atNight })).toEqual(saved);
  expect(enteredHours(typeIn(reopened, { H: '0.6' })).tenths.night).toBe(23);
  expect(filled(hoursEntryOf({ ...saved, slices: [] }, 'conditions'))).toEqual(typed);
});

test('a simulator’s conditions reopen as they were typed', () => {
  const saved = enteredHours(entry({ NS: '1.2', W: '0.9' }, 'conditions'), { simulator: true });
  expect(saved.tenths).toEqual(tenthsOf({ sim: 21 }));
  expect(filled(hoursEntryOf(saved))).toEqual({ NS: '1.2', W: '0.9' });
});

test('hours changed by category lose their slices, and hours only looked at keep them', () => {
  const seen = inHoursMode(entry({ DS: '1.0' }, 'conditions'), 'categories');
  expect(enteredHours(seen).slices).toEqual([{ symbol: 'DS', tenths: 10 }]);
  expect(enteredHours(typeIn(seen, { day: '1.1' })).slices).toEqual([]);
});

test('the guess for hood looks at the whole sortie', () => {
  const hood = entry({ H: '1' }, 'conditions');
  const lightBeside = (...others) => instrumentLight(hood, 'H', { sortie: [hood, ...others] });
  expect(lightBeside()).toBe('day');
  expect(lightBeside(entry({ NG: '1' }, 'conditions'))).toBe('night');
  expect(lightBeside(entry({ NG: '1' }, 'conditions'), entry({ day: '1' }))).toBe('day');
  expect(instrumentLight(hood, 'W')).toBeNull();
});

test('day hood before a night leg stays day, though the usual guess would be night', () => {
  const sliced = inHoursMode(entry({ day: '1', hood: '1', night: '2' }), 'conditions');
  expect(filled(sliced)).toEqual({ H: '1.0', N: '2.0' });
  expect(instrumentLight(typeIn(sliced, { N: '2.1' }), 'H')).toBe('day');
});

test.each(['1.55', '1..5', '1500'])(
  'a mistyped "%s" is never carried to the other mode',
  (text) => {
    expect(inHoursMode(entry({ day: text }), 'conditions')).toBeNull();
    expect(inHoursMode(entry({ NG: text }, 'conditions'), 'categories')).toBeNull();
  },
);

test('hours differ by what they would save, and by anything half typed', () => {
  const saved = entry({ day: '1.5' });
  expect(isSameHours(saved, inHoursMode(saved, 'conditions'))).toBe(true);
  expect(isSameHours(saved, entry({ day: '1:30' }))).toBe(true);
  expect(isSameHours(saved, entry({ D: '1.6' }, 'conditions'))).toBe(false);
  expect(isSameHours(entry({}), entry({ NG: '1:' }, 'conditions'))).toBe(false);
});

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
  const { repaired } = hoursRepair(entry({ day: '1', night: '1', nvg: '1' }), true);
  expect(filled(repaired)).toEqual({ sim: '2.0' });
  expect(hoursRepair(entry({ day: '2', sim: '2' }), true).label).toBe('Log 2.0 as sim');
  expect(hoursRepair(entry({ sim: '2' }), true)).toBeNull();
});
