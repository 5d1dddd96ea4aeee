import { daysBetween } from '../day/day.service';
import type { Day, DayRange } from '../day/day.types';
import { percentOf } from '../hours/hours.service';
import { adjustmentFor, periodBefore, periodOf } from '../requirement/period.service';
import type { Calendar } from '../requirement/requirement.types';
import type { RequirementFields } from '../requirement/requirement.validation';
import type { Assessment, PeriodProgress, StatusFlight } from './readiness.types';
import {
  coversAircraft,
  flightsDuring,
  indexBefore,
  indexOnOrBefore,
  tenthsToward,
} from './scope.service';
import { expiring, undated } from './status.service';

function progressIn(
  period: DayRange,
  requirement: RequirementFields,
  flights: readonly StatusFlight[],
  today: Day,
): PeriodProgress {
  const adjustment = adjustmentFor(requirement, period);
  const minTenths = adjustment?.minTenths ?? requirement.minTenths ?? 0;
  const flown = { start: period.start, end: today < period.end ? today : period.end };
  let loggedTenths = 0;
  for (const flight of flightsDuring(flights, flown))
    loggedTenths += tenthsToward(requirement, flight);

  const days = daysBetween(period.start, period.end) + 1;
  const daysGone = Math.min(days, daysBetween(period.start, today));
  return {
    ...period,
    loggedTenths,
    minTenths,
    remainingTenths: Math.max(0, minTenths - loggedTenths),
    percent: percentOf(loggedTenths, minTenths),
    paceTenths: Math.floor((minTenths * daysGone) / days),
    pacePercent: percentOf(daysGone, days),
    adjustedFor: adjustment?.reason ?? null,
  };
}

/** A logbook begun after a period says nothing about it, and must not turn its owner red. */
function canJudgePeriod(
  closed: PeriodProgress,
  requirement: RequirementFields,
  flights: readonly StatusFlight[],
): boolean {
  return (
    (requirement.createdOn !== null && requirement.createdOn <= closed.end) ||
    closed.loggedTenths * 2 >= closed.minTenths ||
    flights
      .slice(indexBefore(flights, closed.start))
      .some((each) => coversAircraft(requirement, each))
  );
}

/** The latest period that has ended, which is the only one judged, if the logbook speaks for it. */
export function lastClosedPeriod(
  requirement: RequirementFields,
  flights: readonly StatusFlight[],
  today: Day,
  birthMonth: number,
): PeriodProgress | null {
  const closed = progressIn(
    periodBefore(today, birthMonth, requirement.span),
    requirement,
    flights,
    today,
  );
  return canJudgePeriod(closed, requirement, flights) ? closed : null;
}

export function isBehindPace(
  progress: Pick<PeriodProgress, 'loggedTenths' | 'paceTenths'>,
): boolean {
  return progress.loggedTenths < progress.paceTenths;
}

export function assessMinimum(
  requirement: RequirementFields,
  flights: readonly StatusFlight[],
  { today, birthMonth }: Calendar,
): Assessment {
  if (!birthMonth) return undated('grey', 'no_birth_month');

  const period = progressIn(
    periodOf(today, birthMonth, requirement.span),
    requirement,
    flights,
    today,
  );
  const last = flights
    .slice(indexOnOrBefore(flights, today))
    .find((flight) => tenthsToward(requirement, flight) > 0);
  const open = {
    ...expiring(period.end, requirement.warnDays, today),
    lastDoneOn: last?.date ?? null,
    neededTenths: period.remainingTenths,
    period,
  };
  if (period.remainingTenths === 0) return { ...open, status: 'green', standing: 'met' };

  const closed = lastClosedPeriod(requirement, flights, today, birthMonth);
  return closed && closed.remainingTenths > 0
    ? { ...open, status: 'red', standing: 'missed', missedPeriod: closed }
    : { ...open, standing: 'unmet' };
}
