import { hasFlownHours } from '../aircraft/aircraft.usage';
import type { BroughtForward } from '../broughtForward/broughtForward.validation';
import { countSorties } from '../flight/sortie.service';
import type { Logbook } from '../record/record.types';
import { countsTheSame } from '../requirement/requirement.service';
import type { Requirement } from '../requirement/requirement.validation';
import { taskTagIds } from '../readiness/tasks/taskTags.service';
import { compareText } from '../text/text.service';
import { joinBroughtForward } from './joinBroughtForward.service';

export type CatalogKind = 'aircraft' | 'tag';
type Named = { id: string; name: string };

/** What a merge changes beyond the ids in other records, which sync points at the one that stays. */
export type MergePlan = {
  from: Named;
  into: Named;
  /** Why the two cannot be merged. */
  problem?: string;
  flightCount: number;
  /** The requirements that move, and those that go because the one that stays has their like. */
  requirements: Requirement[];
  twins: { id: string; keptId: string }[];
  /** The entries to save, deleted ones among them. */
  broughtForward: BroughtForward[];
};

/** Every aircraft or tag by name, with a task list's tags last. */
export function mergeTargets(
  { aircraft, tags, requirements }: Logbook,
  kind: CatalogKind,
): Named[] {
  const tasks = taskTagIds(requirements);
  const named =
    kind === 'tag' ? [...tags] : aircraft.map(({ id, designation }) => ({ id, name: designation }));
  return named.sort(
    (a, b) => Number(tasks.has(a.id)) - Number(tasks.has(b.id)) || compareText(a.name, b.name),
  );
}

function aircraftProblem(logbook: Logbook, fromId: string, intoId: string): string | undefined {
  const [from, into] = [fromId, intoId].map((id) =>
    logbook.aircraft.find((each) => each.id === id),
  );
  if (!from || !into) return undefined;
  if (into.simulator && hasFlownHours(logbook, fromId)) {
    return `${from.designation} has day or night hours, and ${into.designation} is a simulator.`;
  }
  if (from.civil !== null && into.civil !== null && from.civil !== into.civil) {
    return 'One is military and the other civil. If they are the same aircraft, correct that first.';
  }
  return undefined;
}

const FIGURES = [
  'minTenths',
  'minCount',
  'windowDays',
  'windowMonths',
  'accumulate',
  'simCreditTenths',
  'dueDate',
] as const;

/** One with other figures may be the stricter of the two, so it is kept, as is one with a history. */
const isTwinOf = (moved: Requirement, held: Requirement) =>
  !moved.issuedBy &&
  !moved.startingPoint &&
  moved.adjustments.length === 0 &&
  countsTheSame(moved, held) &&
  FIGURES.every((figure) => moved[figure] === held[figure]);

export function planMerge(
  logbook: Logbook,
  kind: CatalogKind,
  from: Named,
  into: Named,
): MergePlan {
  const moved = (id: string) => (id === from.id ? into.id : id);
  const afterMerge = (requirement: Requirement): Requirement => ({
    ...requirement,
    aircraftIds: [...new Set(requirement.aircraftIds.map(moved))],
    tagId: requirement.tagId && moved(requirement.tagId),
  });
  const naming = logbook.requirements.filter(
    ({ aircraftIds, tagId }) => aircraftIds.includes(from.id) || tagId === from.id,
  );
  const staying = logbook.requirements.filter((each) => !naming.includes(each));
  const twins = naming.flatMap((each) => {
    const kept = staying.find((held) => isTwinOf(afterMerge(each), held));
    return kept ? { id: each.id, keptId: kept.id } : [];
  });
  const flights = logbook.flights.filter(
    ({ aircraftId, tagIds }) => aircraftId === from.id || tagIds.includes(from.id),
  );

  return {
    from,
    into,
    problem: aircraftProblem(logbook, from.id, into.id),
    flightCount: countSorties(flights),
    requirements: naming.filter((each) => !twins.some(({ id }) => id === each.id)),
    twins,
    broughtForward: kind === 'aircraft' ? joinBroughtForward(logbook, from.id, into.id) : [],
  };
}
