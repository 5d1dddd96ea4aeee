import type { Flight } from '../flight/flight.validation';
import type { Logbook } from '../record/record.types';
import { compactCode } from '../text/text.service';
import { foldText } from './fold.service';
import type { ListedFlight } from './listing.service';
import { type SearchTerm, searchTerms } from './terms.service';

type Catalog = Pick<Logbook, 'aircraft' | 'tags'>;

const LEAD_IN_WORDS = 2;
const EXCERPT_WORDS = 30;

// No field can hold a NUL, so no phrase runs from one into the next.
const wordsOf = ({ mission, route, notes }: Flight) => `${mission}\0${route}\0${notes}`;

// Flights are never changed in place, so each is folded once, and an edit costs only its own.
function textOf(flight: ListedFlight): string {
  const { parts, only } = flight;
  flight.searchText ??= foldText(only ? wordsOf(only) : parts.map(wordsOf).join('\0'));
  return flight.searchText;
}

/** Does ahead of time the work that the first keystroke would otherwise wait for. */
export function prepareSearch(flights: readonly ListedFlight[]): void {
  flights.forEach(textOf);
}

/**
 * The flights that hold every term of `query` in their tail, model, mission, route, notes or tags.
 * Keeps the order. A blank query gives back the same list.
 */
export function searchFlights(
  flights: readonly ListedFlight[],
  query: string,
  catalog: Catalog,
): readonly ListedFlight[] {
  return searchTerms(query).reduce((found, term) => found.filter(holds(term, catalog)), flights);
}

/** The notes from just before the first word that `query` finds in them, or null with none. */
export function noteExcerpt(notes: string, query: string): string | null {
  if (notes === '' || query === '') return null;
  const words = notes.split(/\s+/);
  const folded = words.map(foldText);
  const places = searchTerms(query).map(({ text, isIn }) => {
    const length = text.split(' ').length;
    return folded.findIndex((_, at) => isIn(folded.slice(at, at + length).join(' ')));
  });
  const found = places.filter((place) => place >= 0);
  if (found.length === 0) return null;
  const start = Math.max(0, Math.min(...found) - LEAD_IN_WORDS);
  return `${start > 0 ? '…' : ''}${words.slice(start, start + EXCERPT_WORDS).join(' ')}`;
}

function holds({ text, isIn, code }: SearchTerm, { aircraft, tags }: Catalog) {
  const aircraftIds = idsOf(aircraft, ({ designation }) => {
    const model = foldText(designation);
    return code ? compactCode(model).includes(code) : text.length > 1 && isIn(model);
  });
  const tagIds = idsOf(tags, (tag) => isIn(foldText(tag.name)));
  const isWantedTag = (id: string) => tagIds.has(id);
  const [anyAircraft, anyTag] = [aircraftIds.size > 0, tagIds.size > 0];
  return (flight: ListedFlight) =>
    isIn(flight.searchText ?? textOf(flight)) ||
    (code !== null && flight.tailNumber.includes(code)) ||
    (anyAircraft && aircraftIds.has(flight.aircraftId)) ||
    (anyTag && flight.tagIds.some(isWantedTag));
}

function idsOf<Item extends { id: string }>(
  items: readonly Item[],
  matches: (item: Item) => boolean,
): Set<string> {
  return new Set(items.filter(matches).map((item) => item.id));
}
