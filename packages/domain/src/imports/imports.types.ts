import type { ConditionSlice } from '../condition/condition.service';
import type { Tenths } from '../hours/hours.types';
import type { ImportBroughtForward, ImportFlight } from './imports.validation';
import type { PassReason } from './passedOver.choices';
import type { ColumnRole } from './tables/columns.choices';

export type TableRow = {
  line: number;
  /** Trimmed text. */
  cells: string[];
  /** The columns in which a workbook merges this row's cell with the one above. */
  merged?: number[];
  /** Why the line could not be split into cells. */
  problem?: string;
};

/** A workbook stores digits as numbers, which have no leading zeros, and dates as counts of days. */
export type Workbook = { sheet: string; from1904: boolean };

export type ImportTable = {
  /** Blank rows are left out. */
  rows: TableRow[];
  workbook?: Workbook;
  /** The text stops without a line break, as a file that was cut off does. */
  endsMidLine: boolean;
};

/** A role is absent where the file has no column for it, and blank where the row leaves it empty. */
export type EntryCells = Partial<Record<ColumnRole, string>>;

export type WrittenSlice = { duty: string; condition: string; hours: string; seat: string };

/**
 * What every reader gives: one line of a table or one crew line of a form, still as text. No step
 * drops an entry. One that is no flight gets a `problem` or is `passed`, and the preview lists it.
 */
export type ImportEntry = {
  /** Tells it from the other entries of its source, whatever the pilot chooses. */
  key: number;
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
  /** The file says that these are totals from before it began. */
  catchUp?: boolean;
  /** The pilot has retyped a cell in the preview. */
  corrected?: boolean;
  /** What the pilot should know of how the entry was read. */
  warnings?: string[];
  problem?: string;
  passed?: PassReason;
};

export type FormEntry = Omit<ImportEntry, 'key'>;

/** A file, or one sheet of a workbook. */
export type ImportSource = { name: string } & (
  | { kind: 'form'; entries: FormEntry[] }
  | { kind: 'table'; table: ImportTable }
  | { kind: 'backup'; content: unknown }
  | { kind: 'unreadable'; problem: string }
);

/** The hours of one flight as read, with what the pilot should know of how. */
export type HoursRead = {
  tenths: Tenths;
  slices?: ConditionSlice[];
  warnings: string[];
  instrument?: { atNight: boolean; otherwise: Tenths };
};

export type Unreadable = { problem: string };

export type DraftResult =
  | (Unreadable & { broughtForward?: ImportBroughtForward })
  | ({ flight: ImportFlight } & Pick<HoursRead, 'warnings' | 'instrument'>);

/** One row of the preview, before it is compared with the logbook. */
export type Draft = DraftResult & {
  /** The entry that the row is shown at. */
  entry: ImportEntry;
  /** Every entry that gave it hours. */
  joined: readonly ImportEntry[];
  /** Which of its sortie's parts it is. */
  part: number;
  /** Its hours, or for an error as much of them as can be read. */
  tenths: number;
};
