import { aFlight, anAircraft } from '@rotorbook/dev/sample/builders';
import { anEntry } from '@rotorbook/dev/sample/mixedCareer';
import { expect, it } from 'vitest';

import { tenthsOf } from '../hours';
import { totalsOf } from '../reports';
import {
  broughtForwardDraftOf,
  broughtForwardDraftSchema,
  coverageWords,
  inEntryMode,
  workOutDraftHours,
} from '.';

const aircraft = ['UH-60M', '2B60M', 'UH-60L'].map((designation) => anAircraft({ designation }));
const [blackHawk, simulator, lima] = aircraft;
const schema = broughtForwardDraftSchema({
  today: '2026-06-15',
  aircraft,
  broughtForward: [anEntry(lima)],
});
const duty = (dutyPosition, tenths) => ({ dutyPosition, tenths });
const blank = broughtForwardDraftOf({ aircraftId: blackHawk.id, asOf: '2026-03-31' });
const hoursOf = (mode, boxes) => ({ mode, boxes: { ...blank.hours.boxes, ...boxes } });

function submit({ tenths, civilTenths, civilCounts, ...typed }) {
  return schema.safeParse({
    ...blank,
    hours: hoursOf('category', { day: '100', ...tenths }),
    civilTenths: { ...blank.civilTenths, ...civilTenths },
    civilCounts: { ...blank.civilCounts, ...civilCounts },
    ...typed,
  });
}

it.each([
  ['category', { total: '100' }, { day: 1000 }],
  ['category', { total: '100', night: '30', nvg: '20' }, { day: 700, night: 300, nvg: 200 }],
  ['category', { total: '100', day: '60', sim: '9' }, { day: 600, night: 400, sim: 90 }],
  ['category', { total: '100', nvg: '20', nvs: '5' }, { day: 750, night: 250, nvg: 200, nvs: 50 }],
  [
    'condition',
    { D: '50', DS: '5', N: '3', nvg: '20', hood: '4' },
    { day: 590, night: 230, nvg: 200, hood: 40 },
  ],
  [
    'condition',
    { total: '100', N: '3', nvs: '7', weather: '2' },
    { day: 900, night: 100, nvs: 70, weather: 20 },
  ],
])('works out the rest by %s from %j, and keeps it in the other mode', (mode, boxes, tenths) => {
  const hours = hoursOf(mode, boxes);
  const switched = inEntryMode(hours, mode === 'category' ? 'condition' : 'category');
  expect(submit({ hours }).data.tenths).toEqual(tenthsOf(tenths));
  expect(submit({ hours: switched }).data.tenths).toEqual(tenthsOf(tenths));
  expect(workOutDraftHours(inEntryMode(switched, mode)).tenths).toEqual(tenthsOf(tenths));
});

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
    civilTenths: { crossCountry: '300', solo: '0' },
    civilCounts: { dayLandings: '2,400' },
  });
  expect(data).toMatchObject({
    duties: [duty('PC', 0), duty('AMC', 10_000)],
    combatTenths: 0,
    imminentDangerTenths: null,
    civilTenths: { crossCountry: 3000, dual: null, solo: 0 },
    civilCounts: { dayLandings: 2400, nightLandings: null },
  });
  expect(schema.parse(broughtForwardDraftOf(data))).toEqual(data);
});

it.each([
  [{ tenths: { day: '' } }, 'hours.boxes.total', 'Enter the hours to bring forward'],
  [{ tenths: { day: '1.500' } }, 'hours.boxes.day', 'Type thousands as 1500 or 1,500.0'],
  [{ tenths: { day: '50,001' } }, 'hours.boxes.total', 'between 0 and 50,000.0'],
  [{ tenths: { night: '5', nvg: '6' } }, 'hours.boxes.nvg', 'NVG cannot exceed night hours'],
  [{ duties: [duty('PI', ''), duty('PC', 'lots')] }, 'duties.1.tenths', 'Type hours as'],
  [{ duties: [duty('PI', '60'), duty('PC', '40.1')] }, 'duties', '100.1, more than the 100.0'],
  [{ duties: [duty('pc', '1'), duty('PC', '1')] }, 'duties', 'List each duty position once'],
  [{ combatTenths: '60', imminentDangerTenths: '41' }, 'combatTenths', 'cannot exceed day + night'],
  [{ asOf: '' }, 'asOf', 'Choose the date of these totals'],
  [{ asOf: '2026-06-16' }, 'asOf', 'The date cannot be in the future'],
  [{ aircraftId: simulator.id }, 'hours.boxes.sim', '2B60M is a simulator'],
  [{ aircraftId: lima.id }, 'aircraftId', 'UH-60L already has hours brought forward'],
  [{ tenths: { total: '150', night: '40' } }, 'hours.boxes.total', 'add up to 140.0. Clear Day'],
  [
    { hours: hoursOf('condition', { total: '10', nvg: '11' }) },
    'hours.boxes.total',
    'add up to 11.0',
  ],
  [{ civilTenths: { crossCountry: '101' } }, 'civilTenths.crossCountry', 'cannot exceed'],
  [{ civilCounts: { flights: '1.5' } }, 'civilCounts.flights', 'Type a whole number'],
])('refuses %j at %s', (typed, path, message) => {
  const issues = submit(typed).error.issues.map((issue) => [issue.path.join('.'), issue.message]);
  expect(issues).toEqual([[path, expect.stringContaining(message)]]);
});

it('says when the flights that an entry stands in for hold more than it does', () => {
  const entered = tenthsOf({ day: 1000, night: 100, nvg: 5 });
  const flights = [{ night: 20, nvg: 15 }, { sim: 25 }].map((tenths) => aFlight({ tenths }));
  expect(coverageWords(entered, totalsOf([]))).toBe('');
  expect(coverageWords(entered, totalsOf(flights))).toBe(
    '2 logged flights (4.5 h) on or before this date are not counted again. These totals are 2.5 simulator and 1.0 NVG hours short of what was logged. The logged hours count.',
  );
});
