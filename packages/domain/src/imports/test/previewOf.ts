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
    table: { rows, workbook: false, endsMidLine: false },
  };
}

/** Previews one table or several, written with `|` between the cells. */
export function previewOf(tables, { logbook = {}, crewMembers = [], match, ...choices } = {}) {
  const opened = [tables]
    .flat()
    .map((text, index) => openSource(tableOf(text, index), () => match));
  return previewImport(opened, {
    aircraft: logbook.aircraft ?? [],
    flights: logbook.flights ?? [],
    profileName: logbook.profile?.displayName ?? '',
    revision: 7,
    today: TODAY,
    latestDay: TODAY,
    crewMembers,
    choices: { dateOrders: [], aircraft: [], ...choices },
    newId: () => crypto.randomUUID(),
  });
}

export const rowsOf = (tables, options) => previewOf(tables, options).rows;
export const statusesOf = (tables, options) => rowsOf(tables, options).map((row) => row.status);

/** The categories that are not zero, or the error. */
export const hoursOf = (row) =>
  row.flight
    ? Object.fromEntries(Object.entries(row.flight.tenths).filter(([, tenths]) => tenths > 0))
    : row.reason;
