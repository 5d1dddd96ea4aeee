import { aFlight, aLogbook, anAircraft, aRequirement } from '@rotorbook/dev/sample/builders';
import { expect, test } from 'vitest';
import { assembleBoard, boardAsCsv, judgeAviator, layOutBoard, shownCell } from '../..';

const TODAY = '2026-01-15';
const unitId = crypto.randomUUID();
const issuedBy = { unitId, unitName: 'A Company', setId: crypto.randomUUID() };

function row(name, requirements, { designation = 'UH-60M', daysSinceSync = 0, company } = {}) {
  const aircraft = anAircraft({ designation });
  const flights = [
    ['2026-01-09', 14],
    ['2025-06-01', 90],
  ].map(([date, day]) => aFlight({ date, aircraftId: aircraft.id, tenths: { day } }));
  const own = requirements.map((fields) =>
    aRequirement({ aircraftIds: fields.kind ? [] : [aircraft.id], ...fields }),
  );
  const { totals, board } = judgeAviator(
    aLogbook({ profile: { birthMonth: 3 }, aircraft: [aircraft], flights, requirements: own }),
    TODAY,
    TODAY,
  );
  const labels = company ? [{ kind: 'company', name: company }] : [];
  return {
    person: { name, day: TODAY, status: totals.status, daysSinceSync, labels },
    entries: board,
    sets: [],
  };
}

const layoutOf = (rows, view = 'issued', options = {}) =>
  layOutBoard(assembleBoard(rows, [unitId], view), options);
const wordsOf = ({ columns, groups }) =>
  groups[0].people.map((aviator) =>
    columns.map((column) => {
      const cell = shownCell(aviator, column);
      return cell && `${column.title}: ${cell.label}, ${cell.figure}`;
    }),
  );

test('own rules that count the same share a column, and an untracked aircraft is grey in it', () => {
  const rows = [
    row('A', [{ name: 'Sixty days' }]),
    row('B', [{}], { designation: 'uh 60m', daysSinceSync: 15 }),
    row('C', []),
  ];
  expect(wordsOf(layoutOf(rows))).toEqual([
    ['UH-60M currency: Good, 10 Mar 2026'],
    ['UH-60M currency: Unconfirmed, 10 Mar 2026'],
    ['UH-60M currency: Not set up, Not tracked'],
  ]);
});

test('beside issued columns, the most urgent of an aviator’s own rules still shows', () => {
  const rows = [
    row('A', [
      {},
      { kind: 'readiness_item', issuedBy },
      { kind: 'readiness_item', name: 'Dunker', dueDate: '2026-01-01' },
    ]),
  ];
  expect(wordsOf(layoutOf(rows))).toEqual([
    ['Flight physical: Good, 31 Mar 2026', 'Own, most urgent: Expired, 1 Jan 2026'],
  ]);
  expect(layoutOf(rows, 'all').columns.map(({ title }) => title)).toEqual([
    'Flight physical',
    'UH-60M currency (own)',
    'Dunker (own)',
  ]);
});

test('the CSV keeps a missed period apart from the open one, and names as text', () => {
  const csv = boardAsCsv(layoutOf([row('=A1', [{}, { kind: 'semiannual_min' }])]));
  expect(csv).toContain(
    `"'=A1",,Missed,2026-01-15,0,10 Mar 2026,Good,3.0 h short,"Missed (3.0 h short on 30 Sep 2025; this period 1.4 of 12.0, to 31 Mar 2026)"`,
  );
});

test('groups follow a label, with the unlabelled last', () => {
  const rows = [row('A', []), row('B', [], { company: 'HHC' }), row('C', [], { company: 'A Co' })];
  expect(layoutOf(rows, 'all', { group: 'company' }).groups.map(({ name }) => name)).toEqual([
    'A Co',
    'HHC',
    'Company not set',
  ]);
});
