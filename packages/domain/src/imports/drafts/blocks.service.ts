import { aircraftKey } from '../../aircraft/aircraft.service';
import {
  isDitto,
  isEmptyCell,
  isEmptyOrZero,
  readDuty,
  readSeat,
  splitModel,
} from '../cells/cells.reader';
import { groupedBy } from '../grouping';
import type { ImportEntry, WrittenSlice } from '../imports.types';

/** The slices of one block that were flown in one duty and seat: one flight of the logbook. */
export type SortiePart = { duty: string; seat: string; slices: [PartSlice, ...PartSlice[]] };
type PartSlice = WrittenSlice & { entry: ImportEntry };

/** `09:00`, `0900` and `900` are one time, as `01` and `1` are one flight. */
const markOf = (text = '') =>
  isEmptyCell(text) ? '' : text.replace(/\W/g, '').replace(/^0+(?=.)/, '');

/** What tells one flight from the next, or null where the entry has no takeoff time or number. */
export function flightKey({ cells }: ImportEntry): string | null {
  const marks = [markOf(cells.takeoff), markOf(cells.flightNumber)];
  if (!marks.some(Boolean)) return null;
  return [
    cells.date,
    aircraftKey(splitModel(cells.aircraft ?? '').model),
    cells.tail,
    ...marks,
  ].join('|');
}

/** A repeated line must not add to the flight that it repeats, nor a nameless one to the pilot's. */
const standsAlone = ({ slices, repeats, problem, cells }: ImportEntry) =>
  !slices || repeats || (problem && cells.name === '');

/** The entries of each flight block, in file order. Dates and tails must be in their one spelling. */
export function blocksOf(entries: readonly ImportEntry[]) {
  const keyOf = (entry: ImportEntry) =>
    standsAlone(entry) ? entry : (entry.block ?? flightKey(entry) ?? entry);
  return [...groupedBy(entries, keyOf).values()];
}

const isUnused = ({ condition, hours }: WrittenSlice) =>
  isEmptyCell(condition) && isEmptyOrZero(hours);

/** A slice with no duty goes on in the duty and seat of the one before it. */
export function sortiePartsOf(block: readonly ImportEntry[]): SortiePart[] {
  const slices: PartSlice[] = [];
  for (const entry of block) {
    const modelSeat = splitModel(entry.cells.aircraft ?? '').seat;
    for (const slice of entry.slices ?? []) {
      if (isUnused(slice)) continue;
      const before = slice.duty && !isDitto(slice.duty) ? undefined : slices.at(-1);
      const duty =
        before?.duty ?? readDuty(slice.duty.length <= 3 ? slice.duty.toUpperCase() : slice.duty);
      slices.push({ ...slice, duty, seat: slice.seat || modelSeat || (before?.seat ?? ''), entry });
    }
  }
  const sortieParts = groupedBy(slices, ({ duty, seat }) => `${duty}|${readSeat(seat) ?? 'other'}`);
  return [...sortieParts.values()].map((own) => ({
    duty: own[0].duty,
    seat: own[0].seat,
    slices: own,
  }));
}
