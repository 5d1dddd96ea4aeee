import { expect, test } from 'vitest';

import { previewOf } from './previewOf';

const sheet = (...dates) =>
  ['Date|Aircraft|Duty|Day', ...dates.map((date) => `${date}|UH-60M|PI|1`)].join('\n');
const datesOf = ({ rows }) => rows.map((row) => row.flight?.date ?? row.reason);

test.each([
  '03 Oct 25',
  '03OCT25',
  '3-Oct-2025',
  '20251003',
  '2025-10-03',
  '10/3/2025',
  '10/03/25',
  '10-3-2025',
  '03.10.2025',
  '2025/10/3',
  'October 3, 2025',
  'Friday, October 3rd, 2025',
  '3 october 2025',
  '2025-Oct-03',
  '10/3/2025 0:00',
  '2025-10-03T23:30:00-10:00',
  '45933',
])('%s is 3 October 2025', (written) => {
  expect(datesOf(previewOf(sheet(written)))).toEqual(['2025-10-03']);
});

test('slashed dates are month first, and the preview says so', () => {
  const preview = previewOf(sheet('1/2/2025', '3/4/2025'));
  expect(datesOf(preview)).toEqual(['2025-01-02', '2025-03-04']);
  expect(preview.sources[0].dateOrder).toBe('month_first');
  expect(previewOf(sheet('2025-01-02')).sources[0].dateOrder).toBeUndefined();
});

test('one date that can only be day first turns the whole file', () => {
  const preview = previewOf(sheet('1/2/2025', '23/4/2025'));
  expect(datesOf(preview)).toEqual(['2025-02-01', '2025-04-23']);
  expect(preview.sources[0].dateOrder).toBe('day_first');
});

test('a slip in a month-first file is an error and turns nothing', () => {
  expect(datesOf(previewOf(sheet('1/2/2025', '23/4/2025', '4/24/2025')))).toEqual([
    '2025-01-02',
    expect.stringContaining('"23/4/2025"'),
    '2025-04-24',
  ]);
});

test('the pilot can switch the order', () => {
  const dateOrders = [{ source: 'file1.csv', order: 'day_first' }];
  expect(datesOf(previewOf(sheet('1/2/2025'), { dateOrders }))).toEqual(['2025-02-01']);
});

test('a short year can come first, and does where the file then reaches less far back', () => {
  const file = sheet('26-01-02', '25-10-26');
  expect(previewOf(file).sources[0].dateOrder).toBe('year_first');
  expect(datesOf(previewOf(file))).toEqual(['2026-01-02', '2025-10-26']);
  expect(datesOf(previewOf(sheet('15-01-24')))).toEqual(['2024-01-15']);
  const dateOrders = [{ source: 'file1.csv', order: 'year_first' }];
  expect(datesOf(previewOf(sheet('15/01/24'), { dateOrders }))).toEqual(['2015-01-24']);
});

test('a short year is never read as a year to come', () => {
  expect(datesOf(previewOf(sheet('1 Jan 26', '1 Jan 00', '1 Jan 98', '1 Dec 26')))).toEqual([
    '2026-01-01',
    '2000-01-01',
    '1998-01-01',
    'The date cannot be in the future',
  ]);
});

test.each(['2025-02-30', '3 Okt 25', 'yesterday', ''])(
  '"%s" is an error about the date',
  (written) => {
    expect(datesOf(previewOf(sheet(written, '2025-01-01')))).toEqual([
      expect.stringContaining('date'),
      '2025-01-01',
    ]);
  },
);
