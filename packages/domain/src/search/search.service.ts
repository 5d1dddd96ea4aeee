import type { Flight } from '../flight/flight.validation';
import type { Logbook } from '../record/record.types';
import { compactCode } from '../text/text.service';
import { foldText } from './fold.service';

type Catalog = Pick<Logbook, 'aircraft' | 'tags'>;

// Flights are never changed in place, so each is folded once, and an edit costs only its own.
const foldedFlights = new WeakMap<Flight, string>();

function textOf(flight: Flight): string {
  let text = foldedFlights.get(flight);
  if (text === undefined) {
    text = foldText(`${flight.mission}\n${flight.notes}`);
    foldedFlights.set(flight, text);
  }
  return text;
}

/** Does ahead of time the work that the first keystroke would otherwise wait for. */
export function prepareSearch(flights: readonly Flight[]): void {
  flights.forEach(textOf);
}

/**
 * The flights that hold every word of `query` in their tail, mission, notes, tags or model.
 * Keeps the order. A blank query gives back the same list.
 */
export function searchFlights(
  flights: readonly Flight[],
  query: string,
  catalog: Catalog,
): readonly Flight[] {
  const words = new Set(foldText(query).match(/\S+/g));
  return [...words].reduce((found, word) => found.filter(holds(word, catalog)), flights);
}

function holds(word: string, { aircraft, tags }: Catalog): (flight: Flight) => boolean {
  // Tails and models are found with or without their hyphens.
  const code = compactCode(word) || word;
  const aircraftIds = idsOf(aircraft, (each) =>
    compactCode(foldText(each.designation)).includes(code),
  );
  const tagIds = idsOf(tags, (tag) => foldText(tag.name).includes(word));
  const isWantedTag = (id: string) => tagIds.has(id);
  const [anyAircraft, anyTag] = [aircraftIds.size > 0, tagIds.size > 0];
  return (flight) =>
    textOf(flight).includes(word) ||
    flight.tailNumber.includes(code) ||
    (anyAircraft && aircraftIds.has(flight.aircraftId)) ||
    (anyTag && flight.tagIds.some(isWantedTag));
}

function idsOf<Item extends { id: string }>(
  items: readonly Item[],
  matches: (item: Item) => boolean,
): Set<string> {
  return new Set(items.filter(matches).map((item) => item.id));
}
