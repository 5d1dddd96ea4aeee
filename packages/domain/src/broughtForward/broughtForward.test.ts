import { aFlight, anAircraft } from '@rotorbook/dev/sample/builders';
import { expect, it } from 'vitest';

import { tenthsOf } from '../hours';
import { totalsOf } from '../reports';
import { coverageWords } from './broughtForward.format';
import { broughtForwardDraftOf, broughtForwardDraftSchema } from './broughtForwardDraft.validation';

const [blackHawk, simulator] = [anAircraft(), anAircraft({ designation: '2B60M' })];
const schema = broughtForwardDraftSchema('2026-06-15', [blackHawk, simulator]);
const duty = (dutyPosition, tenths) => ({ dutyPosition, tenths });

function submit({ tenths, ...typed }) {
  const blank = broughtForwardDraftOf({ aircraftId: blackHawk.id, asOf: '2026-03-31' });
  return schema.safeParse({
    ...blank,
    ...typed,
    tenths: { ...blank.tenths, day: '100', ...tenths },
  });
}

it.each([
  ['1,500', 15_000],
  ['2,316.4', 23_164],
  [' 2316,4 ', 23_164],
  ['1,5', 15],
  ['1,500:30', 15_005],
])('reads the total %j as %i tenths', (day, tenths) => {
  expect(submit({ tenths: { day } }).data.tenths.day).toBe(tenths);
});

it('tells a blank from a zero, and opens a saved entry as it was', () => {
  const { data } = submit({
    tenths: { day: '1,200' },
    duties: [duty('PI', ''), duty('PC', '0'), duty('AMC', '1,000')],
    combatTenths: '0',
  });
  expect(data).toMatchObject({
    duties: [duty('PC', 0), duty('AMC', 10_000)],
    combatTenths: 0,
    imminentDangerTenths: null,
  });
  expect(schema.parse(broughtForwardDraftOf(data))).toEqual(data);
});

it.each([
  [{ tenths: { day: '' } }, 'tenths.day', 'Enter the hours to bring forward'],
  [{ tenths: { day: '1.500' } }, 'tenths.day', 'Type thousands as 1500 or 1,500.0'],
  [{ tenths: { day: '50,001' } }, 'tenths.day', 'between 0 and 50,000.0'],
  [{ tenths: { night: '5', nvg: '6' } }, 'tenths.nvg', 'NVG cannot exceed night hours'],
  [{ duties: [duty('PI', ''), duty('PC', 'lots')] }, 'duties.1.tenths', 'Type hours as'],
  [{ duties: [duty('PI', '60'), duty('PC', '40.1')] }, 'duties', '100.1, more than the 100.0'],
  [{ duties: [duty('pc', '1'), duty('PC', '1')] }, 'duties', 'List each duty position once'],
  [{ combatTenths: '60', imminentDangerTenths: '41' }, 'combatTenths', 'cannot exceed day + night'],
  [{ asOf: '' }, 'asOf', 'Choose the date of these totals'],
  [{ asOf: '2026-06-16' }, 'asOf', 'The date cannot be in the future'],
  [{ aircraftId: simulator.id }, 'tenths.sim', '2B60M is a simulator'],
])('refuses %j at %s', (typed, path, message) => {
  const issues = submit(typed).error.issues.map((issue) => [issue.path.join('.'), issue.message]);
  expect(issues).toEqual([[path, expect.stringContaining(message)]]);
});

it('says when the flights that an entry stands in for hold more than it does', () => {
  const entered = tenthsOf({ day: 1000, night: 100, nvg: 5 });
  const flights = [{ night: 20, nvg: 15 }, { sim: 25 }].map((tenths) => aFlight({ tenths }));
  expect(coverageWords(entered, totalsOf([]))).toBe('');
  expect(coverageWords(entered, totalsOf(flights))).toBe(
    '2 logged flights (4.5 h) on or before this date are not counted again. These totals are 2.5 simulator and 1.0 NVG hours short of what was logged.',
  );
});
