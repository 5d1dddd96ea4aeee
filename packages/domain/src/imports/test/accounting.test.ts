import { anAircraft } from '@rotorbook/dev/sample/builders';
import { describe, expect, test } from 'vitest';

import { hoursOf, previewOf, rowsOf } from './previewOf';

const sheet = (...rows) => ['Date|Aircraft|Duty|Day|Night|Remarks', ...rows].join('\n');
const [FIRST, SECOND] = ['2025-05-02|UH-60M|PC|1.5||', '2025-05-03|UH-60M|PC|1|2|'];

describe('a later leg', () => {
  test.each(['||||2|', '"|"|"||2|', '|||0|2|Back to base'])(
    '%s continues the row above, and says so',
    (leg) => {
      expect(rowsOf(sheet(FIRST, leg))[1]).toMatchObject({
        warnings: ['Continues line 2.'],
        flight: {
          date: '2025-05-02',
          aircraft: 'UH-60M',
          dutyPosition: 'PC',
          tenths: { day: 0, night: 20 },
        },
      });
    },
  );

  test('that equals the one flight above it could be its total, and is asked about', () => {
    expect(rowsOf(sheet(FIRST, '|||1.5||'))[1].reason).toContain('could be a total');
  });

  test('repeats another only if the rows above them do', () => {
    const leg = '||||0.5|Home';
    const statuses = rowsOf(sheet(FIRST, leg, SECOND, leg, FIRST, leg)).map((row) => row.status);
    expect(statuses).toEqual(['new', 'new', 'new', 'new', 'duplicate', 'duplicate']);
  });
});

describe('a file’s own total', () => {
  test.each([
    '|||2.5|2|',
    'Total|||2.5|2|',
    '2025-05-31|||2.5|2|Monthly total',
    '2025-05-31|UH-60M|PC|2.5|2|Subtotal',
    'Carried forward|||2.5|2|',
  ])('%s is passed over, and agrees', (total) => {
    expect(previewOf(sheet(FIRST, SECOND, total))).toMatchObject({
      balance: { file: 45, new: 45 },
      sources: [{ totals: { agreeing: 1, disagreeing: [] } }],
      passedOver: [{ reason: 'header' }, { reason: 'total', place: 'Line 4' }],
    });
  });

  test('that the rows do not come to is named', () => {
    expect(previewOf(sheet(FIRST, SECOND, 'Total|||3.7|2|')).sources[0].totals).toEqual({
      agreeing: 0,
      disagreeing: [{ place: 'Line 4', stated: 57, added: 45 }],
    });
  });

  test('allows for minutes that were rounded', () => {
    const rows = [1, 2, 3, 4].map((day) => `2025-05-0${day}|UH-60M|PC|1:03||`);
    expect(previewOf(sheet(...rows, '|||4:12||')).sources[0].totals.agreeing).toBe(1);
  });
});

test('the file’s hours are the new, duplicate, unreadable and passed-over ones together', () => {
  const lines = ['REYES M|D|1', 'REYES M|D|1', 'WU L|D|4'].map(
    (line) => `3 OCT 25|UH-60M|1|PC|${line}`,
  );
  const form = [
    'DATE|MODEL|FLIGHT|DS|NAME|FS|HR',
    ...lines,
    '3 OCT 25|UH-60M|2|PC|REYES M|ZZ|2',
  ].join('\n');
  expect(previewOf(form, { crewMembers: ['REYES M'] }).balance).toEqual({
    file: 80,
    new: 10,
    duplicate: 10,
    unreadable: 20,
    catchUp: 0,
    passedOver: 40,
  });
});

test.each([
  ['Day|Night|Moon', '1||1.5', 'flight hours in "Moon"'],
  ['Total|Night|Box', '||1.5', 'flight hours in "Box"'],
  ['Day|Night|NVG|Goggles', '|2|1|2', 'More than one column could hold NVG hours'],
  ['Flight time|Total|Night', '1.2|1.5|', 'More than one column could hold Total hours'],
  ['Night|NVG', '1|1', 'neither day hours nor a total'],
])('%s is asked about before any row is new', (headings, cells, question) => {
  const { sources, rows } = previewOf(
    `Date|Aircraft|Duty|${headings}\n2025-05-02|UH-60M|PI|${cells}`,
  );
  expect(sources[0].problem).toContain(question);
  expect(rows.map((row) => row.status)).toEqual(['error']);
});

test('a second header with other columns starts a table of its own', () => {
  const joined = `${sheet(FIRST)}\nDate|Aircraft|Duty|Night|Day|Tail|Seat\n2025-06-01|UH-60M|PC|2|||`;
  expect(rowsOf(joined).map(hoursOf)).toEqual([{ day: 15 }, { night: 20 }]);
});

test('flights that sorting left above the header are read', () => {
  expect(rowsOf(`${FIRST}\n${sheet(SECOND)}`).map(hoursOf)).toEqual([
    { day: 15 },
    { day: 10, night: 20 },
  ]);
});

test('an odd tail costs no flight', () => {
  expect(
    rowsOf('Date|Aircraft|Tail|Duty|Day\n2025-05-02|UH-60M|624/625 (swapped)|PI|1'),
  ).toMatchObject([
    {
      status: 'new',
      flight: { tailNumber: '624625SWAP' },
      warnings: [expect.stringContaining('624/625')],
    },
  ]);
});

test('an error is corrected in place, with the leg that continues it', () => {
  const file = sheet('TBD|UH-60M|PC|1.5||', '||||2|');
  const [{ entry, cells }] = rowsOf(file);
  expect(cells).toContainEqual({ role: 'date', text: 'TBD' });

  const corrections = [{ source: 'file1.csv', entry, cells: [{ role: 'date', text: '2 May 25' }] }];
  expect(rowsOf(file, { corrections }).map(({ flight }) => flight.date)).toEqual([
    '2025-05-02',
    '2025-05-02',
  ]);
});

describe('a catch-up row', () => {
  const file = sheet(
    FIRST,
    '2025-12-31|UH-60M|PI|600|250.5|From my 759',
    'Brought forward|UH-60L||8||',
  );

  test('is dated before the file’s flights, which it would otherwise stand in for', () => {
    expect(rowsOf(file).map((row) => row.broughtForward)).toMatchObject([
      undefined,
      { aircraft: 'UH-60M', asOf: '2025-05-01', tenths: { day: 6000, night: 2505 } },
      { aircraft: 'UH-60L', asOf: '2025-05-01', tenths: { day: 80 } },
    ]);
  });

  test('is not offered for an aircraft that has hours brought forward', () => {
    const aircraft = [anAircraft()];
    const [, row] = rowsOf(file, {
      logbook: { aircraft, broughtForward: [{ aircraftId: aircraft[0].id }] },
    });
    expect(row).toMatchObject({
      broughtForward: undefined,
      reason: expect.stringContaining('already have'),
    });
  });
});
