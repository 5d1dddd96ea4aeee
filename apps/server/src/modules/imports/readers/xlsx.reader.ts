import { IMPORT_LIMITS, MAX_UNPACKED_BYTES, type ImportSource } from '@rotorbook/domain';
import { unzipSync, zipSync, type UnzipFileInfo } from 'fflate';
import readWorkbook from 'read-excel-file/universal';

import { UnreadableFile } from './unreadable';

const MINUTE_MS = 60_000;
/** The moments from which workbooks count, on old Macs and elsewhere. */
const TIME_ZEROS = [Date.UTC(1904, 0, 1), Date.UTC(1899, 11, 30)];
const EARLIEST_DATE = Date.UTC(1910, 0, 1);

/** The workbook's XML, stored without compression, so that nothing can unpack past the cap. */
function withinUnpackedCap(bytes: Uint8Array): Uint8Array {
  let unpacked = 0;
  const filter = ({ name, size, originalSize }: UnzipFileInfo) => {
    if (!/\.(xml|rels)$/.test(name)) return false;
    unpacked += Math.max(size, originalSize);
    if (unpacked <= MAX_UNPACKED_BYTES) return true;
    throw new UnreadableFile(
      `This workbook unpacks to more than ${IMPORT_LIMITS.unpackedMegabytes} MB. Save the sheet of flights as CSV.`,
    );
  };
  return zipSync(unzipSync(bytes, { filter }), { level: 0 });
}

/** A date cell as its day. A time cell, such as 2:31, arrives as a moment just after the count began. */
function momentText(moment: number): string {
  const nearestMinute = Math.round(moment / MINUTE_MS) * MINUTE_MS;
  if (moment >= EARLIEST_DATE) return new Date(moment + 1).toISOString().slice(0, 10);
  const zero = TIME_ZEROS.find((each) => each <= nearestMinute);
  if (zero === undefined) return '#VALUE!';
  const minutes = (nearestMinute - zero) / MINUTE_MS;
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

function cellText(cell: unknown): string {
  if (cell instanceof Date) return momentText(cell.getTime());
  // A formula's 1.2999999999999998 is the 1.3 that the sheet shows.
  if (typeof cell === 'number') return String(Number(cell.toFixed(9)));
  return String(cell ?? '').trim();
}

/** Each sheet that holds anything. */
export async function readXlsx(name: string, bytes: Buffer): Promise<ImportSource[]> {
  const sheets = (await readWorkbook(withinUnpackedCap(bytes))).flatMap(({ sheet, data }) => {
    const rows = data
      .map((cells, index) => ({
        line: index + 1,
        cells: cells.slice(0, IMPORT_LIMITS.columns).map(cellText),
      }))
      .filter((row) => row.cells.some(Boolean));
    return rows.length > 0 ? { sheet, table: { rows, workbook: true, endsMidLine: false } } : [];
  });
  if (sheets.length === 0) throw new UnreadableFile('The workbook is empty.');
  return sheets.map(({ sheet, table }) => ({
    name: sheets.length > 1 ? `${name} (${sheet})` : name,
    kind: 'table',
    table,
  }));
}
