import type { Day } from '../day/day.types';
import { tenthsOf } from '../hours/hours.service';
import type { Logbook } from '../record/record.types';
import type { CrewSeat } from './flight.choices';
import { tailChoices } from './flight.recent';
import type { Flight, FlightFields } from './flight.validation';
import { NO_COUNTS, NO_FAA_TENTHS } from './flightDetail.choices';
import { HOURS_BOXES, type HoursEntry, hoursEntryOf, inHoursMode } from './hoursEntry.service';

/** A flight as the editor holds it. A seat that was never chosen is saved as `other`. */
export type FlightDraft = Omit<FlightFields, 'tenths' | 'crewSeat'> & {
  crewSeat: CrewSeat | null;
  hours: HoursEntry;
};

/** The aircraft and tag that a new flight is meant for, as when it is to renew a currency. */
export type FlightIntent = { aircraftId?: string; tagId?: string };

/** Today, with the aircraft, tail, mission, duty and seat of the last flight, and no hours. */
export function draftOfNewFlight(
  { aircraft, tags, flights }: Logbook,
  today: Day,
  intent: FlightIntent = {},
): FlightDraft {
  const active = aircraft.filter((each) => !each.archived);
  const intended = active.filter((each) => each.id === intent.aircraftId);
  const likelyIds = (intended.length > 0 ? intended : active).map((each) => each.id);
  const last = flights.find((flight) => likelyIds.includes(flight.aircraftId));
  const onlyId = likelyIds.length === 1 ? likelyIds[0] : undefined;
  return {
    date: today,
    aircraftId: last?.aircraftId ?? onlyId ?? '',
    tailNumber: last?.tailNumber ?? '',
    mission: last?.mission ?? '',
    dutyPosition: last?.dutyPosition ?? '',
    crewSeat: last?.crewSeat ?? null,
    hours: hoursEntryOf(tenthsOf()),
    tagIds: tags.filter((tag) => tag.id === intent.tagId).map((tag) => tag.id),
    notes: '',
    source: 'manual',
    sortieId: null,
    loggedAt: null,
    slices: [],
    route: '',
    counts: NO_COUNTS,
    faaTenths: NO_FAA_TENTHS,
    tagCounts: [],
  };
}

/** Keeps every tag, also one that a first sync has not brought yet. */
export function draftOfSavedFlight(flight: Flight): FlightDraft {
  const { id, updatedAt, deleted, tenths, ...fields } = flight;
  return { ...fields, hours: hoursEntryOf(tenths) };
}

/** The same flying again today. Notes, origin and sortie belong to the first flight alone. */
export function draftOfRepeat(flight: Flight, tags: Logbook['tags'], today: Day): FlightDraft {
  const tagIds = flight.tagIds.filter((id) => tags.some((tag) => tag.id === id && !tag.archived));
  return {
    ...draftOfSavedFlight(flight),
    tagIds,
    date: today,
    notes: '',
    source: 'manual',
    sortieId: null,
    loggedAt: null,
  };
}

function substanceOf(draft: FlightDraft, simulator: boolean): string {
  const hours = inHoursMode(draft.hours, 'categories', simulator);
  return JSON.stringify([
    [draft.date, draft.aircraftId, draft.tailNumber, draft.mission, draft.dutyPosition],
    [draft.crewSeat, draft.notes.trim(), [...draft.tagIds].sort()],
    HOURS_BOXES.categories.map((box) => hours?.typed[box].trim()),
  ]);
}

/** Whether leaving would lose anything. Looking at the same hours in the other mode loses nothing. */
export function draftDiffers(a: FlightDraft, b: FlightDraft, simulator = false): boolean {
  return substanceOf(a, simulator) !== substanceOf(b, simulator);
}

type AircraftDetails = Pick<FlightDraft, 'tailNumber' | 'dutyPosition' | 'crewSeat'>;

/**
 * The tail, duty and seat for a new flight that changes aircraft. What came with the old aircraft
 * gives way to the last flight in the new one; what the aviator entered for this flight stays.
 */
export function detailsForAircraft(
  draft: FlightDraft,
  aircraftId: string,
  flights: readonly Flight[],
): AircraftDetails {
  const { tailNumber, dutyPosition, crewSeat } = draft;
  if (aircraftId === draft.aircraftId) return { tailNumber, dutyPosition, crewSeat };

  const before = flights.find((flight) => flight.aircraftId === draft.aircraftId);
  const after = flights.find((flight) => flight.aircraftId === aircraftId);
  const isOwnTail =
    tailNumber !== '' && !tailChoices(flights, draft.aircraftId).includes(tailNumber);
  const isOwnDuty = dutyPosition !== (before?.dutyPosition ?? '');
  const isOwnSeat = crewSeat !== (before?.crewSeat ?? null);
  return {
    tailNumber: isOwnTail ? tailNumber : (after?.tailNumber ?? ''),
    dutyPosition: isOwnDuty || !after ? dutyPosition : after.dutyPosition,
    crewSeat: isOwnSeat ? crewSeat : (after?.crewSeat ?? null),
  };
}
