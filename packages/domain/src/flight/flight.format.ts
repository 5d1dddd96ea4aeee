import { TAG_MODES } from '../condition/condition.service';
import { formatHours } from '../hours/hours.format';
import type { Tag } from '../tag/tag.validation';
import { countOf } from '../text/text.format';
import { type CrewSeat, SEAT_LABELS } from './flight.choices';
import type { FlightFields } from './flight.validation';
import { COUNT_FIELDS, type CountField, FAA_FIELDS, FAA_LABELS } from './flightDetail.choices';
import { type FlightTags, tagCountIn } from './tagCount.service';

/** A seat that only a newer version knows is shown as it is stored. */
export function seatLabel(seat: CrewSeat): string {
  return SEAT_LABELS[seat] ?? seat;
}

/** `Front seat`, or nothing for a seat that was not given. */
export function formatSeat(seat: CrewSeat | null): string {
  return seat === null || seat === 'other' ? '' : `${seatLabel(seat)} seat`;
}

/** `Dust landing × 4, NG`, over all of `parts`. A tag with no count is just its name. */
export function formatTag({ id, name }: Tag, parts: readonly FlightTags[]): string {
  if (parts.every(({ tagCounts }) => tagCounts.length === 0)) return name;
  const counts = TAG_MODES.flatMap((mode) => {
    const count = parts.reduce((sum, part) => sum + tagCountIn(part, id, mode), 0);
    return count > 0 ? `× ${count}, ${mode}` : [];
  });
  return `${name} ${counts.join(' · ')}`.trim();
}

const COUNT_NOUNS: Record<CountField, [one: string, many?: string]> = {
  dayLandings: ['day landing'],
  nightLandings: ['night landing'],
  approaches: ['approach', 'approaches'],
  holds: ['hold'],
  nvgOperations: ['NVG operation'],
};

export function formatFlightCount(field: CountField, count: number): string {
  return countOf(count, ...COUNT_NOUNS[field]);
}

/** `3 day landings`, `Cross-country 1.5`: each count and civil time that a flight has. */
export function formatDetails({ counts, faaTenths }: Pick<FlightFields, 'counts' | 'faaTenths'>) {
  const counted = COUNT_FIELDS.filter((field) => counts[field] > 0);
  const given = FAA_FIELDS.filter((field) => faaTenths[field] !== null);
  return [
    ...counted.map((field) => formatFlightCount(field, counts[field])),
    ...given.map((field) => `${FAA_LABELS[field]} ${formatHours(faaTenths[field] ?? 0)}`),
  ];
}
