import { TAG_MODES } from '../condition/condition.service';
import { formatDay } from '../day/day.format';
import type { Day } from '../day/day.types';
import { TENTHS_PER_COUNT } from '../requirement/requirement.choices';
import { formatModes } from '../requirement/requirement.format';
import { requiredTenths } from '../requirement/requirement.service';
import { countOf } from '../text/text.format';
import { compareText } from '../text/text.service';
import { BEHIND_PACE } from './readiness.format';
import type {
  AssessedRequirement,
  SummaryLine,
  TaskListProgress,
  TaskProgress,
} from './readiness.types';
import { worstStatus } from './status.service';

/** Stands for the whole task list where a requirement's id would go. */
export const TASK_LIST_ID = 'tasks';
export const TASK_LIST_TITLE = 'Task list';

const asCount = (tenths: number) => Math.ceil(tenths / TENTHS_PER_COUNT);

/** With no period to judge, a task owes all that it asks for. */
function taskTally({ period, requirement }: AssessedRequirement) {
  const required = asCount(period?.minTenths ?? requiredTenths(requirement));
  return { required, owed: period ? asCount(period.remainingTenths) : required };
}

/** `NG 1 of 2`, `D 0 of 2 · last period missed`. */
export function describeTaskMode(item: AssessedRequirement): string {
  const { required, owed } = taskTally(item);
  const tally = item.period && required > 0 ? `${required - owed} of ${required}` : item.badge;
  const missed = item.missedPeriod ? ' · last period missed' : '';
  return `${formatModes(item.requirement.modes)} ${tally}${missed}`;
}

function taskKey({ requirement }: AssessedRequirement): string {
  const { tagId, span, aircraftIds, issuedBy, name } = requirement;
  return `${tagId} ${span} ${aircraftIds} ${issuedBy?.setId} ${name}`;
}

/** `3 tasks`, however many of their modes are among `items`. */
export function countTasks(items: readonly AssessedRequirement[]): string {
  return countOf(new Set(items.map(taskKey)).size, 'task');
}

function modeOrder({ requirement }: AssessedRequirement): number {
  const [first] = requirement.modes;
  return first ? TAG_MODES.indexOf(first) : TAG_MODES.length;
}

function lineOf(worst: AssessedRequirement, items: readonly AssessedRequirement[], day: Day) {
  const { status, standing, label, expiresOn, daysLeft, missedPeriod } = worst;
  const alike = countTasks(
    items.filter((item) => item.standing === standing && item.expiresOn === expiresOn),
  );
  let { advice, badge } = worst;
  if (missedPeriod) advice = `${alike} short on ${formatDay(missedPeriod.end, day)}`;
  else if (standing === 'met') [advice, badge] = ['Every task is done', 'Met'];
  else if (standing === 'tag_gone') advice = `${alike} without a tag`;
  else if (expiresOn) advice = `${alike} owed by ${formatDay(expiresOn, day)}`;
  const words = { title: TASK_LIST_TITLE, label, badge, advice };
  const line = { id: TASK_LIST_ID, ...words, status, standing, expiresOn, daysLeft };
  return { kind: 'task_list', ...line } satisfies SummaryLine;
}

/** Tasks, each with its modes, and the one line that they make in a summary. Items come most urgent first. */
export function taskListProgress(
  items: readonly AssessedRequirement[],
  day: Day,
): TaskListProgress | null {
  const [first] = items;
  if (!first) return null;

  const tasks = new Map<string, TaskProgress>();
  const owedByMode = new Map<string, number>();
  const sum = { required: 0, done: 0 };
  const inModeOrder = items
    .map((item) => ({ item, order: modeOrder(item) }))
    .sort((a, b) => a.order - b.order);
  for (const { item } of inModeOrder) {
    const { required, owed } = taskTally(item);
    sum.required += required;
    sum.done += required - owed;
    const modes = formatModes(item.requirement.modes);
    if (owed > 0) owedByMode.set(modes, (owedByMode.get(modes) ?? 0) + owed);

    const key = taskKey(item);
    const begun = tasks.get(key);
    const own = [...(begun?.items ?? []), item];
    const title = item.requirement.name;
    const status = worstStatus(own);
    tasks.set(key, { key, title, status, owed: (begun?.owed ?? 0) + owed, items: own });
  }

  const behind = first.status === 'green' && items.find(({ label }) => label === BEHIND_PACE);
  return {
    tasks: [...tasks.values()].sort((a, b) =>
      compareText(a.title.toLowerCase(), b.title.toLowerCase()),
    ),
    ...sum,
    owedByMode: [...owedByMode].map(([modes, owed]) => ({ modes, owed })),
    line: lineOf(behind || first, items, day),
  };
}
