import {
  breakdownLabeller,
  formatDay,
  seatLabel,
  totalsOf,
  type Flight,
  type Logbook,
} from '@rotorbook/domain';

import { categoryCells, categoryColumns } from './hoursTables';
import type { Table } from './table';
import type { Column, Row } from './tableRows';

const FLIGHT_COLUMNS: Column[] = [
  { heading: 'Date', width: 57 },
  { heading: 'Aircraft', width: 44 },
  { heading: 'Tail', width: 44 },
  { heading: 'Duty', width: 26 },
  { heading: 'Seat', width: 28 },
  { heading: 'Mission' },
];

const LONGEST_DUTY_IN_CELL = 4;

/** A duty of the pilot's own can be too long for its column, and then shares the next two. */
function crewCells({ dutyPosition, crewSeat, mission }: Flight): Row['cells'] {
  const cells = [dutyPosition, crewSeat === 'other' ? '' : seatLabel(crewSeat), mission];
  if (dutyPosition.length <= LONGEST_DUTY_IN_CELL) return cells;
  return [cells.filter(Boolean).join(' · '), null, null];
}

/** Gives the paragraphs under a flight: its tags and notes, if they were asked for. */
export function notesReader({ tags }: Logbook, withNotes: boolean): (flight: Flight) => string[] {
  const tagNames = new Map(tags.map((tag) => [tag.id, tag.name]));
  return ({ tagIds, notes }) => {
    if (!withNotes) return [];
    const named = tagIds.flatMap((id) => tagNames.get(id) ?? []);
    return [named.join(', '), notes].filter(Boolean).join(' · ').split('\n');
  };
}

/** Every flight, oldest first, with each page closed by its own and the running totals. */
export function flightLog(logbook: Logbook, withNotes: boolean): Table {
  const { flights, aircraft } = logbook;
  const modelOf = breakdownLabeller('aircraft', aircraft);
  const notesOf = notesReader(logbook, withNotes);
  const oldestFirst = [...flights].reverse();
  const sumRow = (label: string, start: number, end: number): Row => ({
    cells: [
      ...FLIGHT_COLUMNS.map((_, index) => (index === 0 ? label : null)),
      ...categoryCells(totalsOf(oldestFirst.slice(start, end))),
    ],
  });

  return {
    title: 'Flights',
    size: 7.25,
    columns: [...FLIGHT_COLUMNS, ...categoryColumns(33)],
    rows: oldestFirst.map((flight) => ({
      cells: [
        formatDay(flight.date),
        modelOf(flight.aircraftId),
        flight.tailNumber,
        ...crewCells(flight),
        ...categoryCells(totalsOf([flight]), ''),
      ],
      notes: notesOf(flight),
    })),
    pageFoot: (start, end) => [
      sumRow('This page', start, end),
      sumRow('Earlier pages', 0, start),
      { ...sumRow('Running total', 0, end), kind: 'total' },
    ],
  };
}
