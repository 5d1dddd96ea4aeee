import type { Tenths } from '../hours/hours.types';
import type { ImportFlight } from './imports.validation';
import type { ColumnRole } from './tables/columns.choices';

export type TableRow = {
  line: number;
  /** Trimmed text. */
  cells: string[];
  /** Why the line could not be split into cells. */
  problem?: string;
};

export type ImportTable = {
  /** Blank rows are left out. */
  rows: TableRow[];
  /** A workbook stores digits as numbers, which have no leading zeros. */
  workbook: boolean;
  /** The text stops without a line break, as a file that was cut off does. */
  endsMidLine: boolean;
};

export type EntryCells = Partial<Record<ColumnRole, string>>;

export type WrittenSlice = { duty: string; condition: string; hours: string; seat: string };

/** What every reader gives: one line of a table or one crew line of a form, still as text. */
export type ImportEntry = {
  /** The line of a table, or the page of a PDF. */
  line: number;
  /** Where a person finds it: `Line 5`, `Page 2, flight 3`. */
  place: string;
  cells: EntryCells;
  /** Absent where the hours are in `cells`, by category. */
  slices?: WrittenSlice[];
  /** The form's flight block. A table's blocks are worked out from its cells. */
  block?: string;
  /** The place of an earlier spreadsheet row with the same cells. */
  repeats?: string;
  /** Something that the pilot should know of how the entry was read. */
  warning?: string;
  problem?: string;
};

/** A file, or one sheet of a workbook. */
export type ImportSource = { name: string } & (
  | { kind: 'form'; entries: ImportEntry[] }
  | { kind: 'table'; table: ImportTable }
  | { kind: 'unreadable'; problem: string }
);

/** The hours of one flight as read, with what the pilot should know of how. */
export type HoursRead = {
  tenths: Tenths;
  warnings: string[];
  instrument?: { atNight: boolean; otherwise: Tenths };
};

export type Unreadable = { problem: string };

/** One row of the preview, before it is compared with the logbook. */
export type Draft = { entry: ImportEntry } & (
  Unreadable | ({ flight: ImportFlight } & Omit<HoursRead, 'tenths'>)
);
