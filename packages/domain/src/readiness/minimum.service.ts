import { daysBetween, isWithin } from '../day/day.service';
import type { Day, DayRange } from '../day/day.types';
import { percentOf } from '../hours/hours.service';
import { adjustmentFor, existedBy, reasonInWords } from '../requirement/adjustment.service';
import { periodBefore, periodOf } from '../requirement/period.service';
import { TENTHS_PER_COUNT } from '../requirement/requirement.choices';
import { requiredTenths, simCreditOf } from '../requirement/requirement.service';
import type { RequirementFields } from '../requirement/requirement.validation';
import type { CrewFlights } from './alikeFlights.service';
import { counterOf } from './counting.service';
import { flightsDuring } from './flightRange.service';
import { flyingUpTo, type History } from './history.service';
import type { Assessment, PeriodProgress, StatusFlight, StatusLogbook } from './readiness.types';
import { expiring } from './status.service';

/** A starting point stands in for the period's flights up to its day, and the larger counts. */
function loggedIn(period: DayRange, requirement: RequirementFields, history: History) {
  const { startingPoint } = requirement;
  const applies =
    startingPoint && isWithin(startingPoint.asOf, period) && startingPoint.asOf <= history.day;
  const given = applies ? startingPoint : { asOf: '', tenths: 0 };

  const before = { tenths: 0, simTenths: 0 };
  const after = { tenths: 0, simTenths: 0 };
  const credits = history.creditsOf(requirement);
  const { start, end } = period;
  for (let at = 0, credit = credits(at, start); credit; credit = credits(++at, start)) {
    if (credit.date > end) continue;
    const sum = credit.date > given.asOf ? after : before;
    sum.tenths += credit.tenths;
    sum.simTenths += credit.simTenths;
  }

  const cap = simCreditOf(requirement);
  const creditedTenths = Math.min(cap, before.simTenths + after.simTenths);
  const loggedBefore = before.tenths + Math.min(cap, before.simTenths);
  const unlogged = Math.max(0, given.tenths - loggedBefore);
  return { loggedTenths: before.tenths + after.tenths + creditedTenths + unlogged, creditedTenths };
}

type Pace = Pick<PeriodProgress, 'start' | 'end' | 'minTenths' | 'measure'>;

/** Where an even pace stands as `day` begins. What is counted falls due only in whole numbers. */
export function paceOn(day: Day, { start, end, minTenths, measure }: Pace) {
  const days = daysBetween(start, end) + 1;
  const daysGone = Math.min(days, daysBetween(start, day));
  const step = measure === 'hours' ? 1 : TENTHS_PER_COUNT;
  return {
    paceTenths: Math.floor((minTenths * daysGone) / (days * step)) * step,
    pacePercent: percentOf(daysGone, days),
    daysToGo: days - daysGone,
  };
}

export function progressIn(
  period: DayRange,
  requirement: RequirementFields,
  history: History,
): PeriodProgress {
  const { start, end } = period;
  const { measure } = requirement;
  const adjustment = adjustmentFor(requirement, period);
  const minTenths = adjustment?.minTenths ?? requiredTenths(requirement);
  const { loggedTenths, creditedTenths } = loggedIn(period, requirement, history);
  const remainingTenths = Math.max(0, minTenths - loggedTenths);
  const pace = paceOn(history.day, { start, end, minTenths, measure });
  return {
    start,
    end,
    measure,
    loggedTenths,
    minTenths,
    remainingTenths,
    creditedTenths,
    percent: percentOf(loggedTenths, minTenths),
    paceTenths: pace.paceTenths,
    pacePercent: pace.pacePercent,
    weeklyTenths: pace.daysToGo && Math.ceil((remainingTenths * 7) / Math.max(7, pace.daysToGo)),
    adjustedFor: adjustment ? reasonInWords(adjustment) : null,
  };
}

/** A pilot who had logged no landings or tasks at all by a period's end was not yet counting them. */
function wasLoggingThrough(period: DayRange, requirement: RequirementFields, history: History) {
  const { measure, tagId } = requirement;
  const { inAircraft, hasCounted } = counterOf(requirement, history.aircraft);
  const showsCounting = (flight?: StatusFlight) =>
    flight !== undefined && flight.date <= period.end && inAircraft(flight) && hasCounted(flight);
  const oldestShowCounting = ({ alike }: CrewFlights) =>
    [...alike.values()].some(({ positions }) =>
      showsCounting(history.flights[positions.at(-1) ?? 0]),
    );
  const crews = () => history.crews().filter(({ sample }) => inAircraft(sample));

  const wasCounting =
    measure === 'iterations'
      ? history.flightsTagged(tagId).some(showsCounting)
      : crews().some(oldestShowCounting);
  return wasCounting && crews().some(({ sample }) => sample.date < period.start);
}

/** A logbook begun after a period says nothing about it, and must not turn its owner red. */
function judgedClosedPeriod(
  requirement: RequirementFields,
  history: History,
  birthMonth: number,
): PeriodProgress | null {
  const period = periodBefore(history.day, birthMonth, requirement.span);
  const closed = progressIn(period, requirement, history);
  const canJudge =
    existedBy(requirement, closed.end) ||
    closed.loggedTenths * 2 >= closed.minTenths ||
    wasLoggingThrough(closed, requirement, history);
  return canJudge ? closed : null;
}

/** The latest period that has ended, which is the only one judged, if the logbook can tell. */
export function lastClosedPeriod(
  requirement: RequirementFields,
  logbook: StatusLogbook,
  day: Day,
): PeriodProgress | null {
  const { birthMonth } = logbook.profile;
  return birthMonth ? judgedClosedPeriod(requirement, flyingUpTo(logbook, day), birthMonth) : null;
}

/** What a period held at the end of each of `days`, for a chart of its progress. */
export function loggedByEachDay(
  days: readonly Day[],
  period: DayRange,
  requirement: RequirementFields,
  logbook: Pick<StatusLogbook, 'aircraft' | 'flights'>,
): number[] {
  const inPeriod = { ...logbook, flights: flightsDuring(logbook.flights, period) };
  return days.map((day) => loggedIn(period, requirement, flyingUpTo(inPeriod, day)).loggedTenths);
}

export function isBehindPace(
  progress: Pick<PeriodProgress, 'loggedTenths' | 'paceTenths'>,
): boolean {
  return progress.loggedTenths < progress.paceTenths;
}

export function assessMinimum(
  requirement: RequirementFields,
  history: History,
  birthMonth: number,
): Assessment {
  const { day } = history;
  const period = progressIn(periodOf(day, birthMonth, requirement.span), requirement, history);
  const open = {
    ...expiring(period.end, requirement.warnDays, day),
    lastDoneOn: history.creditsOf(requirement)(0)?.date ?? null,
    neededTenths: period.remainingTenths,
    period,
  };
  if (period.remainingTenths === 0) return { ...open, status: 'green', standing: 'met' };

  const closed = judgedClosedPeriod(requirement, history, birthMonth);
  return closed && closed.remainingTenths > 0
    ? { ...open, status: 'red', standing: 'missed', missedPeriod: closed }
    : { ...open, standing: 'unmet' };
}
