import { isTandemModel } from '../aircraft/aircraft.service';
import type { Aircraft } from '../aircraft/aircraft.validation';
import type { Tag } from '../tag/tag.validation';
import { compareText } from '../text/text.service';
import { CREW_SEATS, type CrewSeat, DUTY_POSITIONS, MISSIONS, wordKey } from './flight.choices';
import type { Flight } from './flight.validation';

// Every function here takes flights newest first, and gives its choices likeliest first.

/** About a year of flying. What is older belongs to another unit or job. */
const RECENT_FLIGHTS = 150;

/** Each value once, in the first spelling met. */
function distinct<Value extends string>(values: readonly Value[]): Value[] {
  const seen = new Set(['']);
  return values.filter((value) => seen.size < seen.add(wordKey(value)).size);
}

function recentIn(flights: readonly Flight[], aircraftId: string): Flight[] {
  const recent: Flight[] = [];
  for (const flight of flights) {
    if (flight.aircraftId === aircraftId && recent.push(flight) === RECENT_FLIGHTS) break;
  }
  return recent;
}

export function tailChoices(flights: readonly Flight[], aircraftId: string): string[] {
  return distinct(recentIn(flights, aircraftId).map((flight) => flight.tailNumber));
}

export function missionChoices(flights: readonly Flight[]): string[] {
  const flown = flights.slice(0, RECENT_FLIGHTS).map((flight) => flight.mission);
  return distinct([...flown, ...Object.values(MISSIONS)]);
}

/** Those flown lately keep the Army's order among themselves, so that each keeps its place. */
export function dutyChoices(flights: readonly Flight[]): string[] {
  const flown = flights.slice(0, RECENT_FLIGHTS).map((flight) => flight.dutyPosition);
  const standard = DUTY_POSITIONS.filter((duty) => flown.includes(duty));
  return distinct([...standard, ...flown, ...DUTY_POSITIONS]);
}

export function seatChoices(designation: string): CrewSeat[] {
  const pair: CrewSeat[] = isTandemModel(designation) ? ['front', 'back'] : ['left', 'right'];
  return distinct([...pair, 'other', ...CREW_SEATS]);
}

/** Those on a recent flight first, the latest leading, and the rest by name. */
function likeliestFirst<Item extends { id: string }>(
  items: readonly Item[],
  recentIds: readonly string[],
  nameOf: (item: Item) => string,
): Item[] {
  const places = new Map([...new Set(recentIds)].map((id, place) => [id, place]));
  const placeOf = ({ id }: Item) => places.get(id) ?? places.size;
  return [...items].sort((a, b) => placeOf(a) - placeOf(b) || compareText(nameOf(a), nameOf(b)));
}

export function aircraftChoices(
  flights: readonly Flight[],
  fleet: readonly Aircraft[],
): Aircraft[] {
  const flown = flights.slice(0, RECENT_FLIGHTS).map((flight) => flight.aircraftId);
  return likeliestFirst(fleet, flown, (aircraft) => aircraft.designation);
}

export function tagChoices(flights: readonly Flight[], tags: readonly Tag[]): Tag[] {
  const used = flights.slice(0, RECENT_FLIGHTS).flatMap((flight) => flight.tagIds);
  return likeliestFirst(tags, used, (tag) => tag.name.toLowerCase());
}
