import { aircraftKey } from '../../aircraft/aircraft.service';
import { totalTenths } from '../../hours/hours.service';
import { TIME_FIELDS } from '../../hours/hours.types';
import { groupedBy } from '../grouping';
import type { ImportFlight } from '../imports.validation';
import { importHash } from './hash.service';

/** What is compared of a row and of a saved flight. */
export type Flown = Pick<
  ImportFlight,
  'date' | 'aircraft' | 'tailNumber' | 'mission' | 'dutyPosition' | 'crewSeat' | 'tenths' | 'notes'
>;

export const tenthsFlown = (flights: readonly Flown[]) =>
  flights.reduce((sum, { tenths }) => sum + totalTenths(tenths), 0);

/** What makes two flights with one hash alike, weakest first. */
const TRAITS: ((flight: Flown) => string)[] = [
  (flight) => flight.notes,
  (flight) => flight.mission,
  (flight) => TIME_FIELDS.map((field) => flight.tenths[field]).join(),
  (flight) => flight.crewSeat,
  (flight) => aircraftKey(flight.aircraft),
];

/** Pairs flights of one hash, one for one: first those alike in every trait, last those alike in none. */
function pairTwins<Saved extends Flown>(
  rows: Flown[],
  saved: Saved[],
  matches: Map<Flown, Saved[]>,
): void {
  const waiting = new Set(rows);
  const free = new Set(saved);
  for (let mask = 2 ** TRAITS.length - 1; waiting.size > 0 && free.size > 0; mask--) {
    const traits = TRAITS.filter((_, index) => mask & (1 << index));
    const likeness = (flight: Flown) => traits.map((trait) => trait(flight)).join('\n');
    const alike = groupedBy(free, likeness);
    for (const row of waiting) {
      const twin = alike.get(likeness(row))?.pop();
      if (!twin) continue;
      matches.set(row, [twin]);
      waiting.delete(row);
      free.delete(twin);
    }
  }
}

// More tails than anyone flies in a day. It bounds the work on a file of nonsense.
const MOST_TAILS = 24;
const BLANK = '';

/** Pilots often type only the last digits of a serial. */
const isSameTail = (a: string, b: string) =>
  a === b || (Math.min(a.length, b.length) >= 3 && (a.endsWith(b) || b.endsWith(a)));

const tailsOf = (flights: readonly Flown[]) =>
  [...new Set(flights.map((flight) => flight.tailNumber))].slice(0, MOST_TAILS);

type TailPairing = [ofRows: string[], ofSaved: string[]];

/** The tails of rows and of saved flights that may be the same flying, narrowest first. */
function* tailPairings(rowTails: string[], savedTails: string[]): Generator<TailPairing> {
  const tails = new Set([...rowTails, ...savedTails]);
  for (const tail of tails) yield [[tail], [tail]];
  if (!tails.has(BLANK)) return;

  for (const tail of tails) {
    const orBlank = [tail, BLANK];
    yield [[tail], orBlank];
    yield [orBlank, [tail]];
    yield [orBlank, orBlank];
  }
  const reachable = (own: string[], others: string[]) =>
    others.includes(BLANK) ? own : [BLANK, ...others];
  yield [reachable(rowTails, savedTails), reachable(savedTails, rowTails)];
}

/** Marks rows of one day and aircraft that add up to the same hours as saved flights do. */
function matchRecut<Saved extends Flown>(
  rows: Flown[],
  saved: Saved[],
  matches: Map<Flown, Saved[]>,
): void {
  const free = new Set(saved);
  const among = (tails: string[]) => (flight: Flown) =>
    tails.some((tail) => isSameTail(tail, flight.tailNumber));
  for (const [rowTails, savedTails] of tailPairings(tailsOf(rows), tailsOf(saved))) {
    const ours = rows.filter((row) => !matches.has(row)).filter(among(rowTails));
    const theirs = [...free].filter(among(savedTails));
    if (tenthsFlown(ours) !== tenthsFlown(theirs)) continue;
    for (const row of ours) matches.set(row, theirs);
    for (const flight of theirs) free.delete(flight);
  }
}

/** Gives the saved flights that each duplicate row matched, and those that no row matched. */
export function findDuplicates<Saved extends Flown>(
  rows: readonly Flown[],
  saved: readonly Saved[],
) {
  const days = new Set(rows.map((row) => row.date));
  const matches = new Map<Flown, Saved[]>();
  let unmatched = saved.filter((flight) => days.has(flight.date));

  const runPass = (keyOf: (flight: Flown) => string, match: typeof pairTwins) => {
    if (unmatched.length === 0) return;
    const waiting = groupedBy(
      rows.filter((row) => !matches.has(row)),
      keyOf,
    );
    for (const [key, flights] of groupedBy(unmatched, keyOf)) {
      const own = waiting.get(key);
      if (own) match(own, flights, matches);
    }
    const taken = new Set([...new Set(matches.values())].flat());
    unmatched = unmatched.filter((flight) => !taken.has(flight));
  };
  runPass(importHash, pairTwins);
  runPass((flight) => `${flight.date}|${aircraftKey(flight.aircraft)}`, matchRecut);
  return { matches, unmatched };
}
