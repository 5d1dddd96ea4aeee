import { formatDay } from '../day/day.format';
import { daysBetween } from '../day/day.service';
import type { Day } from '../day/day.types';
import { earlierDueDate } from '../requirement/dueDate.service';
import {
  categoryWord,
  requirementAmount,
  requirementTagName,
} from '../requirement/requirement.format';
import { countsAnyFlying } from '../requirement/requirement.service';
import type { RequirementNames } from '../requirement/requirement.types';
import type { RequirementFields } from '../requirement/requirement.validation';
import { countOf } from '../text/text.format';
import { isBehindPace } from './minimum.service';
import {
  type AssessedRequirement,
  type Assessment,
  type Standing,
  type Status,
  STATUSES,
} from './readiness.types';

export const STATUS_LABELS: Record<Status, string> = {
  red: 'Expired',
  amber: 'Due soon',
  grey: 'Not set up',
  green: 'Good',
};

export const BEHIND_PACE = 'Behind pace';
const LOADING = 'Loading';
const UPDATE_THE_APP = 'Update the app';

const LABELS: Partial<Record<Standing, string>> = {
  no_flight: 'Not current',
  tag_gone: 'Not current',
  missed: 'Missed',
  before_last_done: 'Not known',
  needs_update: UPDATE_THE_APP,
  loading: LOADING,
};

const BADGES: Partial<Record<Standing, string>> = {
  no_flight: 'No qualifying flight',
  tag_gone: 'Tag deleted',
  missed: 'Missed',
  met: 'Met',
  complete: 'Complete',
  no_due_date: 'Needs a date',
};

export function labelOf({ status, standing, period }: Assessment): string {
  if (status === 'green' && period && isBehindPace(period)) return BEHIND_PACE;
  return LABELS[standing] ?? STATUS_LABELS[status];
}

/** `20 days left`, `Last day`, `6 days over`. */
export function formatDaysLeft(daysLeft: number): string {
  if (daysLeft === 0) return 'Last day';
  return `${countOf(Math.abs(daysLeft), 'day')} ${daysLeft > 0 ? 'left' : 'over'}`;
}

export function badgeOf(assessment: Assessment): string {
  const { standing, daysLeft, period } = assessment;
  if (period?.minTenths === 0) return 'Not required';
  const label = labelOf(assessment);
  const countsDays = daysLeft !== null && label !== BEHIND_PACE;
  return BADGES[standing] ?? (countsDays ? formatDaysLeft(daysLeft) : label);
}

/** `Through 7 Mar`, `Ended 1 Jan`, or why there is no such day. Without `today` it has the year. */
export function formatCurrentThrough(
  { status, expiresOn, badge }: Pick<AssessedRequirement, 'status' | 'expiresOn' | 'badge'>,
  today?: Day,
): string {
  if (!expiresOn) return badge;
  return `${status === 'red' ? 'Ended' : 'Through'} ${formatDay(expiresOn, today)}`;
}

/** `Fly 1.0 h NVG`, `Fly 2 landings`, `Fly Hoist`, `Fly once`. */
export function whatToFly(
  requirement: RequirementFields,
  neededTenths: number,
  names: RequirementNames,
): string {
  const { category } = requirement;
  if (neededTenths > 0) return `Fly ${requirementAmount(requirement, neededTenths, names)}`;
  if (category === 'tag') return `Fly ${requirementTagName(requirement, names)}`;
  if (countsAnyFlying(category)) return 'Fly once';
  return `Fly ${categoryWord(category)} time`;
}

const FIXED_ADVICE: Partial<Record<Standing, string>> = {
  loading: 'Waiting for your flights',
  no_birth_month: 'Needs a birth month',
  no_due_date: 'Its due date is not set',
  tag_gone: 'Needs another tag',
  needs_update: 'This version cannot judge it',
};

/** One line on what to do by when. Days of `today`'s year are written without it. */
export function adviceOf(
  requirement: RequirementFields,
  { status, standing, expiresOn, lastDoneOn, neededTenths, missedPeriod }: Assessment,
  names: RequirementNames,
  today: Day,
): string {
  const fixed = FIXED_ADVICE[standing];
  if (fixed) return fixed;

  const day = formatDay(expiresOn ?? lastDoneOn ?? today, today);
  if (standing === 'complete') return lastDoneOn ? `Done ${day}` : 'Done';
  if (standing === 'before_last_done') return `Not done until ${day}`;
  if (requirement.kind === 'readiness_item') {
    if (status === 'red') return `Was due ${day}`;
    return earlierDueDate(requirement) ? `Due ${day}? Check this date` : `Due ${day}`;
  }
  if (missedPeriod) {
    const short = requirementAmount(requirement, missedPeriod.remainingTenths, names);
    return `${short} short on ${formatDay(missedPeriod.end, today)}`;
  }
  if (standing === 'expired') return `Expired after ${day}`;
  if (status === 'green' && standing !== 'unmet') return `Good through ${day}`;
  const task = whatToFly(requirement, neededTenths, names);
  return standing === 'no_flight' ? `${task} to be current` : `${task} by ${day}`;
}

/** `Last flown yesterday`, `Last flown 2 Nov 2026`. Without `today` it is always a date. */
export function formatLastFlown(day: Day | null, today?: Day): string {
  if (day === null) return 'Not flown yet';
  const recently = today && ['today', 'yesterday'][daysBetween(day, today)];
  return `Last flown ${recently ?? formatDay(day, today)}`;
}

type Tally = { lines: readonly { status: Status; label?: string }[]; loading?: boolean };

function countPhrases({ lines, loading }: Tally): string[] {
  if (loading) return [LOADING];
  const counts = new Map<string, number>();
  const order = ({ status, label }: Tally['lines'][number]) =>
    STATUSES.indexOf(status) * 2 - Number(label === BEHIND_PACE);
  for (const line of [...lines].sort((a, b) => order(a) - order(b))) {
    const label = line.label ?? STATUS_LABELS[line.status];
    counts.set(label, (counts.get(label) ?? 0) + 1);
  }
  if ((counts.get(STATUS_LABELS.grey) ?? 0) === lines.length) return [STATUS_LABELS.grey];
  return [...counts].map(
    ([label, count]) =>
      `${count} ${label === UPDATE_THE_APP ? 'awaiting an app update' : label.toLowerCase()}`,
  );
}

/** `1 expired · 1 due soon · 1 behind pace · 6 good`. */
export function formatStatusCounts(tally: Tally): string {
  return countPhrases(tally).join(' · ');
}

/** The worst of those alone: `1 expired`. */
export function formatWorstCount(tally: Tally): string {
  return countPhrases(tally)[0] ?? '';
}
