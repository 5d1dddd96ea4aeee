import { expect, test } from 'vitest';

import {
  addTenths,
  categoryTenths,
  flightHoursProblems,
  formatHours,
  percentOf,
  readHours,
  tenthsOf,
  typedHoursSchema,
} from '.';

test.each([
  ['1.5', 15],
  ['1,5', 15],
  ['.5', 5],
  ['1:30', 15],
  [':06', 1],
  ['2', 20],
  ['2.', 20],
  ['1.50', 15],
  [' 01.5 ', 15],
  ['', 0],
])('"%s" is %i tenths', (text, tenths) => {
  expect(typedHoursSchema.parse(text)).toBe(tenths);
});

test.each([
  ['1.55', 'Hours go in tenths: try 1.6'],
  ['2:31', 'Hours go in tenths: try 2.5'],
  ...['-1', '.', '1.5.2', '1:60', '1:5', '1e1', 'two'].map((text) => [
    text,
    'Type hours as 1.5 or 1:30',
  ]),
])('"%s" is refused: %s', (text, message) => {
  expect(typedHoursSchema.safeParse(text).error?.issues[0].message).toBe(message);
});

test('every amount under 1,000 hours reads back as it was written', () => {
  const amounts = Array.from({ length: 10_000 }, (_, tenths) => tenths);
  expect(amounts.map((tenths) => readHours(formatHours(tenths))?.tenths)).toEqual(amounts);
});

test('hours are written with one decimal and grouped thousands', () => {
  expect([0, 5, -5, 23164].map(formatHours)).toEqual(['0.0', '0.5', '-0.5', '2,316.4']);
});

test('ten flights of 1.2 meet 12 hours, and one tenth less never reads 100%', () => {
  const sum = tenthsOf();
  for (let flown = 0; flown < 10; flown += 1) addTenths(sum, tenthsOf({ day: 12 }));
  expect(percentOf(sum.day, 120)).toBe(100);
  expect(percentOf(4799, 4800)).toBe(99);
});

test.each([
  ['total', 30],
  ['aircraft', 30],
  ['unaided_night', 0],
  ['night_vision', 20],
  ['instrument', 30],
  ['nvg', 15],
])('overlapping time counts once toward %s', (category, expected) => {
  const tenths = tenthsOf({ day: 10, night: 20, nvg: 15, nvs: 15, hood: 20, weather: 20 });
  expect(categoryTenths(tenths, category)).toBe(expected);
});

test.each([
  [{ day: 120, night: 120, nvg: 120, nvs: 120, hood: 240, weather: 240 }, []],
  [{ sim: 20 }, []],
  [{}, ['Enter the hours flown']],
  [{ day: 15, nvg: 5 }, ['NVG cannot exceed night hours']],
  [{ night: 10, nvs: 11 }, ['NVS cannot exceed night hours']],
  [
    { day: 5, hood: 6, weather: 6 },
    ['Hood cannot exceed day + night hours', 'Weather cannot exceed day + night hours'],
  ],
  [{ day: 120, night: 121 }, ['Day + night cannot exceed 24 hours']],
  [{ sim: 20, hood: 10 }, ['Sim flights may carry only sim hours']],
])('a flight of %o: %o', (tenths, messages) => {
  expect(flightHoursProblems(tenthsOf(tenths)).map(({ message }) => message)).toEqual(messages);
});
