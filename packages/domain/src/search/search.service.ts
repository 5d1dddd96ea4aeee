import type { Flight } from '../flight/flight.validation';
import type { Logbook } from '../record/record.types';
import { compactCode } from '../text/text.service';
import { foldText } from './fold.service';

type Catalog = Pick<Logbook, 'aircraft' | 'tags'>;

const LEAD_IN_WORDS = 2;
const EXCERPT_WORDS = 30;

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
  return wordsOf(query).reduce((found, word) => found.filter(holds(word, catalog)), flights);
}

/** The notes from just before the first word that `query` finds in them, or null with none. */
export function noteExcerpt(notes: string, query: string): string | null {
  const wanted = wordsOf(query);
  if (wanted.length === 0) return null;
  const words = notes.split(/\s+/);
  const at = words.findIndex((word) => wanted.some((part) => foldText(word).includes(part)));
  if (at < 0) return null;
  const start = Math.max(0, at - LEAD_IN_WORDS);
  return `${start > 0 ? '…' : ''}${words.slice(start, start + EXCERPT_WORDS).join(' ')}`;
}

function wordsOf(query: string): string[] {
  return [...new Set(foldText(query).match(/\S+/g))];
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
