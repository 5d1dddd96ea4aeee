import type { TagMode } from '../../condition/condition.service';
import type { PeriodSpan } from '../../requirement/requirement.choices';

/** How often a task is to be done in any of `modes`. With none, every mode counts. */
export type TaskCount = { modes: TagMode[]; count: number; doneSoFar: number };

/** A task as a list gives it. `span` is null where the list does not say. */
export type ListedTask = { name: string; span: PeriodSpan | null; counts: TaskCount[] };

export type TaskListReading = {
  tasks: ListedTask[];
  /** Each line or column that gave no task, and why. */
  leftOut: { text: string; reason: string }[];
};
