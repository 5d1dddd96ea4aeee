import { groupedBy } from './grouping';
import type { ImportFlight } from './imports.validation';
import type { Flown } from './matching/flown';
import { importHash } from './matching/hash.service';
import { matchFlights } from './matching/matching.service';
import { DUPLICATE_PASSES } from './matching/passes.service';

/** A saved flight, with the revision of the logbook that last changed it. */
export type SavedFlown = Flown & { id: string; revision: number };

/** The revision of the oldest logbook that any of these flights was previewed against. */
export function previewedRevision(flights: readonly ImportFlight[]): number {
  return flights.reduce(
    (oldest, { previewed }) => Math.min(oldest, previewed?.revision ?? 0),
    Number.MAX_SAFE_INTEGER,
  );
}

/** The preview that gave all of these flights, or null if no one preview did. */
export function previewIdOf(flights: readonly ImportFlight[]): string | null {
  const id = flights[0]?.previewed?.id ?? null;
  return flights.every(({ previewed }) => previewed?.id === id) ? id : null;
}

/**
 * Leaves out the flights that have reached the logbook since their preview. What the preview saw,
 * the pilot has ruled on, so a ticked duplicate and a saved flight's true twin both stay.
 */
export function stillUnsaved(
  flights: readonly ImportFlight[],
  saved: readonly SavedFlown[],
): ImportFlight[] {
  const since = previewedRevision(flights);
  const seen = new Map(flights.map((flight) => [importHash(flight), flight.previewed?.twins ?? 0]));
  const arrivals = [...groupedBy(saved, importHash)].flatMap(([hash, twins]) =>
    twins
      .filter(({ revision }) => revision > since)
      .slice(0, Math.max(0, twins.length - (seen.get(hash) ?? 0))),
  );
  return matchFlights({ rows: flights, saved: arrivals }, DUPLICATE_PASSES).free.rows;
}
