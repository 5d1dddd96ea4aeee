import { addTenths, tenthsOf } from '../hours/hours.service';
import type { Tenths } from '../hours/hours.types';
import type { Flight } from './flight.validation';

/** One flight as it was flown: a part for each duty and seat, in their order. Most have one. */
export type Sortie<Part = Flight> = readonly [Part, ...Part[]];

export type SortiePart = Partial<Pick<Flight, 'sortieId' | 'date' | 'aircraftId' | 'tailNumber'>>;

/**
 * What the parts of one sortie have in common, or null for a flight that stands alone. A part
 * that was moved to another date, aircraft or tail has left its sortie.
 */
export function sortieKey({ sortieId, date, aircraftId, tailNumber }: SortiePart): string | null {
  return sortieId ? `${sortieId} ${date} ${aircraftId} ${tailNumber ?? ''}` : null;
}

/** Takes flights newest first and gives sorties newest first, each in the place of its first part. */
export function groupSorties<Part extends SortiePart>(flights: readonly Part[]): Sortie<Part>[] {
  const sorties: Sortie<Part>[] = [];
  const byKey = new Map<string, Part[]>();
  for (const flight of [...flights].reverse()) {
    const key = sortieKey(flight);
    const begun = key && byKey.get(key);
    if (begun) {
      begun.push(flight);
      continue;
    }
    const parts: [Part] = [flight];
    if (key) byKey.set(key, parts);
    sorties.push(parts);
  }
  return sorties.reverse();
}

/** The sortie that a flight is a part of. `flights` are newest first. */
export function findSortie(flights: readonly Flight[], flightId?: string): Sortie | undefined {
  const flight = flights.find(({ id }) => id === flightId);
  if (!flight?.sortieId) return flight && [flight];
  const related = flights.filter(({ sortieId }) => sortieId === flight.sortieId);
  return groupSorties(related).find((parts) => parts.includes(flight));
}

/** Gives a test that is true once for each sortie, for counting flights in a loop over parts. */
export function oncePerSortie(): (part: SortiePart) => boolean {
  const seen = new Set<string | null>();
  return (part) => !part.sortieId || seen.size < seen.add(sortieKey(part)).size;
}

export function countSorties(flights: readonly SortiePart[]): number {
  return flights.filter(oncePerSortie()).length;
}

export function sortieTenths(parts: readonly Pick<Flight, 'tenths'>[]): Tenths {
  return parts.reduce((sum, part) => addTenths(sum, part.tenths), tenthsOf());
}

/** The `loggedAt` of what was logged `places` after, as a sortie's next part or a file's next row. */
export function loggedAfter(loggedAt: string, places = 1): string {
  return new Date(Date.parse(loggedAt) + places).toISOString();
}
