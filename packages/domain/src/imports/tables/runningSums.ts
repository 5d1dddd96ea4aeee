import { aircraftKey } from '../../aircraft/aircraft.service';
import { isEmptyOrZero, readHoursCell } from '../cells/cells.reader';
import type { ImportEntry } from '../imports.types';
import { HOURS_ROLES, PILOT_ROLES } from './columns.choices';

/** Some rows added up, column by column, and how many of their cells were rounded or not read. */
export type Sum = { tenths: number[]; rows: number; rounded: number; unread: number };

/** A total further back than this many others goes back to the top. */
const REMEMBERED_BREAKS = 60;
const NOTHING: Sum = { tenths: [], rows: 0, rounded: 0, unread: 0 };

const combined = (a: Sum, b: Sum, sign: 1 | -1): Sum => ({
  tenths: a.tenths.map((each, column) => each + sign * (b.tenths[column] ?? 0)),
  rows: a.rows + sign * b.rows,
  rounded: a.rounded + sign * b.rounded,
  unread: a.unread + sign * b.unread,
});

/** Each rounded cell can put a sum out by half a tenth. */
export const comesTo = (sum: Sum, column: number, stated: number) =>
  Math.abs((sum.tenths[column] ?? 0) - stated) <= Math.ceil(sum.rounded / 2);

/** The cells in which an entry has time, or something in its place. */
export function hoursCellsOf({ cells, slices }: ImportEntry): string[] {
  const hours =
    slices?.map((slice) => slice.hours) ?? HOURS_ROLES.map((role) => role && cells[role]);
  return [...hours, ...PILOT_ROLES.map((role) => cells[role])].filter(
    (text): text is string => Boolean(text) && !isEmptyOrZero(text ?? ''),
  );
}

const newTally = () => ({ all: NOTHING, breaks: [] as Sum[], byAircraft: new Map<string, Sum>() });

/** Adds rows up on the way down a table, to know what a total among them may stand for. */
export function runningSums() {
  // A total may have been typed before a row was pasted twice, or worked out after.
  const [everyRow, eachOnce] = [newTally(), newTally()];
  const tallies = [everyRow, eachOnce];
  return {
    add(entry: ImportEntry, tenths: number[]): void {
      const rounding: string[] = [];
      const unread = hoursCellsOf(entry).filter(
        (text) => typeof readHoursCell(text, rounding) !== 'number',
      );
      const row = { tenths, rows: 1, rounded: rounding.length, unread: unread.length };
      const key = aircraftKey(entry.cells.aircraft ?? '');
      for (const tally of entry.repeats ? [everyRow] : tallies) {
        tally.all = combined(row, tally.all, 1);
        tally.byAircraft.set(key, combined(row, tally.byAircraft.get(key) ?? NOTHING, 1));
      }
    },

    /** Notes a title, a header or a total, from which a later total may count. */
    addBreak(): void {
      for (const { all, breaks } of tallies) {
        if (breaks[0] !== all && breaks.unshift(all) > REMEMBERED_BREAKS) breaks.pop();
      }
    },

    /** The rows since each break, nearest first, then all of them, then those of one aircraft. */
    above(aircraft = ''): Sum[] {
      return tallies
        .flatMap(({ all, breaks, byAircraft }) => [
          ...[...breaks, NOTHING].map((start) => combined(all, start, -1)),
          (aircraft && byAircraft.get(aircraftKey(aircraft))) || NOTHING,
        ])
        .filter((sum) => sum.rows > 0);
    },
  };
}
