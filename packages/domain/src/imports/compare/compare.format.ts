import { SEAT_LABELS } from '../../flight/flight.choices';
import { formatHours } from '../../hours/hours.format';
import { CATEGORY_LABELS, TIME_FIELDS } from '../../hours/hours.types';
import type { BriefFlight, Comparison } from './compare.validation';

/** Aircraft, tail, mission, duty and seat, as far as the flight has them. */
export function flightParticulars(flight: BriefFlight): string[] {
  const seat = flight.crewSeat === 'other' ? '' : SEAT_LABELS[flight.crewSeat];
  return [flight.aircraft, flight.tailNumber, flight.mission, flight.dutyPosition, seat].filter(
    Boolean,
  );
}

/** `D 0.8, NG 1.7` as the form has it, or by kind of time for a flight that has no slices. */
export function describeHours({ tenths, slices }: BriefFlight): string {
  const parts =
    slices.length > 0
      ? slices.map((slice) => `${slice.symbol} ${formatHours(slice.tenths)}`)
      : TIME_FIELDS.flatMap((field) =>
          tenths[field] ? `${CATEGORY_LABELS[field]} ${formatHours(tenths[field])}` : [],
        );
  return parts.join(', ');
}

/** The kinds of time that either side has: its label, both figures, and how far the file is out. */
export function totalsTable(totals: Comparison['totals']) {
  return totals
    .filter(({ category, logbook, file }) => category === 'total' || logbook || file)
    .map(({ category, logbook, file }) => {
      const gap = file === null ? 0 : file - logbook;
      return {
        label: CATEGORY_LABELS[category],
        logbook: formatHours(logbook),
        file: file === null ? 'None kept' : formatHours(file),
        gap: gap === 0 ? '' : `${gap > 0 ? '+' : '−'}${formatHours(Math.abs(gap))}`,
      };
    });
}
