import { z } from 'zod';

import type { Aircraft } from '../aircraft/aircraft.validation';
import { CONDITION_SYMBOLS } from '../condition/condition.service';
import type { Day } from '../day/day.types';
import { readHours } from '../hours/hours.format';
import { TIME_FIELDS } from '../hours/hours.types';
import { typedHoursSchema } from '../hours/hours.validation';
import { flightContextProblems, flightFieldsSchema } from './flight.validation';
import type { FlightDraft } from './flightDraft.service';
import { enteredTenths, HOURS_BOXES, type HoursEntry } from './hoursEntry.service';

type Problem = { path: PropertyKey[]; message: string };

function typingProblems({ mode, typed }: HoursEntry): Problem[] {
  return HOURS_BOXES[mode].flatMap((box) => {
    const issues = typedHoursSchema.safeParse(typed[box]).error?.issues ?? [];
    return issues.map(({ message }) => ({ path: ['hours', 'typed', box], message }));
  });
}

/** Slices always nest, so they fail only by coming to nothing or too much: blame the largest. */
function largestSlice({ typed }: HoursEntry) {
  const size = (text: string) => readHours(text)?.tenths ?? 0;
  return CONDITION_SYMBOLS.reduce((a, b) => (size(typed[b]) > size(typed[a]) ? b : a));
}

function atItsBox(problem: Problem, hours: HoursEntry, simulator = false): Problem {
  const [field, category = 'day'] = problem.path;
  if (field !== 'tenths') return problem;
  const categoryBox = simulator ? 'sim' : category;
  const box = hours.mode === 'categories' ? categoryBox : largestSlice(hours);
  return { path: ['hours', 'typed', box], message: problem.message };
}

/**
 * Turns a draft into a flight's fields by the rules that the server enforces. No check waits for
 * another to pass, so one failed save names everything that is wrong.
 */
export function flightDraftSchema(today: Day, fleet: readonly Aircraft[]) {
  return z.custom<FlightDraft>().transform(({ hours, crewSeat, ...draft }, context) => {
    const aircraft = fleet.find((each) => each.id === draft.aircraftId);
    const tenths = enteredTenths(hours, aircraft?.simulator);
    const flight = { ...draft, aircraftId: aircraft?.id, crewSeat: crewSeat ?? undefined, tenths };
    const parsed = flightFieldsSchema.safeParse(flight);

    const mistyped = typingProblems(hours);
    const onlyMistyped = mistyped.length > 0 && TIME_FIELDS.every((field) => tenths[field] === 0);
    const broken = [
      ...flightContextProblems(flight, { today, aircraft }),
      ...(parsed.error?.issues ?? []),
    ]
      .filter(({ path }) => !(onlyMistyped && path[0] === 'tenths'))
      .map((problem) => atItsBox(problem, hours, aircraft?.simulator));

    for (const { path, message } of [...mistyped, ...broken]) {
      context.addIssue({ code: 'custom', path, message });
    }
    return parsed.data ?? z.NEVER;
  });
}
