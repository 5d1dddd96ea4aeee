import { isTask } from '../../requirement/requirement.service';
import { describeListedTask } from '../../readiness/tasks/taskList.service';
import { countOf } from '../../text/text.format';
import { greyItem } from '../roster.service';
import type { RosterItem } from '../roster.validation';
import type { SetStanding } from '../unit.validation';
import { describeSetRequirement, setRequirementTitle } from './set.service';
import type { RequirementSet, SetRequirementFields } from './set.validation';

export const NOT_ACCEPTED = 'Not accepted';
export const UPDATING = 'Updating';

export const SET_STANDING_LABELS: Record<SetStanding['standing'], string> = {
  not_accepted: NOT_ACCEPTED,
  changed: 'Changes not accepted',
  updating: UPDATING,
  accepted: 'Accepted',
};

const WAITING_WORDS = {
  not_accepted: { badge: NOT_ACCEPTED, advice: 'The aviator has yet to accept this set' },
  changed: { badge: NOT_ACCEPTED, advice: 'The aviator has yet to accept changes to this set' },
  updating: { badge: UPDATING, advice: 'The last change to this set is still being applied' },
};

/** A set is not judged until it is accepted and applied, and meanwhile keeps its aviator from being good. */
export function unacceptedItems(sets: readonly SetStanding[]): RosterItem[] {
  return sets.flatMap(({ id, name, standing }) =>
    standing === 'accepted'
      ? []
      : greyItem({ id, kind: 'readiness_item', title: name, ...WAITING_WORDS[standing] }),
  );
}

type SetTask = { title: string; summary: string; requirements: SetRequirementFields[] };

/** A set's tasks. Each has a requirement for every mode that it asks for. */
export function tasksOfSet(requirements: readonly SetRequirementFields[]): SetTask[] {
  const byTitle = new Map<string, SetRequirementFields[]>();
  for (const each of requirements.filter(isTask)) {
    const key = `${each.span} ${setRequirementTitle({ ...each, modes: [] })}`;
    byTitle.set(key, [...(byTitle.get(key) ?? []), each]);
  }
  return [...byTitle.values()].flatMap(([first, ...rest]) => {
    if (!first) return [];
    const all = [first, ...rest];
    const counts = all.map(({ modes, minCount }) => ({
      modes,
      count: minCount ?? 1,
      doneSoFar: 0,
    }));
    const times = describeListedTask({ name: first.name, span: first.span, counts });
    const span = first.span === 'year' ? 'each training year' : 'each semiannual period';
    const where = first.aircraft.length > 0 ? `, in the ${first.aircraft.join('/')}` : '';
    return { title: first.name, summary: `${times} ${span}${where}`, requirements: all };
  });
}

/** `6 requirements and 80 tasks`. */
export function describeSetSize(requirements: readonly SetRequirementFields[]): string {
  const others = countOf(requirements.filter((each) => !isTask(each)).length, 'requirement');
  const tasks = tasksOfSet(requirements).length;
  if (tasks === 0) return others;
  return requirements.every(isTask)
    ? countOf(tasks, 'task')
    : `${others} and ${countOf(tasks, 'task')}`;
}

/** What an edit changes at once, for those who have accepted the version `since`. */
export function describeSetChanges(
  set: RequirementSet,
  next: RequirementSet,
): { since: number; words: string }[] {
  const inWords = (each: SetRequirementFields) =>
    `${setRequirementTitle(each)}: ${describeSetRequirement({ ...each, dueDate: null })} Warns ${countOf(each.warnDays, 'day')} ahead.`;
  return set.requirements.flatMap((before) => {
    const { since } = before;
    const after = next.requirements.find(({ id }) => id === before.id);
    if (!after) return { since, words: `${setRequirementTitle(before)} is no longer required.` };
    const appliesNow = after.since === since && inWords(after) !== inWords(before);
    return appliesNow ? { since, words: inWords(after) } : [];
  });
}
