import { z } from 'zod';

import type { Aircraft } from '../aircraft/aircraft.validation';
import { CONDITION_SYMBOLS, modesFlown } from '../condition/condition.service';
import type { Day } from '../day/day.types';
import { readHours } from '../hours/hours.format';
import { TIME_FIELDS } from '../hours/hours.types';
import { typedHoursSchema } from '../hours/hours.validation';
import type { Logbook } from '../record/record.types';
import { type Flight, flightContextProblems, flightFieldsSchema } from './flight.validation';
import { FAA_FIELDS } from './flightDetail.choices';
import { faaTimeProblems } from './flightDetail.validation';
import { enteredParts } from './flightDraft.service';
import type { EnteredPart, FlightDraft, PartDraft } from './flightDraft.types';
import { HOURS_BOXES, type HoursEntry } from './hoursEntry.service';
import { simQuestion } from './hoursRepair.service';
import { tagCountsOf } from './tagCount.service';

type Problem = { path: PropertyKey[]; message: string };

type DraftRules = Pick<Logbook, 'aircraft' | 'tags'> & {
  today: Day;
  /** The parts being edited, as they are saved. */
  editing?: readonly Flight[];
};

function typingProblems({ hours, faaTenths }: PartDraft): Problem[] {
  const check = (text: string, ...path: string[]) =>
    (typedHoursSchema.safeParse(text).error?.issues ?? []).map(({ message }) => ({
      path,
      message,
    }));
  return [
    ...HOURS_BOXES[hours.mode].flatMap((box) => check(hours.typed[box], 'hours', 'typed', box)),
    ...FAA_FIELDS.flatMap((field) => check(faaTenths[field], 'faaTenths', field)),
  ];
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

const countedButNotFlown = (part: EnteredPart) =>
  tagCountsOf(part).filter(({ mode }) => !modesFlown(part).includes(mode));

/** A count left behind by a change of hours would go toward a requirement that was not flown. */
function tagCountProblems(part: EnteredPart, { tags, editing = [] }: DraftRules): Problem[] {
  const savedSo = editing.filter(({ id }) => id === part.id).flatMap(countedButNotFlown);
  return countedButNotFlown(part)
    .filter(
      ({ tagId, mode }) => !savedSo.some((each) => each.tagId === tagId && each.mode === mode),
    )
    .map(({ tagId, mode }) => {
      const name = tags.find((tag) => tag.id === tagId)?.name ?? 'A tag';
      return { path: ['tagCounts'], message: `${name} is counted in ${mode}, which has no hours` };
    });
}

// The seat, source, slices and tag counts are not typed, and may hold a newer version's values.
const typedFieldsSchema = z.lazy(() =>
  flightFieldsSchema.omit({ crewSeat: true, source: true, slices: true, tagCounts: true }),
);

function checkPart(draft: PartDraft, part: EnteredPart, rules: DraftRules, aircraft?: Aircraft) {
  const parsed = typedFieldsSchema.safeParse({ ...part, aircraftId: aircraft?.id });
  const mistyped = typingProblems(draft);
  const hasHours = TIME_FIELDS.some((field) => part.tenths[field] > 0);
  const onlyMistyped = !hasHours && mistyped.some(({ path }) => path[0] === 'hours');
  const broken = [
    ...flightContextProblems(part, { today: rules.today, aircraft }),
    ...(parsed.error?.issues ?? []),
    ...(hasHours ? [...faaTimeProblems(part), ...tagCountProblems(part, rules)] : []),
  ]
    .filter(({ path }) => !(onlyMistyped && path[0] === 'tenths'))
    .map((problem) => atItsBox(problem, draft.hours, aircraft?.simulator));
  const unanswered = simQuestion(draft.hours)
    ? [{ path: ['hours', 'simInDoubt'], message: 'Choose how to log these hours' }]
    : [];
  return { fields: { ...part, ...parsed.data }, problems: [...mistyped, ...broken, ...unanswered] };
}

/**
 * Turns a draft into its parts' fields by the rules that the server enforces. No check waits for
 * another to pass, so one failed save names everything that is wrong.
 */
export function flightDraftSchema(rules: DraftRules) {
  return z.custom<FlightDraft>().transform((draft, context): EnteredPart[] => {
    const aircraft = rules.aircraft.find((each) => each.id === draft.aircraftId);
    return enteredParts(draft, aircraft?.simulator).map((part, place) => {
      const { fields, problems } = checkPart(
        draft.parts[place] as PartDraft,
        part,
        rules,
        aircraft,
      );
      for (const { path, message } of problems) {
        const isShared = String(path[0]) in draft;
        if (isShared && place > 0) continue;
        context.addIssue({
          code: 'custom',
          path: isShared ? path : ['parts', place, ...path],
          message,
        });
      }
      return fields;
    });
  });
}
