import { groupedBy } from '../grouping';
import type { Flown, MatchPass, Pairing } from './flown';

/** Runs the passes in turn, each on what the earlier ones left. Gives the pairings and what none took. */
export function matchFlights<Row extends Flown, Saved extends Flown>(
  { rows, saved }: { rows: readonly Row[]; saved: readonly Saved[] },
  passes: readonly MatchPass[],
) {
  const pairings: Pairing<Row, Saved>[] = [];
  const free = { rows: [...rows], saved: [...saved] };

  for (const { keyOf, pair } of passes) {
    if (free.rows.length === 0 || free.saved.length === 0) break;
    const waiting = groupedBy(free.rows, keyOf);
    waiting.delete(undefined);
    if (waiting.size === 0) continue;

    const taken = new Set<Flown>();
    for (const [key, flights] of groupedBy(free.saved, keyOf)) {
      const own = waiting.get(key);
      for (const pairing of own ? pair(own, flights) : []) {
        pairings.push(pairing);
        for (const flight of [...pairing.rows, ...pairing.saved]) taken.add(flight);
      }
    }
    free.rows = free.rows.filter((row) => !taken.has(row));
    free.saved = free.saved.filter((flight) => !taken.has(flight));
  }
  return { pairings, free };
}
