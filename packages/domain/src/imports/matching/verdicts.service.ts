import { isWithin } from '../../day/day.service';
import type { DayRange } from '../../day/day.types';
import { groupedBy } from '../grouping';
import type { ImportRow } from '../replies.validation';
import { fieldDifferences } from './differences.service';
import type { Flown, Held, Pairing, Unstated } from './flown';
import { duplicateReason, sameDayReason, twinReason } from './matching.format';
import { matchFlights } from './matching.service';
import { DUPLICATE_PASSES, TWIN_PASSES } from './passes.service';

export type Verdict = Pick<ImportRow, 'status' | 'reason' | 'likelyTwin' | 'differs'>;

/** From the first of these flights to the last. */
export function daysCovered(flights: readonly Pick<Flown, 'date'>[]): DayRange {
  const days = [...new Set(flights.map(({ date }) => date))].sort();
  return { start: days[0] ?? '', end: days.at(-1) ?? '' };
}

/** What the logbook says of each of a file's flights. One that it says nothing of is simply new. */
export function verdictsOn(rows: readonly Flown[], held: readonly Held[], unstated: Unstated) {
  const verdicts = new Map<Flown, Verdict>();
  function judge(pairing: Pairing<Flown, Held>, verdict: Verdict, reasonOf: typeof twinReason) {
    const fields = fieldDifferences(pairing, unstated);
    const differs = (fields.length > 0 && pairing.saved.some(({ file }) => !file)) || undefined;
    const reason = reasonOf(pairing, fields);
    for (const row of pairing.rows) verdicts.set(row, { ...verdict, reason, differs });
  }

  const duplicates = matchFlights({ rows, saved: held }, DUPLICATE_PASSES);
  for (const pairing of duplicates.pairings)
    judge(pairing, { status: 'duplicate' }, duplicateReason);

  // Only a flight that the file should have listed can be the twin of one that it does.
  const covered = daysCovered(rows);
  const unlisted = duplicates.free.saved.filter(({ date }) => isWithin(date, covered));
  const twins = matchFlights({ rows: duplicates.free.rows, saved: unlisted }, TWIN_PASSES);
  for (const pairing of twins.pairings)
    judge(pairing, { status: 'new', likelyTwin: true }, twinReason);

  const byDay = groupedBy(twins.free.saved, ({ date }) => date);
  for (const row of twins.free.rows) {
    const sameDay = byDay.get(row.date);
    if (sameDay) verdicts.set(row, { status: 'new', reason: sameDayReason(sameDay) });
  }
  return verdicts;
}
