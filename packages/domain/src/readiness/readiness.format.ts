import { formatDay } from '../day/day.format';
import { daysBetween } from '../day/day.service';
import type { Day } from '../day/day.types';
import { formatHours } from '../hours/hours.format';
import {
  categoryWord,
  requirementHours,
  requirementTagName,
} from '../requirement/requirement.format';
import { countsAnyFlying } from '../requirement/requirement.service';
import type { RequirementNames } from '../requirement/requirement.types';
import type { RequirementFields } from '../requirement/requirement.validation';
import { countOf } from '../text/text.format';
import { isBehindPace } from './minimum.service';
import {
  type Assessment,
  type PeriodProgress,
  type Readiness,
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

const LOADING = 'Loading';

const FIXED_BADGES: Partial<Record<Standing, string>> = {
  no_flight: 'No qualifying flight',
  met: 'Met',
  missed: 'Missed',
  tag_gone: 'Tag deleted',
  no_birth_month: STATUS_LABELS.grey,
  loading: LOADING,
};

/** `20 days left`, `Last day`, `6 days over`. */
export function formatDaysLeft(daysLeft: number): string {
  if (daysLeft === 0) return 'Last day';
  return `${countOf(Math.abs(daysLeft), 'day')} ${daysLeft > 0 ? 'left' : 'over'}`;
}

export function badgeOf({ standing, daysLeft, status }: Assessment): string {
  return (
    FIXED_BADGES[standing] ?? (daysLeft === null ? STATUS_LABELS[status] : formatDaysLeft(daysLeft))
  );
}

/** `Fly 1.0 h NVG`, `Fly Hoist`, `Fly once`. */
export function whatToFly(
  requirement: RequirementFields,
  neededTenths: number,
  names: RequirementNames,
): string {
  const { category } = requirement;
  if (neededTenths > 0) return `Fly ${requirementHours(requirement, neededTenths, names)}`;
  if (category === 'tag') return `Fly ${requirementTagName(requirement, names)}`;
  if (countsAnyFlying(category)) return 'Fly once';
  return `Fly ${categoryWord(category)} time`;
}

/** One line on what to do by when. Days of `today`'s year are written without it. */
export function adviceOf(
  requirement: RequirementFields,
  { status, standing, expiresOn, neededTenths, missedPeriod }: Assessment,
  names: RequirementNames,
  today: Day,
): string {
  if (standing === 'loading') return 'Waiting for your flights';
  if (standing === 'no_birth_month') return 'Needs a birth month';
  if (standing === 'tag_gone') return 'Needs another tag';

  const day = expiresOn ? formatDay(expiresOn, today) : '';
  if (requirement.kind === 'readiness_item')
    return status === 'red' ? `Was due ${day}` : `Due ${day}`;
  if (missedPeriod) {
    const short = requirementHours(requirement, missedPeriod.remainingTenths, names);
    return `Short by ${short} on ${formatDay(missedPeriod.end, today)}`;
  }
  if (standing === 'expired') return `Expired after ${day}`;
  if (status === 'green' && standing !== 'unmet') return `Good through ${day}`;
  const task = whatToFly(requirement, neededTenths, names);
  return standing === 'no_flight' ? `${task} to be current` : `${task} by ${day}`;
}

/** `9.0 of 12.0 · 75%`. A period that asks for nothing gives its reason: `9.0 h · Waived`. */
export function formatProgress(progress: PeriodProgress): string {
  const logged = formatHours(progress.loggedTenths);
  if (progress.minTenths === 0) return `${logged} h · ${progress.adjustedFor}`;
  return `${logged} of ${formatHours(progress.minTenths)} · ${progress.percent}%`;
}

/** `3.0 h to go · on pace`, `3.0 h to go · behind pace`, `Met`. */
export function formatPace(progress: PeriodProgress): string {
  if (progress.remainingTenths === 0) return 'Met';
  const pace = isBehindPace(progress) ? 'behind pace' : 'on pace';
  return `${formatHours(progress.remainingTenths)} h to go · ${pace}`;
}

/** `Last flown yesterday`, `Last flown 2 Nov 2026`. */
export function formatLastFlown(day: Day | null, today: Day): string {
  if (day === null) return 'Not flown yet';
  return `Last flown ${['today', 'yesterday'][daysBetween(day, today)] ?? formatDay(day, today)}`;
}

type Tally = Pick<Readiness, 'counts'> & Partial<Pick<Readiness, 'loading'>>;

function countPhrases({ counts, loading }: Tally): string[] {
  if (loading) return [LOADING];
  const present = STATUSES.filter((status) => counts[status] > 0);
  if (present.length === 0) return [STATUS_LABELS.grey];
  return present.map((status) => `${counts[status]} ${STATUS_LABELS[status].toLowerCase()}`);
}

/** `1 expired · 1 due soon · 6 good`. */
export function formatStatusCounts(tally: Tally): string {
  return countPhrases(tally).join(' · ');
}

/** The worst of those alone: `1 expired`. */
export function formatWorstCount(tally: Tally): string {
  return countPhrases(tally)[0] ?? '';
}
