import {
  CATEGORY_LABELS,
  formatCount,
  formatHours,
  type BriefTotals,
  type HoursSummary,
  type Totals,
} from '@rotorbook/domain';

import type { Table } from './table';
import type { Column, Row } from './tableRows';

const PRINTED = ['day', 'night', 'nvg', 'nvs', 'hood', 'weather', 'sim', 'total'] as const;

const hoursCell = (tenths: number, none = '–') => (tenths > 0 ? formatHours(tenths) : none);
const countCell = (count: number) => (count > 0 ? formatCount(count) : '–');

/** The seven categories and their total. */
export function categoryColumns(width: number): Column[] {
  return PRINTED.map((category) => ({
    heading: CATEGORY_LABELS[category],
    width: category === 'weather' || category === 'total' ? Math.max(width, 38) : width,
    figures: true,
    bold: category === 'total',
  }));
}

export function categoryCells(totals: Totals, none?: string): string[] {
  return PRINTED.map((category) => hoursCell(totals[category], none));
}

export function categoryTable({ aircraft: rows, totals }: HoursSummary): Table {
  const rowOf = (label: string, figures: Totals): Row => ({
    cells: [label, countCell(figures.flights), ...categoryCells(figures)],
  });
  return {
    title: 'By aircraft',
    columns: [
      { heading: 'Aircraft' },
      { heading: 'Flights', width: 42, figures: true },
      ...categoryColumns(48),
    ],
    rows: [
      ...rows.map((row) => rowOf(row.label, row)),
      { ...rowOf('Total', totals), kind: 'total' },
    ],
  };
}

/** Duty positions and missions, with aircraft and simulator time apart. */
export function roleTables({ duty, mission, totals }: HoursSummary): [Table, Table] {
  const rowOf = (label: string, { flights, aircraft, sim, total }: BriefTotals): Row => ({
    cells: [label, countCell(flights), hoursCell(aircraft), hoursCell(sim), hoursCell(total)],
  });
  const tableOf = (title: string, heading: string, rows: HoursSummary['duty']): Table => ({
    title,
    columns: [
      { heading },
      { heading: 'Flights', width: 36, figures: true },
      { heading: 'Aircraft', width: 46, figures: true },
      { heading: 'Sim', width: 42, figures: true },
      { heading: 'Total', width: 48, figures: true, bold: true },
    ],
    rows: [
      ...rows.map((row) => rowOf(row.label, row)),
      { ...rowOf('Total', totals), kind: 'total' },
    ],
  });
  return [tableOf('By duty position', 'Duty', duty), tableOf('By mission', 'Mission', mission)];
}
