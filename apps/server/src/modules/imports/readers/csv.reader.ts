import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import {
  IMPORT_LIMITS,
  IMPORT_TOO_LONG,
  MAX_IMPORT_BYTES,
  tableScore,
  type ImportSource,
  type ImportTable,
} from '@rotorbook/domain';
import { chardet } from 'jschardet';
import Papa from 'papaparse';

import { UnreadableFile, withinColumnLimit } from './unreadable';

type Rows = ImportTable['rows'];

const SEPARATORS = [',', ';', '\t', '|'];
const HEAD_LENGTH = 32_000;
const MOST_BROKEN_QUOTES = 200;
// Titles and subtotals come on top of the flights, which are counted exactly later.
const MOST_LINES = IMPORT_LIMITS.rows * 2;
const BROKEN_QUOTE = 'A quotation mark on this line is not closed, or the file is cut off here.';

const WIDE_ROW = 100;

/** Holds only the filled cells. In full, 50,000 of LogTen's mostly empty rows would take 110 MB. */
class WideRow {
  readonly line: number;
  private readonly width: number;
  private readonly columns: number[] = [];
  private readonly texts: string[];

  constructor(line: number, cells: string[]) {
    this.line = line;
    this.width = cells.length;
    this.texts = cells.filter((text, column) => text && this.columns.push(column));
  }

  get cells(): string[] {
    const cells = Array<string>(this.width).fill('');
    this.columns.forEach((column, nth) => (cells[column] = this.texts[nth] ?? ''));
    return cells;
  }
}

const lineBreaksIn = (text: string) => text.split('\n').length - 1;

/** Adds rows up to the first broken quote, and gives where that row starts. */
function addRows(rows: Rows, text: string, delimiter: string, firstLine: number) {
  const reached = { offset: 0, line: firstLine, broken: false };
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors, meta }, parser) => {
      reached.broken = errors.length > 0;
      if (reached.broken || rows.length > MOST_LINES) return parser.abort();
      const cells = withinColumnLimit(data.map((cell) => cell.trim()));
      if (cells.some(Boolean))
        rows.push(
          cells.length > WIDE_ROW
            ? new WideRow(reached.line, cells)
            : { line: reached.line, cells },
        );
      reached.line += lineBreaksIn(text.slice(reached.offset, meta.cursor));
      reached.offset = meta.cursor;
    },
  });
  return reached;
}

/** An open quote would swallow the rows after it, so reading starts again on the next line. */
function splitRows(text: string, delimiter: string): Rows | null {
  const rows: Rows = [];
  for (let rest = text, line = 1, restarts = 0; restarts <= MOST_BROKEN_QUOTES; restarts++) {
    const reached = addRows(rows, rest, delimiter, line);
    if (!reached.broken) return rows;
    rows.push({ line: reached.line, cells: [], problem: BROKEN_QUOTE });
    const lineEnd = rest.indexOf('\n', reached.offset);
    rest = lineEnd < 0 ? '' : rest.slice(lineEnd + 1);
    line = reached.line + 1;
  }
  return null;
}

/** The one that gives the best header. Counting them would be misled by titles and decimal commas. */
function separatorOf(text: string): string {
  const scores = SEPARATORS.map((each) =>
    tableScore(splitRows(text.slice(0, HEAD_LENGTH), each) ?? []),
  );
  return SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',';
}

export function readCsv(name: string, bytes: Buffer): ImportSource[] {
  const { encoding } = chardet.detect(bytes, {
    maxBytes: MAX_IMPORT_BYTES,
    includeEncodings: ['utf-8', 'cp1252'],
  });
  // The decoder itself knows UTF-16, by its byte order mark.
  const text = legacyHookDecode(bytes, encoding ?? undefined).replace(/\r\n?/g, '\n');
  const rows = splitRows(text, separatorOf(text));
  if (!rows)
    throw new UnreadableFile(
      'Many quotation marks in this file are not closed. Save it again as CSV.',
    );
  if (rows.length === 0) throw new UnreadableFile('The file is empty.');
  if (rows.length > MOST_LINES) throw new UnreadableFile(IMPORT_TOO_LONG);
  const table = { rows, endsMidLine: !text.endsWith('\n') };
  return [{ name, kind: 'table', table }];
}
