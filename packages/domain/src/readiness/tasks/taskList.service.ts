import { monthStart, shiftDays } from '../../day/day.service';
import type { Day } from '../../day/day.types';
import type { Logbook } from '../../record/record.types';
import { reviseRequirement } from '../../requirement/adjustment.service';
import { type PeriodSpan, TENTHS_PER_COUNT } from '../../requirement/requirement.choices';
import { formatModes } from '../../requirement/requirement.format';
import { countingKey, isTask } from '../../requirement/requirement.service';
import { blankRequirement, type RequirementFields } from '../../requirement/requirement.validation';
import { tagKey } from '../../tag/tag.service';
import type { Tag } from '../../tag/tag.validation';
import type { ListedTask } from './taskList.types';

/** What holds for a whole list. A task's own span comes first. */
export type TaskListScope = { span: PeriodSpan; aircraftIds: string[] };

/** `2 D · 1 of 2 NG`. */
export function describeListedTask({ counts }: ListedTask): string {
  return counts
    .map(({ modes, count, doneSoFar }) =>
      [doneSoFar > 0 && `${doneSoFar} of`, count, formatModes(modes)].filter(Boolean).join(' '),
    )
    .join(' · ');
}

/** A task as a requirement for each of its modes. */
export function taskRequirements(
  task: ListedTask,
  tagId: string,
  scope: TaskListScope,
  today: Day,
): RequirementFields[] {
  const blank = blankRequirement('semiannual_min');
  // As of yesterday, so that today's flight adds to it, unless that may be in another period.
  const asOf = today === monthStart(today) ? today : shiftDays(today, -1);
  return task.counts.map(({ modes, count, doneSoFar }) => ({
    ...blank,
    name: task.name,
    aircraftIds: scope.aircraftIds,
    span: task.span ?? scope.span,
    category: 'tag',
    tagId,
    measure: 'iterations',
    modes,
    minCount: count,
    startingPoint: doneSoFar > 0 ? { asOf, tenths: doneSoFar * TENTHS_PER_COUNT } : null,
    createdOn: today,
  }));
}

type TaskListRecords = {
  tags: Pick<Tag, 'id' | 'name' | 'archived'>[];
  requirements: (RequirementFields & { id: string })[];
};

const taskKey = (task: RequirementFields) => `${task.span} ${countingKey(task)}`;

/**
 * The tags and requirements to save for a list. A task that the pilot already has in that mode
 * takes the new number and keeps its history, so a list can be pasted again when it changes.
 */
export function taskListRecords(
  tasks: readonly ListedTask[],
  scope: TaskListScope,
  logbook: Pick<Logbook, 'profile' | 'tags' | 'requirements'>,
  { today, newId }: { today: Day; newId: () => string },
): TaskListRecords {
  const calendar = { today, birthMonth: logbook.profile.birthMonth };
  const tags = new Map(
    logbook.tags.map(({ id, name, archived }) => [tagKey(name), { id, name, archived }]),
  );
  const own = logbook.requirements.filter((each) => isTask(each) && !each.issuedBy);
  const held = new Map(own.map((each) => [taskKey(each), each]));

  const records: TaskListRecords = { tags: [], requirements: [] };
  for (const task of tasks) {
    const known = tags.get(tagKey(task.name));
    const tag = { id: known?.id ?? newId(), name: known?.name ?? task.name, archived: false };
    if (!known || known.archived) records.tags.push(tag);
    tags.set(tagKey(task.name), tag);
    for (const fields of taskRequirements(task, tag.id, scope, today)) {
      const saved = held.get(taskKey(fields));
      const edit = {
        minCount: fields.minCount,
        ...(fields.startingPoint && { startingPoint: fields.startingPoint }),
      };
      records.requirements.push(
        saved ? reviseRequirement(saved, edit, calendar) : { ...fields, id: newId() },
      );
    }
  }
  return records;
}
