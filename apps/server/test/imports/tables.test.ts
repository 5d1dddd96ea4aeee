import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';

import { flightsOf, previewOf, sample, workbookOf } from './support';

const SAMPLES = [
  ['form-table.csv', 'utf8', ','],
  ['cafrs-detailed.csv', 'utf8', ','],
  ['cafrs-short.csv', 'utf8', ','],
  ['spreadsheet.csv', 'windows-1252', ';'],
];

const eachCell = (rows, change) => rows.map((cells) => cells.map(change));
const csv = (rows, options) => `${Papa.unparse(rows, options)}\r\n`;

const SAVINGS = {
  tabs: (rows) => csv(rows, { delimiter: '\t' }),
  pipes: (rows) => csv(rows, { delimiter: '|' }),
  'semicolons and decimal commas': (rows) =>
    csv(
      eachCell(rows, (cell) => cell.replace(/^(\d*)\.(\d)$/, '$1,$2')),
      { delimiter: ';' },
    ),
  'quotes everywhere and old Mac line ends': (rows) => csv(rows, { quotes: true, newline: '\r' }),
  'a sep= line and a title with commas': (rows) =>
    `sep=;\nReyes, Maria, CW3, A Co\n\n${csv(rows, { delimiter: ';' })}`,
  'padded cells and blank lines': (rows) =>
    csv(
      eachCell(rows, (cell) => ` ${cell}\u00a0`),
      { newline: '\n\n' },
    ),
  'lower case': (rows) =>
    csv(eachCell(rows, (cell) => (cell === cell.toUpperCase() ? cell.toLowerCase() : cell))),
  'the first column last': (rows) => csv(rows.map(([first, ...rest]) => [...rest, first])),
  'UTF-16': (rows) => iconv.encode(csv(rows, { delimiter: '\t' }), 'utf16le', { addBOM: true }),
  'UTF-16 BE': (rows) => iconv.encode(csv(rows), 'utf16be', { addBOM: true }),
  'Windows-1252': (rows) => iconv.encode(csv(rows), 'windows-1252'),
  'a spreadsheet’s numbers': (rows) =>
    csv(eachCell(rows, (cell) => (/^[\d.]+$/.test(cell) ? Number(cell) : cell))),
  'xlsx with number cells': (rows) =>
    workbookOf({ Log: eachCell(rows, (cell) => (/^[\d.]+$/.test(cell) ? Number(cell) : cell)) }),
};

describe.each(SAMPLES)('%s', (name, encoding, delimiter) => {
  const rows = Papa.parse(iconv.decode(sample(name), encoding), {
    delimiter,
    skipEmptyLines: true,
  }).data;
  test.each(Object.keys(SAVINGS))('reads the same with %s', async (saving) => {
    expect(await flightsOf(SAVINGS[saving](rows), 'REYES M')).toEqual(
      await flightsOf(sample(name), 'REYES M'),
    );
  });
});

describe.each(['windows-1252', 'utf8'])('a long, nearly ASCII file in %s', (encoding) => {
  const plain = '2025-05-09;UH-72A;0872044;Service;PC;1,5;';
  test.each(['Grafenwöhr, with Muñoz', 'Pilot’s 30° bank – ½ h', 'naïve €5'])(
    'keeps "%s" on its last row',
    async (notes) => {
      const text = `Date;Aircraft;Tail;Mission;Duty;Day;Notes\n${`${plain}\n`.repeat(6000)}${plain}${notes}\n`;
      expect((await flightsOf(iconv.encode(text, encoding))).at(-1).notes).toBe(notes);
    },
  );
});

describe('a workbook', () => {
  const header = ['Date', 'Aircraft', 'Tail', 'Duty', 'Day', 'Night'];

  test.each([
    [false, 45933],
    [true, 44471],
  ])('has real dates, times and numbers (1904 dates: %s)', async (from1904, date) => {
    const Log = [
      ['My log'],
      [],
      header,
      [{ date }, 'UH-72A', 872044, 'PI', { time: 1.5 / 24 }, { duration: 151 / 1440 }],
      [{ date: date + 0.99 }, 'UH-72A', 72044, 'PI', 0.1 + 0.2, ''],
    ];
    const { rows } = await previewOf(workbookOf({ Log }, { from1904 }));
    expect(rows).toMatchObject([
      {
        place: 'Row 4',
        flight: { date: '2025-10-03', tailNumber: '0872044', tenths: { day: 15, night: 25 } },
      },
      { place: 'Row 5', flight: { date: '2025-10-03', tailNumber: '72044', tenths: { day: 3 } } },
    ]);
    expect(rows[1].warnings).toBeUndefined();
  });

  test.each([
    [false, 45933],
    [true, 44471],
  ])('has a date that lost its format (1904 dates: %s)', async (from1904, date) => {
    const Log = [header, [date, 'UH-72A', '', 'PI', 1.5, '']];
    expect(await flightsOf(workbookOf({ Log }, { from1904 }))).toMatchObject([
      { date: '2025-10-03' },
    ]);
  });

  test('keeps simulator periods on a sheet of their own', async () => {
    const on = (date) => [header, [date, 'UH-72A', '', 'PI', 1.5, '']];
    expect(
      await flightsOf(workbookOf({ Flights: on('2025-10-03'), Sim: on('2025-10-09') })),
    ).toMatchObject([{ tenths: { day: 15, sim: 0 } }, { tenths: { day: 0, sim: 15 } }]);
  });

  test('has the Army’s ways of showing dates and times, and formulas that give nothing', async () => {
    const Log = [
      header,
      [{ ddmmmyy: 45933 }, 'UH-72A', '', 'PI', { hhmm: 1.5 / 24 }, { formula: 'T(1)' }],
    ];
    expect(await flightsOf(workbookOf({ Log }))).toMatchObject([
      { date: '2025-10-03', tenths: { day: 15 } },
    ]);
  });

  test('gives the flights of every sheet, and names a sheet that has none', async () => {
    const year = (date) => [header, [date, 'UH-72A', '', 'PI', 1, '']];
    const { rows, sources } = await previewOf(
      workbookOf({
        Cover: [['Logbook']],
        Y24: year('2024-05-01'),
        Y25: year('2025-05-01'),
        Empty: [],
      }),
    );
    expect(rows.map((row) => row.flight.date)).toEqual(['2024-05-01', '2025-05-01']);
    expect(sources.map((source) => [source.name, Boolean(source.problem)])).toEqual([
      ['file (Cover)', true],
      ['file (Y24)', false],
      ['file (Y25)', false],
    ]);
  });

  test('that unpacks past the cap is refused', async () => {
    const packed = zipSync(
      { 'xl/worksheets/sheet1.xml': new Uint8Array(101 * 2 ** 20) },
      { level: 1 },
    );
    expect(await flightsOf(packed)).toContain('unpacks to more than 100 MB');
  });
});

describe('a damaged table', () => {
  const log = (...notes) =>
    [
      'Date,Aircraft,Duty,Day,Notes',
      ...notes.map((note, index) => `2025-05-0${index + 1},UH-60M,PI,1.5,${note}`),
    ].join('\n');
  const linesOf = async (text) =>
    (await previewOf(text)).rows.map((row) => [row.line, row.reason ?? row.flight.notes]);

  test('loses only the line with an open quote', async () => {
    expect(await linesOf(log('"two\nlines"', '"open', 'plain', '"a, b"'))).toEqual([
      [2, 'two\nlines'],
      [4, expect.stringContaining('not closed')],
      [5, 'plain'],
      [6, 'a, b'],
    ]);
  });

  test('never takes the 1 of a cut-off 1.5 for the hours', async () => {
    expect(await linesOf(log('whole', '').slice(0, -3))).toEqual([
      [2, 'whole'],
      [3, expect.stringContaining('cut off')],
    ]);
  });
});

test.each([
  ['no bytes', '', 'empty'],
  ['blank lines', '\r\n,,,\r\n', 'empty'],
  ['only a header', 'Date,Aircraft,Duty,Day\n', 'no flights'],
  ['a letter', 'Dear Maria, hello\nSee you soon, Dan\n', 'No table of flights'],
  ['some other JSON', '{"name": "x"}', 'not an export from Rotorbook'],
  ['half an export', '{"rotorbook":1,"flights":[', 'cut off'],
  ['1,001 columns', `${'Date,'.repeat(1000)}Day\n`, '1,000 columns'],
  ['a photo', Buffer.from('ffd8ffe000104a464946', 'hex'), 'scan'],
  ['an old or locked workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'password'],
  ['half a workbook', workbookOf({ Log: [['Date']] }).slice(0, 400), 'cut off'],
  [
    '50,001 rows',
    `Date,Aircraft,Duty,Day\n${'2025-05-01,UH-60M,PI,1\n'.repeat(50_001)}`,
    '50,000 rows',
  ],
])('%s is refused with its cause', async (_, content, cause) => {
  expect(await flightsOf(content)).toContain(cause);
});
