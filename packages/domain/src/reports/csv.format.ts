import Papa from 'papaparse';

// A spreadsheet runs a cell that starts like this as a formula, unless an apostrophe comes first.
// Text that already looks guarded is guarded again, so that `unguardCell` gives back what was typed.
const FORMULA = /^'*[=+\-@\t\r]/;

/** CSV that a spreadsheet opens as UTF-8, and in which text stays text. */
export function writeCsv(rows: (string | number)[][]): string {
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;
}

/** A cell without the apostrophe that `writeCsv` put before it. */
export function unguardCell(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}
