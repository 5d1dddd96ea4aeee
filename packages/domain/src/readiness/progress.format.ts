import { formatDay } from '../day/day.format';
import { formatAmount, formatMeasured } from '../requirement/requirement.format';
import { isBehindPace } from './minimum.service';
import type { PeriodProgress } from './readiness.types';

type Figures = Pick<PeriodProgress, 'loggedTenths' | 'minTenths'> &
  Partial<Pick<PeriodProgress, 'measure' | 'adjustedFor'>>;

/** `9.0 of 12.0`. A period that asks for nothing gives its reason, if it has one: `9.0 h · Waived`. */
export function formatLogged({ loggedTenths, minTenths, measure, adjustedFor }: Figures): string {
  return minTenths === 0
    ? `${formatMeasured(loggedTenths, measure)} · ${adjustedFor ?? 'none required'}`
    : `${formatAmount(loggedTenths, measure)} of ${formatAmount(minTenths, measure)}`;
}

/** `9.0 of 12.0 · 75%`. */
export function formatProgress(progress: PeriodProgress): string {
  const percent = progress.minTenths > 0 ? ` · ${progress.percent}%` : '';
  return formatLogged(progress) + percent;
}

/** `0.4 h a week`, for hours that are still to fly. */
export function formatWeekly({ measure, weeklyTenths }: PeriodProgress): string | null {
  return measure === 'hours' && weeklyTenths > 0 ? `${formatMeasured(weeklyTenths)} a week` : null;
}

/** `3.0 h to go · on pace`, `2 landings to go · behind pace`, `Met`. */
export function formatPace(progress: PeriodProgress): string {
  if (progress.remainingTenths === 0) return 'Met';
  const pace = isBehindPace(progress) ? 'behind pace' : 'on pace';
  return `${formatMeasured(progress.remainingTenths, progress.measure)} to go · ${pace}`;
}

type Shortage = Pick<PeriodProgress, 'remainingTenths'> & Pick<Figures, 'measure'>;

/** `3.0 h short`. */
export function formatShortage({ remainingTenths, measure }: Shortage): string {
  return `${formatMeasured(remainingTenths, measure)} short`;
}

type Periods = { period: Figures; missedPeriod: (Shortage & Pick<PeriodProgress, 'end'>) | null };

/** `9.0 of 12.0`, or after a miss `3.0 h short on 31 Mar 2026; this period 1.4 of 12.0`. */
export function describePeriods({ period, missedPeriod }: Periods): string {
  if (!missedPeriod) return formatLogged(period);
  const missed = `${formatShortage(missedPeriod)} on ${formatDay(missedPeriod.end)}`;
  return `${missed}; this period ${formatLogged(period)}`;
}
