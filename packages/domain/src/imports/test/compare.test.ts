import { aFlight, aLogbook, anAircraft } from '@rotorbook/dev/sample/builders';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { flightSchema } from '../../flight/flight.validation';
import { NO_FAA_TENTHS } from '../../flight/flightDetail.choices';
import { recordsTakingTheirs } from '../compare/takeTheirs.service';
import { comparisonOf, rowsOf } from './previewOf';

const aircraft = ['UH-60M', 'C172', '2B60M'].map((designation) =>
  anAircraft({ designation, simulator: designation === '2B60M' }),
);

/** A flight of March 2025 with slices such as `NG 2.0`. */
function flown(day, dutyPosition, written, more = {}) {
  const slices = written.map((slice) => ({
    symbol: slice.split(' ')[0],
    tenths: Math.round(slice.split(' ')[1] * 10),
  }));
  const date = `2025-03-${String(day).padStart(2, '0')}`;
  return aFlight({
    aircraftId: aircraft[0].id,
    date,
    dutyPosition,
    tailNumber: '1320624',
    slices,
    ...more,
  });
}

function holding(...saved) {
  const modelOf = ({ aircraftId }) => aircraft.find(({ id }) => id === aircraftId).designation;
  return {
    logbook: {
      aircraft,
      flights: saved.map((flight) => ({ ...flight, aircraft: modelOf(flight) })),
    },
  };
}

/** Each row is `day|takeoff|duty|condition|hours`. */
const cafrs = (...rows) =>
  [
    'ACFT_MDS|SERIAL_NUM|FLT_DATE|FLT_BEGIN|DS_ID|FS_ID|HRS',
    ...rows.map((row) => `UH-60M|1320624|2025-03-${row}`),
  ].join('\n');

const outline = ({ differences }) =>
  differences.map(({ kind, date, fields }) =>
    [
      date.slice(-2),
      kind,
      ...fields.map(({ field, logbook, file }) => `${field} ${logbook}/${file}`),
    ].join(' '),
  );

function takingTheirs(saved, { differences }) {
  const stamp = () => ({
    id: crypto.randomUUID(),
    updatedAt: '2026-01-01T00:00:00.000Z',
    deleted: false,
  });
  const records = recordsTakingTheirs(differences, {
    logbook: aLogbook({ aircraft, flights: saved }),
    tagColors: [],
    stamp,
  });
  const byId = new Map(
    [...saved, ...records.map(({ record }) => flightSchema.parse(record))].map((each) => [
      each.id,
      each,
    ]),
  );
  return [...byId.values()].filter(({ deleted }) => !deleted);
}

const month = [
  flown(3, 'PC', ['D 1.0', 'NG 2.0'], { notes: 'Dust' }),
  flown(5, 'PC', ['D 1.4']),
  flown(10, 'PC', ['D 1.8']),
  flown(12, 'PI', ['D 2.1']),
  flown(20, 'PI', ['N 1.0']),
];
const miskeyed = cafrs(
  '03|1800|PC|D|1',
  '03|1800|PC|N|2',
  '10|0900|PI|D|1.8',
  '12|0900|PI|D|1.2',
  '20|2100|PI|N|1',
);

test('four mistakes in a record are four differences, with the totals side by side', () => {
  const comparison = comparisonOf(miskeyed, holding(...month));
  expect(outline(comparison)).toEqual([
    '03 differs nvg 2.0/0.0',
    '05 only_logbook',
    '10 differs dutyPosition PC/PI',
    '12 differs total 2.1/1.2 day 2.1/1.2',
  ]);
  expect(comparison).toMatchObject({ from: '2025-03-03', to: '2025-03-20', agreeing: 1 });
  expect(comparison.totals).toContainEqual({ category: 'total', logbook: 93, file: 70 });
});

test('importing that record says where duplicates differ, and marks the mis-keyed twin', () => {
  expect(rowsOf(miskeyed, holding(...month))).toMatchObject([
    { status: 'duplicate', reason: expect.stringContaining('NVG 2.0, but this has NVG 0.0') },
    { status: 'duplicate', reason: expect.stringContaining('Duty PC, but this has Duty PI') },
    { status: 'new', likelyTwin: true, reason: expect.stringContaining('this has Total 1.2') },
    { status: 'duplicate', reason: 'Matches 1.0 h as PI in UH-60M 1320624, in your logbook.' },
  ]);
});

test('the same flying cut differently is no difference, even beside a missing flight', () => {
  const saved = [
    flown(3, 'PC', ['D 1.0', 'NG 2.0']),
    flown(3, 'PC', ['D 0.5', 'N 1.5']),
    flown(3, 'PC', ['H 0.7']),
  ];
  const file = cafrs('03||PC|D|1', '03||PC|NG|2', '03||PC|D|0.5', '03||PC|N|1.5');
  expect(comparisonOf(file, holding(...saved)).differences).toMatchObject([
    { kind: 'only_logbook', logbook: [{ id: saved[2].id }] },
  ]);
});

test.each([
  [
    'a slice’s hours',
    cafrs('03||PC|D|1', '03||PC|NG|0.2'),
    '03 differs total 3.0/1.2 night 2.0/0.2 nvg 2.0/0.2',
  ],
  ['the date', cafrs('04|1|PC|D|1', '04|1|PC|NG|2'), '03 differs date 3 Mar 2025/4 Mar 2025'],
  [
    'the tail',
    cafrs('03|1|PC|D|1', '03|1|PC|NG|2').replaceAll('624', '642'),
    '03 differs tailNumber 1320624/1320642',
  ],
  [
    'the model',
    cafrs('03|1|PC|D|1', '03|1|PC|NG|2').replaceAll('60M', '60L'),
    '03 differs aircraft UH-60M/UH-60L',
  ],
])('a slip in %s is one difference', (_, file, difference) => {
  expect(outline(comparisonOf(file, holding(month[0]), { from: '2025-03-01' }))).toEqual([
    difference,
  ]);
});

test('what the file does not say is not compared', () => {
  const saved = flown(3, 'PC', ['D 1.0', 'NG 2.0'], { mission: 'Combat', crewSeat: 'left' });
  const totalOnly = comparisonOf(
    'Date|Aircraft|Duty|Total\n2025-03-03|UH-60M|PC|3',
    holding(saved),
  );
  expect(totalOnly.differences).toEqual([]);
  expect(totalOnly.totals).toContainEqual({ category: 'nvg', logbook: 20, file: null });

  const picOnly = 'Date|Aircraft|Total|PIC\n2025-03-03|UH-60M|1|1';
  expect(comparisonOf(picOnly, holding(flown(3, 'MP', ['D 1.0']))).differences).toEqual([]);

  const hoodAtNight = flown(3, 'PC', [], {
    slices: undefined,
    tenths: { day: 10, night: 5, hood: 5 },
  });
  expect(
    comparisonOf(cafrs('03|1|PC|D|1', '03|1|PC|H|.5'), holding(hoodAtNight)).differences,
  ).toEqual([]);
});

test('civil flights are left out, and other days are until the pilot widens the dates', () => {
  const saved = holding(
    flown(1, 'PI', ['D 1.0']),
    flown(20, 'PC', ['D 1.0'], { aircraftId: aircraft[1].id }),
    month[4],
  );
  const file = cafrs('20|2100|PI|N|1');
  expect(outline(comparisonOf(file, saved))).toEqual([]);
  expect(outline(comparisonOf(file, saved, { from: '2025-01-01' }))).toEqual(['01 only_logbook']);
});

test('taking theirs changes what differs and keeps the pilot’s notes', () => {
  const [corrected] = takingTheirs(month, comparisonOf(miskeyed, holding(...month)));
  expect(corrected).toMatchObject({
    id: month[0].id,
    notes: 'Dust',
    tenths: { night: 20, nvg: 0 },
  });
});

test('one flight of theirs takes over the routes and civil times of two of ours', () => {
  const leg = (route) =>
    flown(3, 'PC', ['D 1.0'], { route, faaTenths: { ...NO_FAA_TENTHS, crossCountry: 10 } });
  const legs = [leg('KAAA KBBB'), leg('KCCC')];
  const [kept] = takingTheirs(legs, comparisonOf(cafrs('03|1800|PI|D|2'), holding(...legs)));
  expect(kept).toMatchObject({
    route: 'KAAA KBBB KCCC',
    faaTenths: { crossCountry: 20, pic: null },
  });
});

test('whatever differs, taking theirs everywhere leaves a logbook with the file’s totals', () => {
  const slice = fc.tuple(fc.constantFrom('D', 'N', 'NG'), fc.constantFrom(0.5, 1, 1.2, 2.1));
  const flight = fc.tuple(
    fc.constantFrom(10, 11, 12),
    fc.constantFrom('PI', 'PC'),
    fc.array(slice, { minLength: 1, maxLength: 2 }),
  );
  const flights = fc.array(flight, { minLength: 1, maxLength: 5 });
  const property = fc.property(flights, flights, fc.boolean(), (ours, theirs, hasTakeoffs) => {
    const saved = ours.map(([day, duty, slices]) =>
      flown(
        day,
        duty,
        slices.map((each) => each.join(' ')),
      ),
    );
    const file = cafrs(
      ...theirs.flatMap(([day, duty, slices], nth) =>
        slices.map((each) => `${day}|${hasTakeoffs ? nth + 1 : ''}|${duty}|${each.join('|')}`),
      ),
    );
    const range = { from: '2025-03-01', to: '2025-03-31' };
    const after = comparisonOf(
      file,
      holding(...takingTheirs(saved, comparisonOf(file, holding(...saved), range))),
      range,
    );
    expect(outline(after)).toEqual([]);
    for (const { logbook, file: stated } of after.totals) expect(logbook).toBe(stated);
  });
  fc.assert(property, { seed: 759, numRuns: 300 });
});
