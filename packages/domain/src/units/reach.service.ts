import { shiftDays } from '../day/day.service';
import type { Day } from '../day/day.types';
import { RECENT_DAYS } from '../readiness/dashboard.service';
import { lastQualification } from '../readiness/currency.service';
import type { StatusFlight, StatusLogbook } from '../readiness/readiness.types';
import { indexOnOrBefore } from '../readiness/scope.service';
import { periodBefore } from '../requirement/period.service';
import type { Requirement } from '../requirement/requirement.validation';

// How far back status reaches, so that a roster need not read whole careers.

/** The first day of the periods that are summed to judge `day`, or of `today`'s recent flying. */
export function summedSince(
  { profile: { birthMonth }, requirements }: Pick<StatusLogbook, 'profile' | 'requirements'>,
  today: Day,
  day: Day,
): Day {
  const recent = shiftDays(today, -RECENT_DAYS);
  const minimums = requirements.filter((rule) => rule.kind === 'semiannual_min');
  if (!birthMonth || minimums.length === 0) return recent;
  const span = minimums.some((rule) => rule.span === 'year') ? 'year' : 'half_year';
  const { start } = periodBefore(day, birthMonth, span);
  return start < recent ? start : recent;
}

/** A currency is settled by its newest qualifying flights. With none among these, look further. */
export function lacksQualifyingFlight(
  rule: Requirement,
  newest: readonly StatusFlight[],
  day: Day,
): boolean {
  return rule.kind === 'currency' && !lastQualification(rule, newest, indexOnOrBefore(newest, day));
}

/** A young minimum judges a closed period only if its aircraft had been flown before it. */
export function turnsOnEarlierFlying(rule: Requirement, since: Day): boolean {
  return rule.kind === 'semiannual_min' && (rule.createdOn === null || rule.createdOn > since);
}
