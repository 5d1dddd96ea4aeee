import { legibleTenths, saysSimulator } from '../cells/cells.reader';
import { withCorrections, type Corrections } from '../cells/corrections.service';
import { isDateCell } from '../cells/date.reader';
import type { TableFormat } from '../formats/formats.choices';
import type { ImportEntry, ImportTable, TableRow } from '../imports.types';
import type { ColumnMatch } from '../imports.validation';
import type { PassReason } from '../passedOver.choices';
import { HOURS_ROLES } from './columns.choices';
import { continueFrom } from './continuation.service';
import { entryAt, entryReader } from './entries.reader';
import { exportedRowKind, rowKind, type RowKind } from './rowKinds.service';
import { runningSums } from './runningSums';
import type { Section } from './sections.reader';

type TableReading = {
  table: ImportTable;
  match: ColumnMatch;
  format: TableFormat;
  corrections: Corrections;
};

/** The rows that a total further down takes in. */
const SUMMED: RowKind[] = ['flight', 'catch_up', 'earlier_total'];

const UNSURE =
  'This row could be a total of the rows above it. If it is a flight, give it a date, an aircraft and a duty, and no label such as “Total”.';

function applyKind(entry: ImportEntry, kind: RowKind): void {
  if (kind === 'unsure') entry.problem = UNSURE;
  else if (kind === 'catch_up') entry.catchUp = true;
  else if (kind !== 'flight') entry.passed = kind;
}

/** Finds a row whose every cell repeats an earlier one. A later leg repeats only under a repeated first. */
function repeatFinder(width: number) {
  const firstPlaces = new Map<string, string>();
  let head = '';
  return (entry: ImportEntry, { cells }: TableRow, continues: boolean) => {
    const own = cells
      .slice(0, width)
      .join('|')
      .normalize()
      .replace(/\.(?=\||$)/g, '')
      .replace(/\|+$/, '')
      .replace(/\s+/g, ' ')
      .toLowerCase();
    const whole = continues ? `${head}\n${own}` : own;
    const first = firstPlaces.get(whole);
    if (!first) firstPlaces.set(whole, entry.place);
    if (!continues) head = first ?? entry.place;
    return entry.corrected ? undefined : first;
  };
}

const titlesSimulator = (row?: TableRow) => saysSimulator(row?.cells.join(''));

function markSimulated(entry: ImportEntry): void {
  entry.cells.inSimulator = 'Yes';
  (entry.warnings ??= []).push('It stands under a simulator heading, so it is sim time.');
}

function bodyEntries(
  body: readonly TableRow[],
  title: TableRow | undefined,
  reading: TableReading,
): ImportEntry[] {
  const { table, match, format, corrections } = reading;
  const readEntry = entryReader(table, match);
  const repeatedPlace = repeatFinder(match.roles.length);
  const hoursColumns = match.roles.flatMap((role, column) =>
    HOURS_ROLES.includes(role) ? column : [],
  );
  const hoursOf = (row: TableRow) => hoursColumns.map((column) => legibleTenths(row.cells[column]));
  const sums = runningSums();
  const isSimulatorSheet = saysSimulator(table.workbook?.sheet);
  let isSimulatorPart = titlesSimulator(title);
  let above: ImportEntry | undefined;

  return body.map((row) => {
    const written = readEntry(row);
    format.tidy?.(written);
    const entry = withCorrections(written, corrections);
    const facts = {
      entry,
      row,
      flightAbove: above,
      sums: () => ({ own: hoursOf(row), above: sums.above(entry.cells.aircraft) }),
    };
    // A row with an id is from our own export, whatever words the pilot once typed into it.
    const isExported = format.writtenBy === 'logbook' || Boolean(entry.cells.id);
    const kindOf = isExported ? exportedRowKind : rowKind;
    const kind = entry.problem ? 'flight' : kindOf(facts);
    applyKind(entry, kind);
    if (format.writtenBy === 'logbook') return entry;

    if (kind === 'flight') {
      const continues =
        above !== undefined &&
        !isExported &&
        !entry.problem &&
        continueFrom(above, entry, row, match.roles);
      if (continues) entry.warnings = [`Continues ${above?.place.toLowerCase()}.`];
      const isNameless = entry.cells.name === '';
      if (format.writtenBy === 'person')
        entry.repeats = repeatedPlace(entry, row, continues || isNameless);
      if (isSimulatorSheet || isSimulatorPart) markSimulated(entry);
    }
    if (kind === 'title') isSimulatorPart = titlesSimulator(row);
    if (SUMMED.includes(kind)) sums.add(entry, hoursOf(row));
    if (kind !== 'flight') sums.addBreak();
    above = kind === 'flight' ? entry : undefined;
    return entry;
  });
}

/** One entry for each row of a section, in order, marked with what kind of row it is. */
export function tableEntries(section: Section, reading: TableReading): ImportEntry[] {
  const { table, match } = reading;
  const passed = (rows: readonly TableRow[], reason: PassReason) =>
    rows.map((row) => ({ ...entryAt(row, table), passed: reason }));
  // Sorting a sheet can leave flights above its header.
  const isFlight = ({ cells }: TableRow) =>
    isDateCell(cells[match.roles.indexOf('date')] ?? '') &&
    match.roles.some(
      (role, column) => HOURS_ROLES.includes(role) && legibleTenths(cells[column]) > 0,
    );
  const first = section.above.findIndex(isFlight);
  const titles = first < 0 ? section.above : section.above.slice(0, first);

  return [
    ...passed(section.aircraftList, 'aircraft_list'),
    ...passed(titles, 'title'),
    ...passed(section.header, 'header'),
    ...bodyEntries(
      [...section.above.slice(titles.length), ...section.body],
      titles.at(-1),
      reading,
    ),
  ].sort((a, b) => a.line - b.line);
}
