import { shiftDays } from '../day/day.service';
import type { Day } from '../day/day.types';
import { assessRequirement } from '../readiness/oneRequirement.service';
import { recentFlying } from '../readiness/dashboard.service';
import type { StatusFlight, StatusLogbook } from '../readiness/readiness.types';
import { periodBefore, periodOf } from '../requirement/period.service';
import type { Requirement } from '../requirement/requirement.validation';

// How far back status reaches, so that a roster need not read whole careers.

/** In order, the days that bound the periods summed to judge `day`, and `today`'s recent flying. */
export function summingCuts(
  { profile: { birthMonth }, requirements }: Pick<StatusLogbook, 'profile' | 'requirements'>,
  today: Day,
  day: Day,
): Day[] {
  const cuts = [recentFlying([], today).range.start, shiftDays(today, 1)];
  if (!birthMonth) return cuts;
  const minimums = requirements.filter(({ kind }) => kind === 'semiannual_min');
  for (const span of new Set(minimums.map((requirement) => requirement.span))) {
    cuts.push(periodBefore(day, birthMonth, span).start, periodOf(day, birthMonth, span).start);
  }
  return cuts.sort();
}

/** A currency is settled by its newest qualifying flights. With none among these, look further. */
export function lacksQualifyingFlight(
  currency: Requirement,
  newest: readonly StatusFlight[],
): boolean {
  const today = newest[0]?.date;
  return !today || !assessRequirement(currency, newest, { today, birthMonth: null }).expiresOn;
}

/** A young minimum may judge a closed period because its aircraft had been flown before it. */
export function turnsOnEarlierFlying(
  { kind, createdOn }: Requirement,
  cuts: readonly Day[],
): boolean {
  return kind === 'semiannual_min' && (createdOn === null || cuts.some((cut) => cut < createdOn));
}
