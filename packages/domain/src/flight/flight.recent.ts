import { isTandemModel } from '../aircraft/aircraft.service';
import { CREW_SEATS, type CrewSeat, DUTY_POSITIONS, MISSIONS } from './flight.choices';
import type { Flight } from './flight.validation';

// Every function here takes flights newest first, and gives its choices likeliest first.

/** About a year of flying. What is older belongs to another unit or job. */
const RECENT_FLIGHTS = 150;

function distinct<Value extends string>(values: readonly Value[]): Value[] {
  return [...new Set(values)].filter((value) => value !== '');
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
