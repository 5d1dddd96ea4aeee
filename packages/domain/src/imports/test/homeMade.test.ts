import { describe, expect, test } from 'vitest';

import { hoursOf, previewOf, rowsOf, statusesOf } from './previewOf';

const sheet = (headings, ...rows) =>
  [
    `Date|Aircraft|Duty|${headings}`,
    ...rows.map((cells, nth) => `2025-05-${10 + nth}|UH-60M|PC|${cells}`),
  ].join('\n');

test.each([
  ['count landings', sheet('Day|Night|Total', '11|0|1.4', '2|3|0.9'), [{ day: 14 }, { day: 9 }]],
  ['in a simulator', sheet('Type|Day', 'Sim|1.5', 'Flight|1'), [{ sim: 15 }, { day: 10 }]],
  [
    'day, night or NVG',
    sheet('Hours|Light', '1.5|NVG', '1|Day'),
    [{ night: 15, nvg: 15 }, { day: 10 }],
  ],
  [
    'simulator. Check whether "Light"',
    sheet('Hours|Light|Where', '1.5|N|Sim', '1|NG|Local'),
    [{ sim: 15 }, { night: 10, nvg: 10 }],
  ],
])('the question "… %s" comes with the right answer filled in', (question, file, hours) => {
  const [{ problem, columns }] = previewOf(file).sources;
  expect(problem).toContain(question);
  expect(rowsOf(file, { match: columns }).map(hoursOf)).toEqual(hours);
});

test.each([
  ['Total|Night|NVD', '1.5||1.5'],
  ['Total|Night|Inst', '1.5||0.5'],
  ['Mode|Hours|NVG', 'Night|1.5|1.2'],
  ['Conditions|Hours|Night', 'Day|1.5|0.5'],
])('the last kind of time in %s is not left out unasked', (headings, cells) => {
  expect(previewOf(sheet(headings, cells)).sources[0].problem).toContain(
    `hours in "${headings.split('|')[2]}"`,
  );
});

test('columns that only divide the same hours again raise no question', () => {
  const file = sheet('Total|Night|Night PIC|Night XC|Turbine', '1.5|0.5|0.5|0.5|1.5');
  expect(rowsOf(file).map(hoursOf)).toEqual([{ day: 10, night: 5 }]);
});

describe('a row that contradicts itself is an error', () => {
  test.each([
    ['Total|Night', '1.5|0.5', '0.8|13.0', 'total is 0.8 h'],
    ['Day|Total', '1.5|1.5', '15.0|1.5', 'total is 1.5 h'],
    ['Day|Total', '1.5|1.5', '1.0|2.5', 'total is 2.5 h'],
    ['Day|Night|Unaided', '1|1|1', '1||0.5', 'Unaided night cannot exceed'],
    ['Tail|Day|Night|Sim', '|1||', 'SIM|1|1|1', 'more than this simulator period'],
  ])('%s: after %s, %s', (headings, sound, cells, problem) => {
    expect(rowsOf(sheet(headings, sound, sound, cells))).toMatchObject([
      { status: 'new' },
      { status: 'new' },
      { status: 'error', reason: expect.stringContaining(problem) },
    ]);
  });

  test('unless rounded minutes explain it', () => {
    expect(statusesOf(sheet('Day|Night|Total', '1:03|1:03|2:06'))).toEqual(['new']);
  });
});

test('NVG is part of N where the total has no room for both', () => {
  expect(rowsOf(sheet('Total|N|NVG', '2|2|2')).map(hoursOf)).toEqual([{ night: 20, nvg: 20 }]);
});

test.each([
  ['|||2.5|2|May', ['error']],
  ['||Required|4|3|', ['error']],
  ['|||12|9|Minimum', ['error']],
  ['||YTD|2.5|2|', []],
  ['2025-05-31|All|PC|2.5|2|', []],
  ['||IP|2.5|2|', ['new']],
])('under two flights, %s gives %j', (line, statuses) => {
  const file = `${sheet('Day|Night|Remarks', '1.5||', '1|2|')}\n${line}`;
  expect(statusesOf(file).slice(2)).toEqual(statuses);
});

describe('whole numbers', () => {
  test.each([[['90', '18', '126']], [['12', '15', '5']], [['0130', '0018']]])(
    '%j are not taken for hours',
    (times) => {
      const rows = rowsOf(sheet('Duration', ...times));
      expect(rows.map((row) => row.reason)).toEqual(
        times.map(() => expect.stringContaining('1:30')),
      );
    },
  );

  test('are hours in short flights, and in earlier totals', () => {
    expect(statusesOf(sheet('Duration', '2', '1', '9'))).toEqual(['new', 'new', 'new']);
    const file = `${sheet('Duration', '600', '1')}\n2025-05-01|UH-72A|PI|110`;
    expect(previewOf(file).balance).toMatchObject({ new: 10, catchUp: 7100 });
  });
});

test.each([
  ['FS|HRS|Sim', 'D|1.5|Y', 'D|1|N'],
  ['FS|HRS|Sim', 'D|1.5|1.5', 'D|1|0'],
  ['Total|Simulator', '1.5|TRUE', '1|FALSE'],
  ['Total|Device', '1.5|Simulator', '1|Aircraft'],
  ['Mission|Day', 'Simulator|1.5', 'Sim engine failures|1'],
  ['Tail|Day', '2B60-1|1.5', '2CB|1'],
  ['Tail|Day', 'Bay 2 sim|1.5', 'G-BSIM|1'],
])('under %s, %s is a simulator period and %s is not', (headings, ...rows) => {
  expect(rowsOf(sheet(headings, ...rows)).map(hoursOf)).toEqual([{ sim: 15 }, { day: 10 }]);
});

test('rows under the title Simulator are sim time, up to the next title', () => {
  const file = `${sheet('Day', '1')}\nSimulator\n2025-06-01|UH-60M|PC|2\nAircraft\n2025-06-02|UH-60M|PC|3`;
  expect(rowsOf(file).map(hoursOf)).toEqual([{ day: 10 }, { sim: 20 }, { day: 30 }]);
});

test('a heading is read by what stands under it', () => {
  const file =
    'Day|Date|Aircraft|Type|Position|PIC|Dual|Total\nMon|2025-05-05|N123AB|R44|Left|X||1.5';
  expect(rowsOf(file)[0].flight).toMatchObject({
    aircraft: 'R44',
    tailNumber: 'N123AB',
    crewSeat: 'left',
    dutyPosition: 'PC',
    tenths: { day: 15 },
    faaTenths: { pic: 15 },
  });
});

test('a row that lost a cell is an error, not a flight in the duty 1.5', () => {
  const [row] = rowsOf('Date|Aircraft|Tail|Duty|Day|Night\n2025-05-02|UH-60M|PC|1.5|0.5');
  expect(row.reason).toContain('"1.5" is not a duty position');
});

test('a date of six digits that lost its zero is no count of days', () => {
  const file = 'Date|Aircraft|Duty|Day\n31425|UH-60M|PC|1.5\n101425|UH-60M|PC|1.5';
  expect(statusesOf(file)).toEqual(['error', 'error']);
});

test('a no-break space in a label changes nothing', () => {
  const file = `${sheet('Day', '1.5')}\nBrought\u00a0forward|UH-60L|PI|8`;
  expect(previewOf(file).balance).toMatchObject({ new: 15, catchUp: 80 });
  const totalled = `${sheet('Day|Remarks', '1.5|')}\n|||1.5|Page\u00a0total`;
  expect(statusesOf(totalled)).toEqual(['new']);
});

test('landings written as 6.0 are still suggested as landings', () => {
  const { roles } = previewOf(sheet('Day|Day', '6.0|1.4', '11.0|0.5')).sources[0].columns;
  expect(roles.slice(3)).toEqual(['dayLandings', 'day']);
});

test('a civil logbook’s earlier total has its simulator time on top', () => {
  const [row] = rowsOf('Date|Aircraft|Total|PIC|Night|Sim\n2020-01-01|UH-60M|850.0|400|200|100');
  expect(row.broughtForward.tenths).toMatchObject({ day: 6500, night: 2000, sim: 1000 });
});

test('sorties that are numbered anew each day stay apart', () => {
  const [first, second] = rowsOf(sheet('Sortie ID|Day', '1|1.5', '1|0.5'));
  expect(first.flight.sortieId).not.toBe(second.flight.sortieId);
});

test.each([
  ['fractions of a day', '0.0625 0.104166667'],
  ['hours and minutes', '1.3 0.45 2.15 1.55 1.05 0.5 2.2 1.1 3.25 0.35 1.4 2.3'],
])('times that are %s are errors', (unit, times) => {
  const reasons = rowsOf(sheet('Total', ...times.split(' '))).map((row) => row.reason);
  expect([...new Set(reasons)]).toEqual([expect.stringContaining(unit)]);
  expect(statusesOf(sheet('Total', ...times.split(' '), '1.75'))).not.toContain('error');
});

test.each([
  ['Date|Aircraft|PC|Dual|Total|Night\n2025-05-05|UH-60M|1.5||1.5|', '"PC"'],
  [sheet('Hours|Light', '1.5|D/N', '1|N/NG'), '"Light"'],
])('a column that would change the duty or the light is asked about', (file, column) => {
  expect(previewOf(file).sources[0].problem).toContain(column);
});

test('a flight of over 12 hours gets a warning', () => {
  expect(rowsOf(sheet('Day', '19.5'))[0].warnings).toEqual([
    expect.stringContaining('long for one'),
  ]);
});
