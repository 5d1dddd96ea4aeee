import { civilFigureOf } from '../civil/flightTimes.service';
import { wordKey } from '../flight/flight.choices';
import type { Flight } from '../flight/flight.validation';
import { categoryTenths } from '../hours/hours.service';
import type { TimeCategory } from '../hours/hours.types';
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

type PartTest = (part: Flight) => boolean;

function partTestOf({ categories, missions, duties, civil }: FlightFilter): PartTest | undefined {
  const tests = [
    hasTimeIn(categories),
    hasWordIn('mission', missions),
    hasWordIn('dutyPosition', duties),
    civil && ((part: Flight) => civilFigureOf([part], civil) > 0),
  ].flatMap((test) => test ?? []);
  return ifAny(tests)?.reduceRight((rest, first) => (part) => first(part) && rest(part));
}

function hasTimeIn(categories?: readonly TimeCategory[]): PartTest | undefined {
  return ifAny(categories)
    ?.map((category) => (part: Flight) => categoryTenths(part.tenths, category) > 0)
    .reduce((one, other) => (part) => one(part) || other(part));
}

function hasWordIn(
  field: 'mission' | 'dutyPosition',
  words?: readonly string[],
): PartTest | undefined {
  const keys = ifAny(words)?.map(wordKey);
  // A career has few spellings, so each is compared once.
  const answers: Record<string, boolean> = Object.create(null);
  return keys && ((part) => (answers[part[field]] ??= keys.includes(wordKey(part[field]))));
}
