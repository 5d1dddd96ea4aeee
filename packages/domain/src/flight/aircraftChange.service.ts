import type { Logbook } from '../record/record.types';
import { tailChoices } from './flight.recent';
import { knownSeatOf } from './flightDraft.service';
import type { FlightDraft, PartDraft } from './flightDraft.types';
import {
  blankHours,
  enteredHours,
  type HoursEntry,
  type HoursMode,
  isBlankHours,
} from './hoursEntry.service';

type Change = {
  aircraftId: string;
  /** On a saved flight the change corrects the model, and the rest stays as it was flown. */
  isNew: boolean;
  hoursMode: HoursMode;
};

/**
 * The draft in another aircraft. What came with the old aircraft gives way to the last flight in
 * the new one, and what the aviator entered for this flight stays.
 */
export function withAircraft(
  draft: FlightDraft,
  { aircraftId, isNew, hoursMode }: Change,
  { aircraft, flights }: Pick<Logbook, 'aircraft' | 'flights'>,
): FlightDraft {
  if (aircraftId === draft.aircraftId) return draft;
  const from = aircraft.find((each) => each.id === draft.aircraftId);
  const to = aircraft.find((each) => each.id === aircraftId);

  const movedHours = (hours: HoursEntry): HoursEntry => {
    if (isBlankHours(hours)) return blankHours(to?.civil ? 'categories' : hoursMode);
    if (to?.simulator) return { ...hours, simInDoubt: false };
    const isSimTime = from?.simulator || enteredHours(hours).tenths.sim > 0;
    return isSimTime ? { ...hours, asSim: true, simInDoubt: true } : hours;
  };
  const parts = draft.parts.map((part) => ({ ...part, hours: movedHours(part.hours) }));
  if (!isNew) return { ...draft, aircraftId, parts };

  const before = flights.find((flight) => flight.aircraftId === draft.aircraftId);
  const after = flights.find((flight) => flight.aircraftId === aircraftId);
  const missionIn = ({ mission }: PartDraft) => {
    const isOwn = mission !== '' && mission !== before?.mission;
    return isOwn ? mission : (after?.mission ?? mission);
  };
  const crewIn = ({ dutyPosition, crewSeat }: PartDraft) => ({
    dutyPosition:
      after && dutyPosition === (before?.dutyPosition ?? '') ? after.dutyPosition : dutyPosition,
    crewSeat: crewSeat === knownSeatOf(before) ? knownSeatOf(after) : crewSeat,
  });
  const { tailNumber } = draft;
  const isOwnTail =
    tailNumber !== '' && !tailChoices(flights, draft.aircraftId).includes(tailNumber);

  return {
    date: draft.date,
    aircraftId,
    tailNumber: isOwnTail ? tailNumber : (after?.tailNumber ?? ''),
    parts: parts.map((part) => ({
      ...part,
      ...(parts.length === 1 && crewIn(part)),
      mission: to?.civil ? '' : missionIn(part),
    })),
  };
}
