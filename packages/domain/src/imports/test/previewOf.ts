import { aLogbook } from '@rotorbook/dev/sample/builders';

import { compareImport } from '../compare/compare.service';
import { previewImport } from '../preview.service';
import { openSource } from '../sources.service';

const TODAY = '2026-03-15';

function tableOf(text, index) {
  const rows = text
    .split('\n')
    .map((line, at) => ({ line: at + 1, cells: line.split('|').map((cell) => cell.trim()) }))
    .filter((row) => row.cells.some(Boolean));
  return {
    name: `file${index + 1}.csv`,
    kind: 'table',
    table: { rows, endsMidLine: false },
  };
}

/** One table or several, written with `|` between the cells. */
function reading(
  tables,
  { logbook = {}, crewMembers = [], match, corrections = [], ...choices } = {},
) {
  const opened = [tables]
    .flat()
    .flatMap((text, index) =>
      openSource(tableOf(text, index), { matchFor: () => match, corrections }),
    );
  const { flights = [], ...others } = logbook;
  const context = {
    logbook: { ...aLogbook(), ...others },
    flights,
    revision: 7,
    today: TODAY,
    latestDay: TODAY,
    crewMembers,
    choices: { dateOrders: [], aircraft: [], ...choices },
    newId: () => crypto.randomUUID(),
  };
  return [opened, context];
}

export const previewOf = (tables, options) => previewImport(...reading(tables, options));
export const comparisonOf = (tables, options, range = {}) =>
  compareImport(...reading(tables, options), range);

export const rowsOf = (tables, options) => previewOf(tables, options).rows;
export const statusesOf = (tables, options) => rowsOf(tables, options).map((row) => row.status);

/** The categories that are not zero, or the error. */
export const hoursOf = (row) =>
  row.flight
    ? Object.fromEntries(Object.entries(row.flight.tenths).filter(([, tenths]) => tenths > 0))
    : row.reason;
