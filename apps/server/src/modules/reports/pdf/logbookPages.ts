import {
  breakdownLabeller,
  civilCell,
  civilTimesOf,
  formatCivil,
  formatDay,
  modelsIn,
  type AircraftGroup,
  type CivilFigure,
  type Flight,
} from '@rotorbook/domain';

import type { CivilJob } from '../reports.types';
import { civilColumn, civilText } from './civilHeadings';
import { fitted } from './fittedTable';
import { notesReader } from './flightLog';
import { printable } from './fonts';
import { INK, type Paper } from './paper';
import type { Table } from './table';
import type { Band, Column, Row } from './tableRows';

type TextColumn = Column & { text: (flight: Flight) => string };
type FigureColumn = Partial<Column> & { figure: CivilFigure; of?: AircraftGroup; ifUsed?: true };
type LogColumn = TextColumn | FigureColumn;

const SIZE = 7;
// A longer one goes on a line of its own, where it has the width of the page.
const LONGEST_ROUTE_IN_CELL = 40;

const classColumn = (heading: string, of: AircraftGroup): FigureColumn => ({
  heading,
  group: 'Category and class',
  figure: 'total',
  of,
});

const CIVIL_COLUMNS: FigureColumn[] = [
  { figure: 'total', heading: 'Total\ntime', bold: true },
  classColumn('Heli.', 'helicopter'),
  classColumn('SE\nairplane', 'singleEngineAirplane'),
  classColumn('ME\nairplane', 'multiEngineAirplane'),
  { ...classColumn('Other', 'otherClass'), ifUsed: true },
  { ...classColumn('Not\nset', 'unknownClass'), ifUsed: true },
  { figure: 'pic' },
  { figure: 'sic' },
  { figure: 'instructor' },
  { figure: 'dual' },
  { figure: 'solo' },
  { figure: 'crossCountry' },
  { figure: 'night', heading: 'Night', group: undefined },
  { figure: 'weather' },
  { figure: 'hood' },
  { figure: 'approaches' },
  { figure: 'dayLandings', heading: 'Day', group: 'Landings' },
  { figure: 'nightLandings', heading: 'Night', group: 'Landings' },
  { figure: 'nvg', group: 'Army' },
];

const SIMULATOR_COLUMNS: FigureColumn[] = [
  { figure: 'simInstrument', heading: 'Instrument', group: 'Simulator time' },
  { figure: 'simDual', heading: 'Instruction received', group: 'Simulator time' },
  { figure: 'sim', heading: 'Session total', group: 'Simulator time', bold: true },
];

/** Model, tail and duty get the room that their longest entry needs, within a limit. */
function textColumns(paper: Paper, flights: readonly Flight[], { logbook }: CivilJob) {
  const sized = (heading: string, text: TextColumn['text']): TextColumn => {
    const words = [heading, ...new Set(flights.map(text))].map(printable);
    const widthOf = (word: string) => paper.widthOf(word, { size: SIZE, face: 'bold' });
    const widest = words.reduce((most, word) => Math.max(most, widthOf(word)), 0);
    return { heading, text, width: Math.min(52, widest + 7) };
  };
  const modelOf = breakdownLabeller('aircraft', logbook.aircraft);
  const remarks = ({ route, mission }: Flight) =>
    [route.length <= LONGEST_ROUTE_IN_CELL && route, mission].filter(Boolean).join(' · ');
  return {
    leading: [
      { heading: 'Date', width: 52, text: ({ date }: Flight) => formatDay(date) },
      sized('Model', ({ aircraftId }) => modelOf(aircraftId)),
      sized('Ident', ({ tailNumber }) => tailNumber),
      { heading: 'Route and mission', text: remarks },
    ],
    duty: sized('Duty', ({ dutyPosition }) => dutyPosition),
  };
}

function signatureLine(paper: Paper): Band {
  const { left, right } = paper.area;
  const style = { size: 7.5, color: INK.textSecondary };
  const draw = (top: number) => {
    paper.write('I certify that the entries on this page are true.', left + 4, top + 17, style);
    paper.write('Pilot’s signature', right - 354, top + 17, { ...style, align: 'right' });
    paper.horizontalLine(right - 350, top + 25, 220, INK.text);
    paper.write('Date', right - 94, top + 17, { ...style, align: 'right' });
    paper.horizontalLine(right - 90, top + 25, 90, INK.text);
  };
  return { height: 26, draw };
}

/** A column's cell for each flight, and its three totals for the flights from `start` up to `end`. */
type Tally = {
  column: Column;
  cells: string[];
  totals: (start: number, end: number) => (string | null)[];
};

function tallies(columns: LogColumn[], flights: readonly Flight[], { civil }: CivilJob): Tally[] {
  const times = flights.map((flight) => civilTimesOf([flight], civil.dutyRoles));
  return columns.flatMap((column): Tally | [] => {
    if ('text' in column) return { column, cells: flights.map(column.text), totals: () => [] };

    const { figure } = column;
    const career = civilCell(modelsIn(civil.models, column.of), figure);
    if (column.ifUsed && career.value === 0) return [];
    const counted = new Set(career.aircraftIds);
    const values = flights.map(({ aircraftId }, index) =>
      counted.has(aircraftId) ? (times[index]?.[figure] ?? 0) : 0,
    );
    // Counting back from the career's figure makes the last page end on it.
    const before = [career.value];
    for (const value of values.toReversed()) before.push((before.at(-1) ?? 0) - value);
    const upTo = (index: number) => before[values.length - index] ?? 0;
    return {
      column: { ...civilColumn(career), ...column },
      cells: values.map((value) => (value > 0 ? formatCivil({ figure, value }) : '')),
      totals: (start, end) => [
        civilText({ figure, value: upTo(end) - upTo(start) }),
        civilText({ ...career, value: upTo(start) }),
        civilText({ ...career, value: upTo(end) }),
      ],
    };
  });
}

const TOTAL_LABELS = ['This page', 'Forwarded', 'Total to date'];

/** Pages of flights or of simulator sessions, oldest first, each closed by totals and a signature. */
export function logbookTable(
  paper: Paper,
  kind: 'flights' | 'simulator',
  flights: readonly Flight[],
  job: CivilJob,
): Table {
  const { leading, duty } = textColumns(paper, flights, job);
  const trailing =
    kind === 'flights'
      ? [...CIVIL_COLUMNS, { ...duty, group: 'Army' }]
      : [duty, ...SIMULATOR_COLUMNS];
  const columns = tallies([...leading, ...trailing], flights, job);
  const notesOf = notesReader(job.logbook, job.withNotes);

  const pageFoot = (start: number, end: number) => {
    const totals = columns.slice(1).map((column) => column.totals(start, end));
    return TOTAL_LABELS.map((label, line): Row => ({
      cells: [label, ...totals.map((texts) => texts[line] ?? null)],
      kind: line === 2 ? 'total' : undefined,
    }));
  };
  const table: Table = {
    title: kind === 'flights' ? 'Flights' : 'Simulator sessions, which are not flight time',
    columns: columns.map(({ column }) => column),
    rows: flights.map((flight, index) => ({
      cells: columns.map(({ cells }) => cells[index] ?? ''),
      notes: [flight.route.length > LONGEST_ROUTE_IN_CELL ? flight.route : '', ...notesOf(flight)],
    })),
    pageFoot,
    pageEnd: signatureLine(paper),
  };
  const widest = pageFoot(0, flights.length);
  return fitted(paper, table, { widest, leastTextWidth: 72, largestSize: SIZE });
}
