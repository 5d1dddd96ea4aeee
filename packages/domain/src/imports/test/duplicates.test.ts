import { aFlight } from '@rotorbook/dev/sample/builders';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { stillUnsaved } from '../confirm.service';
import { rowsOf, statusesOf } from './previewOf';

/** Each row is `tail|seat|duty|condition|hours`, on one day in one aircraft. */
const cafrs = (...rows) =>
  [
    'DATE|ACFT|SERIAL|SEAT|DUTY|CONDITION|HRS',
    ...rows.map((row) => `2025-03-04|AH-64E|${row}`),
  ].join('\n');
const typed = (tailNumber, day, more) => ({
  ...aFlight({ date: '2025-03-04', dutyPosition: 'PI', tailNumber, tenths: { day } }),
  aircraft: 'AH-64E',
  revision: 1,
  ...more,
});
const holding = (...flights) => ({ logbook: { flights } });

test('a typed flight with the same date, tail, total and duty is a duplicate, and is named', () => {
  const [row] = rowsOf(cafrs('15-03055||pi|D|1.5'), holding(typed('1503055', 15)));
  expect(row).toMatchObject({
    status: 'duplicate',
    reason: 'Matches 1.5 h as PI in AH-64E 1503055, in your logbook.',
  });
});

test('one saved flight marks one of two twins: the more alike', () => {
  const twins = cafrs('|F|PI|D|1.5', '|B|PI|D|1.5');
  expect(statusesOf(twins, holding(typed('', 15, { crewSeat: 'back' })))).toEqual([
    'new',
    'duplicate',
  ]);
  expect(statusesOf(twins, holding(typed('', 15, { crewSeat: 'front' })))).toEqual([
    'duplicate',
    'new',
  ]);
  expect(statusesOf(cafrs('||PI|N|1.5', '||PI|D|1.5'), holding(typed('', 15)))).toEqual([
    'new',
    'duplicate',
  ]);
  expect(statusesOf(twins, holding(typed('', 15), typed('', 15)))).toEqual([
    'duplicate',
    'duplicate',
  ]);
});

const [D, N] = ['duplicate', 'new'];
test.each([
  ['one flight against two rows', ['111||PC|D|1.3', '111||IP|D|1.2'], [typed('111', 25)], [D, D]],
  ['two flights against one row', ['111||PI|D|2.5'], [typed('111', 10), typed('111', 15)], [D]],
  ['a blank tail in the logbook', ['111||PC|D|1.3', '222||PC|D|1.2'], [typed('', 25)], [D, D]],
  ['a blank tail in the file', ['||PI|D|2.5'], [typed('111', 10), typed('222', 15)], [D]],
  [
    'a blank tail against one of two tails',
    ['111||PI|D|1', '222||PI|D|2'],
    [typed('', 20)],
    [N, D],
  ],
  ['a tail typed as its last digits', ['1503055||PI|D|1'], [typed('055', 10)], [D]],
  [
    'what is left after a twin',
    ['111||PI|D|2', '111||PC|D|1', '111||IP|D|2'],
    [typed('111', 20), typed('111', 30)],
    [D, D, D],
  ],
  [
    'each tail by itself',
    ['111||PC|D|1', '222||PC|D|2'],
    [typed('111', 10), typed('222', 5)],
    [D, N],
  ],
  ['another tail', ['111||PI|D|2.5'], [typed('222', 25)], [N]],
  ['another aircraft', ['111||PC|D|2.5'], [typed('111', 25, { aircraft: 'UH-60M' })], [N]],
  ['another day', ['111||PI|D|2.5'], [typed('111', 25, { date: '2025-03-05' })], [N]],
])('the same flying cut differently: %s', (_, rows, flights, statuses) => {
  expect(statusesOf(cafrs(...rows), holding(...flights))).toEqual(statuses);
});

test('rows that add up to other hours are new, and say what the day holds', () => {
  const reason = 'That day already holds 2.4 h as PI in AH-64E 111, in your logbook.';
  expect(rowsOf(cafrs('111||PC|D|1.3', '111||IP|D|1.2'), holding(typed('111', 24)))).toMatchObject([
    { status: N, reason },
    { status: N, reason },
  ]);
});

test.each(['', '624'])(
  'a flight typed with the tail "%s" is found among the day’s others',
  (tail) => {
    const day = cafrs('1320624||PI|D|2.1', '1320624||PI|N|1.3', '1320624||IP|N|1.2');
    expect(statusesOf(day, holding(typed(tail, 21)))).toEqual([D, N, N]);
    expect(rowsOf(day, holding(typed(tail, 25))).map((row) => row.likelyTwin)).toEqual([
      undefined,
      true,
      true,
    ]);
  },
);

test('the like flight of a day that the file does not cover is no twin', () => {
  const [row] = rowsOf(cafrs('||PI|D|1.5'), holding(typed('', 15, { date: '2025-03-03' })));
  expect(row.likelyTwin).toBeUndefined();
});

test('rows of a CAFRS file never duplicate each other', () => {
  expect(statusesOf(cafrs('111||PI|D|1', '111||PI|D|1'))).toEqual([N, N]);
});

test('a spreadsheet row is a duplicate only when every cell repeats', () => {
  const sheet = (...ids) =>
    ['Date|Aircraft|Duty|Day|ID', ...ids.map((id) => `2025-03-04|AH-64E|PI|1|${id}`)].join('\n');
  expect(rowsOf(sheet('a', 'b', 'A'))).toMatchObject([
    { status: N },
    { status: N },
    { status: D, reason: 'Repeats line 2.' },
  ]);
});

test('a flight in two of the files picked is new in the first only', () => {
  const rows = rowsOf([
    cafrs('111||PI|D|1'),
    cafrs('111||PI|D|1', '111||PI|D|1'),
    cafrs('||PC|D|2'),
  ]);
  expect(rows.map((row) => row.status)).toEqual([N, D, N, D]);
  expect(rows[1].reason).toContain('file1.csv');
});

test('whatever the logbook holds, a file that was imported has nothing new, in preview or on confirming', () => {
  const tail = fc.constantFrom('', '111', '222');
  const row = fc.tuple(
    tail,
    fc.constantFrom('F', 'B'),
    fc.constantFrom('PI', 'PC'),
    fc.constantFrom('D', 'NS'),
    fc.constantFrom(1, 2),
  );
  const flight = fc.tuple(tail, fc.constantFrom(10, 20, 30)).map((parts) => typed(...parts));

  const property = fc.property(
    fc.array(row, { minLength: 1, maxLength: 5 }),
    fc.array(flight, { maxLength: 3 }),
    (rows, before) => {
      const file = cafrs(...rows.map((cells) => cells.join('|')));
      const fresh = rowsOf(file, holding(...before)).flatMap((each) =>
        each.status === N ? each.flight : [],
      );
      const after = [
        ...before,
        ...fresh.map((each) => ({ ...each, revision: each.previewed.revision + 1 })),
      ];
      expect(statusesOf(file, holding(...after))).not.toContain(N);
      expect(stillUnsaved(fresh, after)).toEqual([]);
    },
  );
  fc.assert(property, { seed: 240812, numRuns: 500 });
});
