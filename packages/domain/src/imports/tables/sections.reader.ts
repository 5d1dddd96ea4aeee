import { normalizeTail } from '../../flight/flight.choices';
import { IMPORT_LIMITS } from '../imports.limits';
import type { TableRow } from '../imports.types';
import { isHeaderRow, splitAtHeader } from './header.reader';
import { headingKey, meaningOf } from './headings.reader';

/** One header with the rows that it heads. Most files have one. */
export type Section = ReturnType<typeof splitAtHeader> & { aircraftList: TableRow[] };

const FLIGHTS_TITLE = /^flights table$/i;
const MOST_LISTED_AIRCRAFT = 5000;

const headerKey = (cells: readonly string[]) => cells.map(headingKey).join().replace(/,+$/, '');

/** A header with other columns starts a table of its own. The same header again does not. */
function splitAtHeaders(rows: readonly TableRow[]): Section[] {
  const sections: Section[] = [];
  let rest = rows;
  do {
    const { body, ...section } = splitAtHeader(rest);
    const known = section.header.map((row) => headerKey(row.cells));
    const isOther = (row: TableRow) => isHeaderRow(row) && !known.includes(headerKey(row.cells));
    // The likeliest header may not be the first: what stands above it is then a table too.
    const isSecond = section.above.some(isHeaderRow);
    const next = isSecond ? section.header[0] : body.find(isOther);
    const end = next && sections.length < IMPORT_LIMITS.files ? rest.indexOf(next) : rest.length;
    if (end === rest.length) sections.push({ ...section, body, aircraftList: [] });
    else sections.push(...splitAtHeaders(rest.slice(0, end)));
    rest = rest.slice(end);
  } while (rest.length > 0);
  return sections;
}

/** Puts each flight's aircraft, found by its tail, in columns before the flight's own. */
function withAircraftColumns(flights: Section, aircraftList: TableRow[]): Section {
  const list = splitAtHeader(aircraftList);
  const [listTail, flightTail] = [list, flights].map(({ headings }) =>
    headings.findIndex((heading) => meaningOf(heading)?.role === 'tail'),
  );
  const tailIn = (row: TableRow, column = -1) => normalizeTail(row.cells[column] ?? '');
  const columns = list.headings.flatMap((heading, column) =>
    heading && column !== listTail ? column : [],
  );
  const pick = (cells: readonly string[] = []) => columns.map((column) => cells[column] ?? '');
  const byTail = new Map(list.body.map((row) => [tailIn(row, listTail), pick(row.cells)]));
  byTail.delete('');
  return {
    ...flights,
    aircraftList,
    headings: [...pick(list.headings), ...flights.headings],
    body: flights.body.map((row) => ({
      ...row,
      cells: (byTail.get(tailIn(row, flightTail)) ?? pick()).concat(row.cells),
    })),
  };
}

/** The tables in a file. ForeFlight's has a table of aircraft above that of its flights. */
export function sectionsOf(rows: readonly TableRow[]): Section[] {
  const title = rows
    .slice(0, MOST_LISTED_AIRCRAFT)
    .findIndex(({ cells }) => FLIGHTS_TITLE.test(cells.find(Boolean) ?? ''));
  if (title <= 0) return splitAtHeaders(rows);
  return splitAtHeaders(rows.slice(title)).map((section, index) => {
    const joined = withAircraftColumns(section, rows.slice(0, title));
    return index === 0 ? joined : { ...joined, aircraftList: [] };
  });
}
