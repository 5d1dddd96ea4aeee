import { formatDay } from '../../day/day.format';
import { describePeriods } from '../../readiness/progress.format';
import type {
  AssessedRequirement,
  PeriodProgress,
  Readiness,
  Standing,
  Status,
} from '../../readiness/readiness.types';
import { TASK_LIST_ID, TASK_LIST_TITLE } from '../../readiness/taskProgress.service';
import { REQUIREMENT_KINDS } from '../../requirement/requirement.choices';
import {
  formatAmount,
  formatMeasured,
  requirementDesignations,
  requirementTitle,
} from '../../requirement/requirement.format';
import { isTask } from '../../requirement/requirement.service';
import type { RequirementNames } from '../../requirement/requirement.types';
import type { RequirementFields } from '../../requirement/requirement.validation';
import { compactCode } from '../../text/text.service';
import { AIRCRAFT_CURRENCY, distinctNames, NOT_TRACKED, sumOfTenths } from '../roster.service';
import { shareLines, sharePeriod, topicOf } from '../sharing.service';

/** Requirements with one key share a column, and columns stand in the order of their keys. */
export type Heading = [key: string, title: string];

/** One aviator's cell with its heading. A list, since a large unit's board reads 150,000 of them. */
export type BoardEntry = [
  ...Heading,
  issuingUnitId: string | null,
  status: Status,
  label: string,
  figure: string,
  detail: string,
];

/** After the minimums, and before the dated items. */
export const TASK_LIST_HEADING: Heading = ['1~', TASK_LIST_TITLE];

function titleByTopic(topic: string, models: readonly string[]): string {
  if (models.length === 0) return topic;
  return `${distinctNames(models).join('/')} ${topic.replace(/^Aircraft /, '')}`;
}

const keyOf = (kind: RequirementFields['kind'], title: string, topic: string) =>
  compactCode(`${REQUIREMENT_KINDS.indexOf(kind)}${title}/${topic}`);

/** What a unit issued keeps the unit's name for it. An aviator's own goes by what it counts. */
export function headingOf(
  requirement: RequirementFields,
  names: RequirementNames,
  issued: boolean,
): Heading {
  const { kind, span } = requirement;
  const topic = topicOf(requirement, names);
  const name =
    issued || isTask(requirement)
      ? requirementTitle(requirement, names)
      : titleByTopic(topic, requirementDesignations(requirement, names));
  const yearly = kind === 'semiannual_min' && span === 'year' ? `${name}, yearly` : name;
  return [keyOf(kind, yearly, topic), isTask(requirement) ? name : yearly];
}

const NO_BIRTH_MONTH = 'No birth month';

const UNDATED: Partial<Record<Standing, string>> = {
  no_flight: 'No flight',
  no_birth_month: NO_BIRTH_MONTH,
  no_due_date: 'No date',
};

const amountOf = ({ remainingTenths, measure }: PeriodProgress) =>
  (measure === 'hours' ? formatMeasured : formatAmount)(remainingTenths, measure);

function figureOf({
  period,
  missedPeriod,
  expiresOn,
  standing,
  badge,
}: AssessedRequirement): string {
  if (missedPeriod) return `${amountOf(missedPeriod)} short`;
  if (period) return standing === 'met' ? badge : `${amountOf(period)} owed`;
  return expiresOn ? formatDay(expiresOn) : (UNDATED[standing] ?? badge);
}

function entryOf(item: AssessedRequirement, names: RequirementNames): BoardEntry {
  const { requirement, status, label } = item;
  const unitId = requirement.issuedBy?.unitId ?? null;
  const [period, missedPeriod = null] = [item.period, item.missedPeriod].map(sharePeriod);
  const detail = period
    ? `${describePeriods({ period, missedPeriod })}, to ${formatDay(period.end)}`
    : '';
  return [
    ...headingOf(requirement, names, unitId !== null),
    unitId,
    status,
    label,
    figureOf(item),
    detail,
  ];
}

export function taskEntries(
  tasks: readonly AssessedRequirement[],
  names: RequirementNames,
): BoardEntry[] {
  return tasks.map((item) => entryOf(item, names));
}

/** The same cell for each unit that has tasks on the list, as the aviator sees one list. */
function taskListEntries({ taskList }: Readiness): BoardEntry[] {
  if (!taskList) return [];
  const { line, required, done } = taskList;
  const items = taskList.tasks.flatMap((task) => task.items);
  const short = sumOfTenths(items.map(({ missedPeriod }) => missedPeriod?.remainingTenths ?? 0));
  const owed = required > done ? `${required - done} owed` : line.badge;
  const figure = short > 0 ? `${formatAmount(short, 'iterations')} short` : owed;
  const unitIds = new Set(items.flatMap(({ requirement }) => requirement.issuedBy?.unitId ?? []));
  return (unitIds.size > 0 ? [...unitIds] : [null]).map((unitId) => [
    ...TASK_LIST_HEADING,
    unitId,
    line.status,
    line.label,
    items.some(({ period }) => period) ? figure : NO_BIRTH_MONTH,
    line.advice,
  ]);
}

/** A cell for each line of the aviator's Readiness screen, most urgent first. */
export function boardEntries(readiness: Readiness, names: RequirementNames): BoardEntry[] {
  return shareLines(readiness, names).flatMap(({ shared, item }): BoardEntry[] => {
    if (item) return [entryOf(item, names)];
    if (shared.id === TASK_LIST_ID) return taskListEntries(readiness);
    const { kind, title, status, label } = shared;
    return [[keyOf(kind, title, AIRCRAFT_CURRENCY), title, null, status, label, NOT_TRACKED, '']];
  });
}
