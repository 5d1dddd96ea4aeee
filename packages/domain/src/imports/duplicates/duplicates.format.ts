import { formatDay } from '../../day/day.format';
import { formatHours } from '../../hours/hours.format';
import { countOf, joinWords } from '../../text/text.format';
import { tenthsFlown, type Flown } from './duplicates.service';
import { importHash } from './hash.service';

/** A saved flight, or with `file`, a new row of a file picked before this one. */
export type Held = Flown & { file?: string };

const MOST_LISTED = 3;

function listed(flights: readonly Held[]): string {
  const shown = flights.slice(0, MOST_LISTED);
  const parts = shown.map((flight) => {
    const aircraft = `${flight.aircraft} ${flight.tailNumber}`.trim();
    return `${formatHours(tenthsFlown([flight]))} h as ${flight.dutyPosition} in ${aircraft}`;
  });
  if (flights.length > MOST_LISTED)
    parts.push(countOf(flights.length - MOST_LISTED, 'more flight'));
  const places = new Set(shown.map((flight) => flight.file ?? 'your logbook'));
  return `${joinWords(parts)}, in ${joinWords([...places])}`;
}

export function matchReason(row: Flown, matched: readonly Held[]): string {
  const isTwin =
    matched.length === 1 && matched.every((flight) => importHash(flight) === importHash(row));
  return isTwin
    ? `Matches ${listed(matched)}.`
    : `The rows of ${formatDay(row.date)} add up to the same time as ${listed(matched)}.`;
}

export const sameDayReason = (held: readonly Held[]) => `That day already holds ${listed(held)}.`;
