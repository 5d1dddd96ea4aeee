import { civilFigureOf } from '../civil/flightTimes.service';
import { wordKey } from '../flight/flight.choices';
import type { Flight } from '../flight/flight.validation';
import { categoryTenths } from '../hours/hours.service';
import type { Tenths, TimeCategory } from '../hours/hours.types';
import type { FlightFilter } from './filter.validation';
import { type ListedFlight, withCounted } from './listing.service';

type Flights = readonly ListedFlight[];

/**
 * Keeps the order. Dates, aircraft and tags choose whole flights. The rest choose parts, so that
 * the hours found are those of the figure in Reports.
 */
export function filterFlights(flights: Flights, filter: FlightFilter): Flights {
  const { from, to } = filter;
  const [aircraftIds, tagIds] = [ifAny(filter.aircraftIds), ifAny(filter.tagIds)];
  const isWantedTag = tagIds && ((id: string) => tagIds.includes(id));
  const passes = partTestOf(filter);
  if (!(from || to || aircraftIds || tagIds || passes)) return flights;

  // One pass with few calls, since a phone interprets this for every flight of a career.
  const found: ListedFlight[] = [];
  flights.forEach((flight) => {
    if (isWantedTag && !(flight.tagIds.length > 0 && flight.tagIds.some(isWantedTag))) return;
    if ((from && flight.date < from) || (to && flight.date > to)) return;
    if (aircraftIds && !aircraftIds.includes(flight.aircraftId)) return;
    if (!passes || (flight.only && passes(flight.only))) found.push(flight);
    else if (!flight.only) {
      const counted = flight.parts.filter(passes);
      if (counted.length > 0) found.push(withCounted(flight, counted));
    }
  });
  return found;
}

const ifAny = <Item>(list?: readonly Item[]) => (list?.length ? list : null);

function partTestOf({ civil, ...filter }: FlightFilter) {
  const hasTime = hasTimeIn(filter.categories);
  const [isMission, isDuty] = [isWordIn(filter.missions), isWordIn(filter.duties)];
  if (!(hasTime || isMission || isDuty || civil)) return null;
  return (part: Flight) =>
    (!hasTime || hasTime(part.tenths)) &&
    (!isMission || isMission(part.mission)) &&
    (!isDuty || isDuty(part.dutyPosition)) &&
    (!civil || civilFigureOf([part], civil) > 0);
}

function hasTimeIn(categories?: readonly TimeCategory[]) {
  return ifAny(categories)
    ?.map((category) => (tenths: Tenths) => categoryTenths(tenths, category) > 0)
    .reduce((one, other) => (tenths) => one(tenths) || other(tenths));
}

function isWordIn(words?: readonly string[]) {
  const keys = ifAny(words)?.map(wordKey);
  // A career has few spellings, so each is compared once.
  const answers = new Map<string, boolean>();
  return (
    keys &&
    ((word: string) =>
      answers.get(word) ?? answers.set(word, keys.includes(wordKey(word))).get(word))
  );
}
