import type { Day } from '../day/day.types';
import { flightContextProblems } from '../flight/flight.validation';
import type { RecordKind } from '../record/record.kinds';
import type { Requirement } from '../requirement/requirement.validation';
import { formatCount } from '../text/text.format';
import { issuedProblem } from '../units/sets/issued.service';
import type { WorkingSet } from './workingSet.service';
import { changedParts } from './parts.service';
import { idAfterMerges, referencesOf } from './references.service';
import type { StoredRecord } from './sync.types';
import { writtenFields } from './writes.service';

/** How many live records of a kind an account can have. */
const KIND_LIMITS: Partial<Record<RecordKind, [count: number, noun: string]>> = {
  aircraft: [500, 'aircraft'],
  tag: [2000, 'tags'],
  requirement: [500, 'requirements'],
  brought_forward: [500, 'brought-forward entries'],
};

export type LogbookContext = {
  workingSet: WorkingSet;
  /** The latest day that it is anywhere. */
  today: Day;
  /** The change is the server's own, and not a device's. */
  byServer: boolean;
};

/** Why a logbook cannot have this many live records of a kind. */
export function countProblem(kind: RecordKind, liveCount: number): string | undefined {
  const [most, noun] = KIND_LIMITS[kind] ?? [Infinity];
  return liveCount > most ? `A logbook can hold up to ${formatCount(most)} ${noun}` : undefined;
}

/** What a device may not change, however valid the result. */
export function permissionProblem(
  next: StoredRecord,
  held: StoredRecord | undefined,
  { byServer }: LogbookContext,
): string | undefined {
  if (byServer || next.kind !== 'requirement') return undefined;
  const written = (stored: StoredRecord) => writtenFields(stored) as Requirement;
  return issuedProblem(written(next), held && written(held));
}

export function referenceProblem(next: StoredRecord, workingSet: WorkingSet): string | undefined {
  const { aircraft, tag } = referencesOf(next);
  if (!aircraft.every((id) => workingSet.find('aircraft', id))) {
    return 'Its aircraft is not in your logbook. Choose another';
  }
  if (!tag.every((id) => workingSet.find('tag', id))) {
    return 'One of its tags is not in your logbook. Choose another';
  }
  return undefined;
}

const aircraftAfterMerges = (id: string, workingSet: WorkingSet) =>
  workingSet.find('aircraft', idAfterMerges('aircraft', id, workingSet.find))?.record;

/** A fault that a stored flight already has does not stop an edit of its other fields. */
function flightProblem({ record }: StoredRecord<'flight'>, { workingSet, today }: LogbookContext) {
  const held = workingSet.find('flight', record.id);
  const isWritten = (field = '') =>
    held?.record.deleted !== false ||
    changedParts('flight', writtenFields(held), record).includes(field);
  const aircraft = aircraftAfterMerges(record.aircraftId, workingSet);
  return flightContextProblems(record, { today, aircraft }).find(({ path }) => isWritten(path[0]))
    ?.message;
}

/** Marking an aircraft as a simulator, or merging it into one, must not give it hours in the air. */
function simulatorProblem(
  { record, mergedInto }: StoredRecord<'aircraft'>,
  workingSet: WorkingSet,
) {
  const held = workingSet.find('aircraft', record.id);
  const target = workingSet.find('aircraft', mergedInto ?? '');
  const isOpposed = target?.mergedInto === record.id;
  const flownAs =
    target && !isOpposed
      ? aircraftAfterMerges(target.record.id, workingSet)
      : (target?.record ?? record);
  const isSame = held?.record.simulator === record.simulator && held.mergedInto === mergedInto;
  if (!flownAs?.simulator || isSame) return undefined;

  const wasFlown = workingSet.live('flight').some((flight) => {
    const { day, night } = flight.record.tenths;
    const written = String(writtenFields(flight).aircraftId);
    return (
      day + night > 0 &&
      idAfterMerges('aircraft', written, workingSet.find, record.id) === record.id
    );
  });
  return wasFlown
    ? `${record.designation} has flights with day or night hours, so it cannot be a simulator`
    : undefined;
}

/** What stands in the way of a valid record, given its stored version and the rest of the logbook. */
export function logbookProblem(
  next: StoredRecord,
  held: StoredRecord | undefined,
  context: LogbookContext,
): string | undefined {
  const { workingSet } = context;
  const problem = next.kind === 'aircraft' ? simulatorProblem(next, workingSet) : undefined;
  if (problem || next.record.deleted) return problem;
  if (next.kind === 'flight') return flightProblem(next, context);

  const isAdded = held?.record.deleted !== false;
  return isAdded ? countProblem(next.kind, workingSet.live(next.kind).length + 1) : undefined;
}
