import { formatDay } from '../../day/day.format';
import { formatHours } from '../../hours/hours.format';
import { countOf, joinWords } from '../../text/text.format';
import { COMPARED_LABELS, type FieldDifference } from './differences.service';
import { tenthsFlown, type Flown, type Held, type Pairing } from './flown';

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

/** One side of some differences: `Duty PC, NVG 2.0`. */
export function describeFields(
  fields: readonly FieldDifference[],
  side: 'logbook' | 'file',
): string {
  return fields.map((each) => `${COMPARED_LABELS[each.field]} ${each[side]}`).join(', ');
}

function differing(fields: readonly FieldDifference[]): string {
  if (fields.length === 0) return '';
  return ` That has ${describeFields(fields, 'logbook')}, but this has ${describeFields(fields, 'file')}.`;
}

export function duplicateReason(
  { rows, saved }: Pairing<Flown, Held>,
  fields: readonly FieldDifference[],
): string {
  const match =
    rows.length + saved.length === 2
      ? `Matches ${listed(saved)}.`
      : `The rows of ${formatDay(rows[0]?.date ?? '')} add up to the same time as ${listed(saved)}.`;
  return match + differing(fields);
}

export function twinReason(
  { rows, saved }: Pairing<Flown, Held>,
  fields: readonly FieldDifference[],
): string {
  const relation = rows.length > 1 ? 'part of' : 'the same flight as';
  return `Probably ${relation} ${listed(saved)}.${differing(fields)}`;
}

export const sameDayReason = (held: readonly Held[]) => `That day already holds ${listed(held)}.`;
