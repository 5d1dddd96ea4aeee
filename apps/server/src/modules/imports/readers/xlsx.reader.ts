import {
  IMPORT_LIMITS,
  MAX_UNPACKED_BYTES,
  type ImportSource,
  type ImportTable,
} from '@rotorbook/domain';
import { strFromU8, strToU8, unzipSync, zipSync, type UnzipFileInfo } from 'fflate';
import { readXlsx as readWorkbook } from 'hucre/xlsx';

import { UnreadableFile, withinColumnLimit } from './unreadable';

type Sheet = Awaited<ReturnType<typeof readWorkbook>>['sheets'][number];

const MINUTE_MS = 60_000;
/** The moments from which workbooks count, on old Macs and elsewhere. */
const TIME_ZEROS = [Date.UTC(1904, 0, 1), Date.UTC(1899, 11, 31)];
const EARLIEST_DATE = Date.UTC(1910, 0, 1);
/** Workbooks count a 29 February 1900 that never was, which a total of over 1,440 hours runs past. */
const AFTER_FALSE_LEAP_DAY = { start: Date.UTC(1900, 2, 1), end: Date.UTC(1904, 0, 1) };
const STYLES = 'xl/styles.xml';
const MOST_MERGED_CELLS = 1_000_000;

/** The workbook's XML, stored without compression, so that nothing can unpack past the cap. */
function repacked(bytes: Uint8Array): Uint8Array {
  let unpacked = 0;
  const filter = ({ name, size, originalSize }: UnzipFileInfo) => {
    if (!/\.(xml|rels)$/.test(name)) return false;
    unpacked += Math.max(size, originalSize);
    if (unpacked <= MAX_UNPACKED_BYTES) return true;
    throw new UnreadableFile(
      `This workbook unpacks to more than ${IMPORT_LIMITS.unpackedMegabytes} MB. Save the sheet of flights as CSV.`,
    );
  };
  const parts = unzipSync(bytes, { filter });
  // The reader takes a time shown as `hhmm` for a plain number, which would make 0130 into 0.1 h.
  parts[STYLES] &&= strToU8(strFromU8(parts[STYLES]).replace(/(formatCode="h+)(mm)/gi, '$1:$2'));
  return zipSync(parts, { level: 0 });
}

/** A date cell as its day. A time cell, such as 2:31, arrives as a moment just after the count began. */
function momentText(moment: number): string {
  const nearestMinute = Math.round(moment / MINUTE_MS) * MINUTE_MS;
  if (moment >= EARLIEST_DATE) return new Date(moment + 1).toISOString().slice(0, 10);
  const zero = TIME_ZEROS.find((each) => each <= nearestMinute);
  if (zero === undefined) return '#VALUE!';
  const skipped =
    moment >= AFTER_FALSE_LEAP_DAY.start && moment < AFTER_FALSE_LEAP_DAY.end ? 24 * 60 : 0;
  const minutes = (nearestMinute - zero) / MINUTE_MS + skipped;
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

function cellText(cell: unknown): string {
  if (cell instanceof Date) return momentText(cell.getTime());
  // A formula's 1.2999999999999998 is the 1.3 that the sheet shows.
  if (typeof cell === 'number') return String(Number(cell.toFixed(9)));
  return String(cell ?? '').trim();
}

function rowsOf(sheet: Sheet): ImportTable['rows'] {
  const rows: ImportTable['rows'] = sheet.rows.map((values, row) => {
    // A formula that was saved without its result is not an empty cell.
    const isUnworked = (column: number) =>
      sheet.cells?.get(`${row},${column}`)?.formula !== undefined;
    const cells = values.map((value, column) =>
      value === null && isUnworked(column) ? '#FORMULA!' : cellText(value),
    );
    return { line: row + 1, cells: withinColumnLimit(cells) };
  });

  let room = MOST_MERGED_CELLS;
  for (const { startRow, endRow, startCol } of sheet.merges ?? []) {
    const below = rows.slice(startRow + 1, endRow + 1);
    if ((room -= below.length) < 0)
      throw new UnreadableFile('This workbook has too many merged cells. Save it as CSV.');
    for (const row of below) (row.merged ??= []).push(startCol);
  }
  return rows.filter((row) => row.cells.some(Boolean));
}

/** Each sheet that holds anything. */
export async function readXlsx(name: string, bytes: Buffer): Promise<ImportSource[]> {
  const { sheets, dateSystem } = await readWorkbook(repacked(bytes));
  const filled = sheets
    .map((sheet) => ({ sheet: sheet.name, rows: rowsOf(sheet) }))
    .filter(({ rows }) => rows.length > 0);
  if (filled.length === 0) throw new UnreadableFile('The workbook is empty.');
  return filled.map(({ sheet, rows }) => ({
    name: filled.length > 1 ? `${name} (${sheet})` : name,
    kind: 'table',
    table: { rows, workbook: { sheet, from1904: dateSystem === '1904' }, endsMidLine: false },
  }));
}
