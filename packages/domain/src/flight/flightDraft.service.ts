import { roleTenthsOf } from '../civil/dutyRoles.service';
import { TAG_MODES } from '../condition/condition.service';
import type { Day } from '../day/day.types';
import { formatHours, readHours } from '../hours/hours.format';
import { tenthsOf } from '../hours/hours.service';
import { taskTagIds } from '../readiness/tasks/taskTags.service';
import { idAfter } from '../record/id.service';
import type { Logbook } from '../record/record.types';
import { CREW_SEATS } from './flight.choices';
import type { Flight } from './flight.validation';
import { FAA_FIELDS, NO_COUNTS, NO_FAA_TENTHS } from './flightDetail.choices';
import type { EnteredPart, FlightDraft, PartDraft } from './flightDraft.types';
import {
  blankHours,
  enteredHours,
  hasKnownSlices,
  hoursEntryOf,
  type HoursMode,
} from './hoursEntry.service';
import { loggedAfter, type Sortie } from './sortie.service';

/** The aircraft and tag that a new flight is meant for, as when it is to renew a currency. */
export type FlightIntent = { aircraftId?: string; tagId?: string };

/** What the device brings to a new flight. `now` becomes its `loggedAt`. */
export type DraftContext = { today: Day; now: string; hoursMode: HoursMode; newId: () => string };

function mapValues<Key extends string, From, To>(from: Record<Key, From>, to: (value: From) => To) {
  const entries = Object.entries<From>(from).map(([key, value]) => [key, to(value)]);
  return Object.fromEntries(entries) as Record<Key, To>;
}

type PartFields = Omit<EnteredPart, 'date' | 'aircraftId' | 'tailNumber'>;

/** Keeps every tag, also one that a first sync has not brought yet. */
function partDraftOf(part: PartFields): PartDraft {
  const { id, sortieId, loggedAt, source, mission, dutyPosition, crewSeat } = part;
  const { route, notes, tagIds, tagCounts } = part;
  return {
    ...{ id, sortieId, loggedAt, source, mission, dutyPosition, crewSeat },
    ...{ route, notes, tagIds, tagCounts },
    hours: hoursEntryOf(part),
    counts: mapValues(part.counts, (count) => (count === 0 ? '' : String(count))),
    faaTenths: mapValues(part.faaTenths, (tenths) => (tenths === null ? '' : formatHours(tenths))),
  };
}

/** The records that a draft stands for so far, unchecked. */
export function enteredParts({ parts, ...shared }: FlightDraft, simulator = false): EnteredPart[] {
  const sortie = parts.map((part) => part.hours);
  return parts.map(({ hours, ...part }) => ({
    ...shared,
    ...part,
    ...enteredHours(hours, { simulator, sortie }),
    crewSeat: part.crewSeat ?? 'other',
    counts: mapValues(part.counts, (text) => (/^\s*\d*\s*$/.test(text) ? Number(text) : NaN)),
    faaTenths: mapValues(part.faaTenths, (text) =>
      text.trim() === '' ? null : (readHours(text)?.tenths ?? null),
    ),
  }));
}

const BLANK_PART: Omit<PartFields, 'id'> = {
  sortieId: null,
  loggedAt: null,
  source: 'manual',
  mission: '',
  dutyPosition: '',
  crewSeat: 'other',
  tenths: tenthsOf(),
  slices: [],
  route: '',
  counts: NO_COUNTS,
  faaTenths: NO_FAA_TENTHS,
  tagIds: [],
  tagCounts: [],
  notes: '',
};

/** A seat from a newer version stays on its own flight, and is not copied to another. */
export const knownSeatOf = (flight?: Pick<PartDraft, 'crewSeat'>) =>
  CREW_SEATS.find((seat) => seat === flight?.crewSeat) ?? null;

/** A new flight with the tail, mission, duty and seat of `last`, and no hours. */
function draftAfter(
  last: Flight | undefined,
  aircraftId: string,
  { aircraft }: Pick<Logbook, 'aircraft'>,
  { today, now, hoursMode, newId }: DraftContext,
  tagIds: string[] = [],
): FlightDraft {
  const civil = aircraft.some((each) => each.id === aircraftId && each.civil);
  const part: PartDraft = {
    ...partDraftOf({ ...BLANK_PART, id: newId(), loggedAt: now, tagIds }),
    mission: civil ? '' : (last?.mission ?? ''),
    dutyPosition: last?.dutyPosition ?? '',
    crewSeat: knownSeatOf(last),
    hours: blankHours(civil ? 'categories' : hoursMode),
  };
  return { date: today, aircraftId, tailNumber: last?.tailNumber ?? '', parts: [part] };
}

/** The latest flight in an aircraft that is still flown. */
export function lastRepeatable({ aircraft, flights }: Pick<Logbook, 'aircraft' | 'flights'>) {
  const flownIds = aircraft.filter((each) => !each.archived).map((each) => each.id);
  return flights.find((flight) => flownIds.includes(flight.aircraftId));
}

/** Today, with the choices of the last flight. */
export function draftOfNewFlight(
  logbook: Logbook,
  context: DraftContext,
  intent: FlightIntent = {},
): FlightDraft {
  const active = logbook.aircraft.filter((each) => !each.archived);
  const intended = active.filter((each) => each.id === intent.aircraftId);
  const likely = intended.length > 0 ? intended : active;
  const last = lastRepeatable({ aircraft: likely, flights: logbook.flights });
  const onlyId = likely.length === 1 ? likely[0]?.id : undefined;
  const tagIds = logbook.tags.filter((tag) => tag.id === intent.tagId).map((tag) => tag.id);
  return draftAfter(last, last?.aircraftId ?? onlyId ?? '', logbook, context, tagIds);
}

/** The same date, aircraft and tail, with the crew as the leg before ended. */
export function draftOfNextLeg(leg: Sortie, logbook: Logbook, context: DraftContext): FlightDraft {
  const [{ aircraftId, date }] = leg;
  return { ...draftAfter(leg.at(-1), aircraftId, logbook, context), date };
}

export function draftOfSavedFlight(sortie: Sortie): FlightDraft {
  const [{ date, aircraftId, tailNumber }] = sortie;
  return { date, aircraftId, tailNumber, parts: sortie.map(partDraftOf) };
}

/** Role times that only say what the duty does are left blank, so that they follow new hours. */
function faaTenthsToRepeat(part: Flight, { profile }: Logbook) {
  const faaTenths = { ...part.faaTenths, pic: null, sic: null, instructor: null };
  const given = roleTenthsOf(part, profile.dutyRoles);
  const byDuty = roleTenthsOf({ ...part, faaTenths }, profile.dutyRoles);
  return FAA_FIELDS.every((field) => given[field] === byDuty[field]) ? faaTenths : part.faaTenths;
}

/**
 * The same flying again today. Notes and tasks that were ticked off belong to the first flight
 * alone, and an archived aircraft has to be replaced.
 */
export function draftOfRepeat(
  sortie: Sortie,
  logbook: Logbook,
  context: DraftContext,
): FlightDraft {
  const tasks = taskTagIds(logbook.requirements);
  const isCopied = (tagId: string) =>
    !tasks.has(tagId) && logbook.tags.some((tag) => tag.id === tagId && !tag.archived);
  const parts = sortie.map((part, place): PartDraft => ({
    ...partDraftOf({
      ...part,
      slices: hasKnownSlices(part) ? part.slices : [],
      faaTenths: faaTenthsToRepeat(part, logbook),
    }),
    id: context.newId(),
    sortieId: null,
    loggedAt: loggedAfter(context.now, place),
    source: 'manual',
    crewSeat: knownSeatOf(part),
    tagIds: part.tagIds.filter(isCopied),
    tagCounts: part.tagCounts.filter(
      ({ tagId, mode }) => isCopied(tagId) && TAG_MODES.includes(mode),
    ),
    notes: '',
  }));
  const { aircraftId = '', tailNumber = '' } =
    lastRepeatable({ ...logbook, flights: sortie }) ?? {};
  return { date: context.today, aircraftId, tailNumber, parts };
}

/**
 * The part after a change of duty or seat. Its duty is left to be chosen, so none is assumed. Its
 * id follows the last one's, so that a flight split on two devices apart gains the part only once.
 */
export function partAfter(last: PartDraft, isTaken: (id: string) => boolean): PartDraft {
  const { sortieId, mission, loggedAt } = last;
  let id = idAfter(last.id);
  while (isTaken(id)) id = idAfter(id);
  return {
    ...partDraftOf({ ...BLANK_PART, id, sortieId, mission }),
    loggedAt: loggedAt && loggedAfter(loggedAt),
    crewSeat: knownSeatOf(last),
    hours: blankHours(last.hours.mode),
  };
}

/** The first part holds the flight's route and notes, so it hands them on when it goes. */
export function withoutPart(parts: readonly PartDraft[], id: string): PartDraft[] {
  const [first, second, ...rest] = parts;
  if (first?.id !== id || !second) return parts.filter((part) => part.id !== id);
  const joined = (field: 'route' | 'notes', between: string) =>
    [...new Set([first[field], second[field]])].filter(Boolean).join(between);
  return [{ ...second, route: joined('route', ' '), notes: joined('notes', '\n') }, ...rest];
}

/** Gives several parts one `sortieId`: the one that they have, or else the first one's id. */
export function joinedAsSortie(parts: EnteredPart[]): EnteredPart[] {
  const [first, second] = parts;
  if (!first || !second) return parts;
  const sortieId = parts.find((part) => part.sortieId)?.sortieId ?? first.id;
  return parts.map((part) => ({ ...part, sortieId }));
}
