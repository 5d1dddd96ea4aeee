import {
  breakdownLabeller,
  formatDay,
  SEAT_LABELS,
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

/** Every flight, oldest first, with each page closed by its own and the running totals. */
export function flightLog({ flights, aircraft, tags }: Logbook, withNotes: boolean): Table {
  const modelOf = breakdownLabeller('aircraft', aircraft);
  const tagNames = new Map(tags.map((tag) => [tag.id, tag.name]));
  const noteOf = (flight: Flight) => {
    const named = flight.tagIds.flatMap((id) => tagNames.get(id) ?? []);
    return [named.join(', '), flight.notes].filter(Boolean).join(' · ');
  };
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
        flight.dutyPosition,
        SEAT_LABELS[flight.crewSeat],
        flight.mission,
        ...categoryCells(totalsOf([flight]), ''),
      ],
      notes: withNotes ? noteOf(flight).split('\n') : [],
    })),
    pageFoot: (start, end) => [
      sumRow('This page', start, end),
      sumRow('Earlier pages', 0, start),
      { ...sumRow('Running total', 0, end), kind: 'total' },
    ],
  };
}
