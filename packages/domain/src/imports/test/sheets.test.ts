import { aFlight } from '@rotorbook/dev/sample/builders';
import { expect, test } from 'vitest';

import { columnMatchSchema } from '../imports.validation';
import { hoursOf, previewOf, rowsOf } from './previewOf';

const hoursUnder = (headings, cells) =>
  rowsOf(`Date|Aircraft|Duty|${headings}\n2025-05-02|UH-60M|PI|${cells}`)[0];

test.each([
  'Date|Aircraft|Tail Number|Mission|Duty Position|Seat|Day|Night|NVG|Notes',
  'flight_date|A/C Type|Tail #|Mission Type|Duty|Crew Position|day_hrs|night_hrs|nvg_hrs|Remarks',
  'DATE (MM/DD/YYYY)|MDS|Serial No.|MSN|Role|Crew seat|Day (h)|Night time|Goggles|Comments',
])('reads the header %s', (header) => {
  expect(
    rowsOf(`${header}\n2025-05-02|uh60m|08-20123|t|pi|L|1|2|1.5|Fine`)[0].flight,
  ).toMatchObject({
    aircraft: 'UH-60M',
    tailNumber: '0820123',
    mission: 'Training',
    dutyPosition: 'PI',
    crewSeat: 'left',
    tenths: { day: 10, night: 20, nvg: 15 },
    notes: 'Fine',
  });
});

test('titles, blank rows, repeated headers and subtotals are neither flights nor errors', () => {
  const rows = rowsOf(`My logbook
    Name|Reyes|Date|2025-06-01

    Date|Aircraft|Duty|Day|Notes
    May 2025
    2025-05-02|UH-60M|PI|1.0|Total hydraulic failure
    Subtotal|||1.0
    |UH-60M||1.0
    2025-05-31|Total||1.0
    Date|Aircraft|Duty|Day|Notes
    2025-06-01|UH-60M|PI|2.0
    Grand total|UH-60M|PI|3.0
    Page 1 of 1`);
  expect(rows.map((row) => [row.status, row.line])).toEqual([
    ['new', 6],
    ['new', 11],
  ]);
});

test('odd minutes are rounded, which the preview says and the flight’s notes do not', () => {
  expect(hoursUnder('Day', '2:31')).toMatchObject({
    warnings: ['2:31 was rounded to 2.5 h.'],
    flight: { notes: '', tenths: { day: 25 } },
  });
});

test.each(['1.5', '1,5', '1.50', '1:30', '01:30:00', '1.5 hrs'])('%s is exactly 1.5', (hours) => {
  expect(hoursUnder('Day|Night', `${hours}|-`)).toMatchObject({
    warnings: undefined,
    flight: { tenths: { day: 15, night: 0 } },
  });
});

test.each([
  ['Day|Night|NVG|Total', '1|2|1.5|3', { day: 10, night: 20, nvg: 15 }],
  ['Day|Night|NVG|Total', '1|2|1.5|4.5', { day: 10, night: 35, nvg: 15 }],
  ['D|N|NG|H', '1|2|1.5|0.5', { day: 15, night: 35, nvg: 15, hood: 5 }],
  ['Day|Night|Unaided|NVG', '1|2|0.5|1.5', { day: 10, night: 20, nvg: 15 }],
  ['Time|Day|Night', '20:30||1', { night: 10 }],
  ['Day|Total', '1|#REF!', { day: 10 }],
  ['HR 2|FS 1|FS 2|HR 1', '2|D|NG|1', { day: 10, night: 20, nvg: 20 }],
  ['Day|FS_ID|HRS', 'Fri|N|1', { night: 10 }],
  ['D|N|NG', '||2', { night: 20, nvg: 20 }],
  ['D|DS|N|NS', '1|0.5||2', { day: 15, night: 20, nvs: 20 }],
  ['Day|Night|NVG|Hood|Total', '1|0.5|0.4|0.3|1.9', { day: 10, night: 9, nvg: 4, hood: 3 }],
  ['Hours|Night|Total', '1.5|1|12.5', { day: 5, night: 10 }],
  ['Total Time|Night', '3|1', { day: 20, night: 10 }],
])('%s with %s loses no hour', (headings, cells, hours) => {
  expect(hoursOf(hoursUnder(headings, cells))).toEqual(hours);
});

test('a total that fits no reading gets a warning', () => {
  expect(hoursUnder('Day|Total', '1|1.8').warnings).toEqual([
    expect.stringContaining('total is 1.8 h'),
  ]);
});

test('a running total is no cause for a warning, and a total alone is an error that says so', () => {
  expect(hoursUnder('Day|Total', '1|601.8').warnings).toBeUndefined();
  expect(hoursUnder('Day|Total', '|1.4').reason).toContain('total is 1.4 h');
});

test('a running total that happens to fit does not double NVG time', () => {
  const lines = [1.5, 3, 4.5, 6].map((total, day) => `2025-05-1${day}|UH-60M|PI||1.5|1.5|${total}`);
  const rows = rowsOf(['Date|Aircraft|Duty|Day|Night|NVG|Total', ...lines].join('\n'));
  expect(rows.map(hoursOf)).toEqual(Array(4).fill({ night: 15, nvg: 15 }));
});

test.each([
  ['on top of night', '1.5', { night: 20, nvg: 10 }],
  ['as part of night', '1', { night: 10, nvg: 10 }],
])('a row with no total counts NVG %s where the other rows do', (_, total, hours) => {
  const rows = rowsOf(`Date|Aircraft|Duty|Day|Night|NVG|Total
    2025-05-02|UH-60M|PI||1|1|
    2025-05-03|UH-60M|PI||1|0.5|${total}`);
  expect(hoursOf(rows[0])).toEqual(hours);
});

test.each(['UH-60M SIM||1|1|1|', 'UH-60M|SIM|1|1|1|', 'UH-60M|Sim 2|2|||', '2B60M||||1|2'])(
  'the simulator period %s is sim time alone',
  (cells) => {
    const sheet = `Date|Duty|Aircraft|Tail|Day|Night|NVG|Sim\n2025-05-02|PI|${cells}`;
    expect(rowsOf(sheet).map(hoursOf)).toEqual([{ sim: 20 }]);
  },
);

test.each([
  ['"|PI', 'aircraft model'],
  ['N/A|PI', 'aircraft model'],
  ['UH-60M|"', 'duty position'],
])('%s does not name the %s', (cells, what) => {
  const [row] = rowsOf(`Date|Aircraft|Duty|Day\n2025-05-02|${cells}|1`);
  expect(row.reason).toBe(`The ${what} is missing.`);
});

test.each([
  'Date|Aircraft|Duty|Landings||Conditions of flight|||Total\n|||Day|Night|Day|Night|NVG|',
  'Date|Aircraft|Duty|Landings||Hours|||\n|Type||Day|Night|Day|Night|NVG|Total',
])('a header on two rows is read as one, and landings are not hours', (header) => {
  const rows = rowsOf(`My log\n${header}\n2025-05-02|UH-60M|PI|4|3|0.5|2|1.5|2.5`);
  expect(rows.map(hoursOf)).toEqual([{ day: 5, night: 20, nvg: 15 }]);
});

test('a matching that finds no flights can still be changed', () => {
  const match = { roles: [null, 'date', 'day', 'aircraft'], duty: 'PC' };
  const [source] = previewOf('When|Bird|Moon|Sun\n2025-05-02|UH-60M||1.5', { match }).sources;
  expect(source).toMatchObject({ problem: expect.stringContaining('no flights'), columns: match });
});

test('a tail gets back the zero that a spreadsheet dropped, where there is reason to', () => {
  const logged = (tailNumber) => ({ ...aFlight({ tailNumber }), aircraft: 'UH-72A' });
  const tailOf = (file, logbook) => rowsOf(file, { logbook })[0].flight.tailNumber;
  const sheet = 'Date|Aircraft|Tail|Duty|Day\n2025-05-02|UH-72A|872044|PI|1';
  const cafrs = 'FLT_DATE|ACFT_MDS|SERIAL_NUM|DS_ID|FS_ID|HRS\n2025-05-02|UH-72A|872044|PI|D|1';
  expect(tailOf(sheet)).toBe('872044');
  expect(tailOf(`${sheet}\n2025-05-03|UH-72A|08-72044|PI|1`)).toBe('0872044');
  expect(tailOf(sheet, { flights: [logged('0872044')] })).toBe('0872044');
  expect(tailOf(cafrs)).toBe('0872044');
  expect(tailOf(cafrs, { flights: [logged('872044')] })).toBe('872044');
});

test('a decimal comma that split its cell is an error, not five hours of night', () => {
  expect(hoursUnder('Day|Night', '1|5|').reason).toContain('more cells than the header');
});

test('an unknown table shows its columns with samples, and reads once they are matched', () => {
  const file = 'When|Bird|Sun|Moon\n2025-05-02|UH-60M|1.5|\n2025-05-03|UH-60M||2';
  expect(previewOf(file).sources[0]).toMatchObject({
    problem: expect.stringContaining('No column is matched to the date'),
    columns: {
      headings: ['When', 'Bird', 'Sun', 'Moon'],
      samples: [['2025-05-02', '2025-05-03'], ['UH-60M'], ['1.5'], ['2']],
    },
  });
  const match = { roles: ['date', 'aircraft', 'day', 'night'], duty: 'PC' };
  expect(rowsOf(file, { match }).map(hoursOf)).toEqual([{ day: 15 }, { night: 20 }]);
});

test.each([
  [['date', 'aircraft', 'day', 'day'], 'Two columns are matched to Day hours.'],
  [['date', 'aircraft', 'condition', null], 'No column is matched to the hours in each condition.'],
])('the matching %j is refused', (roles, message) => {
  expect(
    columnMatchSchema.safeParse({ headings: ['a', 'b', 'c', 'd'], roles, duty: 'PI' }).error
      .issues[0].message,
  ).toBe(message);
});
