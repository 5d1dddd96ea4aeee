import { shiftDays, shiftMonths } from '../day/day.service';
import type { Day, DayRange } from '../day/day.types';
import { MONTHS_IN, periodBefore } from './period.service';
import { TENTHS_PER_COUNT } from './requirement.choices';
import { countsTheSame, requiredTenths } from './requirement.service';
import type { Calendar } from './requirement.types';
import type { Adjustment, ProratedDates, RequirementFields } from './requirement.validation';

export const PRORATED = 'Prorated';

/** Each of these asks nothing more of a period. */
export const EXCUSES = ['Waived', 'Made up', 'Not all logged here'] as const;

// Stored adjustments are recognised by this text, so it cannot change.
const KEPT_FIGURE = 'Set before the rule changed';

export function reasonInWords({ reason }: Adjustment): string {
  return reason === KEPT_FIGURE ? 'The figure at the time' : reason;
}

export function existedBy({ createdOn }: Pick<RequirementFields, 'createdOn'>, day: Day): boolean {
  return createdOn !== null && createdOn <= day;
}

/** An old figure holds only for a period that closed while the requirement existed. */
export function adjustmentFor(
  requirement: Pick<RequirementFields, 'adjustments' | 'createdOn'>,
  period: DayRange,
): Adjustment | undefined {
  return requirement.adjustments.find(
    ({ periodStart, reason }) =>
      periodStart === period.start &&
      (reason !== KEPT_FIGURE || existedBy(requirement, period.end)),
  );
}

type Adjusted = Pick<RequirementFields, 'adjustments'>;

export function withoutAdjustment<Fields extends Adjusted>(
  requirement: Fields,
  start: Day,
): Fields {
  return {
    ...requirement,
    adjustments: requirement.adjustments.filter((each) => each.periodStart !== start),
  };
}

/** A period has one adjustment, so this replaces any that it had. */
export function withAdjustment<Fields extends Adjusted>(
  requirement: Fields,
  adjustment: Adjustment,
): Fields {
  const { adjustments } = withoutAdjustment(requirement, adjustment.periodStart);
  return { ...requirement, adjustments: [...adjustments, adjustment] };
}

function wholeMonthsShared(a: DayRange, b: DayRange): number {
  const start = a.start > b.start ? a.start : b.start;
  const dayAfter = shiftDays(a.end < b.end ? a.end : b.end, 1);
  let months = 0;
  while (shiftMonths(start, months + 1) <= dayAfter) months += 1;
  return months;
}

/** A period's share of a minimum by the whole months that count, rounded up. */
export function proposeProration(
  requirement: RequirementFields,
  period: DayRange,
  dates: ProratedDates,
): { months: number; periodMonths: number; minTenths: number } {
  const periodMonths = MONTHS_IN[requirement.span];
  const shared = wholeMonthsShared(period, dates);
  const months = dates.away ? periodMonths - shared : shared;
  const step = requirement.measure === 'hours' ? 1 : TENTHS_PER_COUNT;
  const steps = Math.ceil((requiredTenths(requirement) * months) / (periodMonths * step));
  return { months, periodMonths, minTenths: steps * step };
}

function periodsClosedSinceCreated(
  requirement: RequirementFields,
  { today, birthMonth }: Calendar,
): DayRange[] {
  if (birthMonth === null) return [];
  const periods = [];
  let period = periodBefore(today, birthMonth, requirement.span);
  while (existedBy(requirement, period.end)) {
    periods.push(period);
    period = periodBefore(period.start, birthMonth, requirement.span);
  }
  return periods;
}

/** A proration that was taken as proposed is a share of the figure, and follows it. */
function proratedAgain(adjustment: Adjustment, was: RequirementFields, now: RequirementFields) {
  const { periodStart: start, dates, minTenths } = adjustment;
  const period = { start, end: shiftDays(shiftMonths(start, MONTHS_IN[now.span]), -1) };
  if (!dates || proposeProration(was, period, dates).minTenths !== minTenths) return adjustment;
  return { ...adjustment, minTenths: proposeProration(now, period, dates).minTenths };
}

/**
 * Applies an edit. A minimum's new figure holds from the open period on. A waiver or starting point
 * says nothing about other flying, so both go when the requirement counts something else.
 */
export function reviseRequirement<Fields extends RequirementFields>(
  requirement: Fields,
  edit: Partial<RequirementFields>,
  calendar: Calendar,
): Fields {
  const revised = { ...requirement, ...edit };
  if (requirement.kind === 'readiness_item') {
    const isDueAgain = revised.dueDate !== requirement.dueDate || revised.repeatMonths !== null;
    return { ...revised, completed: revised.completed && !isDueAgain };
  }
  if (!countsTheSame(requirement, revised)) {
    return { ...revised, adjustments: [], startingPoint: null };
  }

  const minTenths = requiredTenths(requirement);
  if (requirement.kind === 'currency' || minTenths === requiredTenths(revised)) return revised;
  const closed = periodsClosedSinceCreated(requirement, calendar);
  const adjusted = revised.adjustments.map((adjustment) =>
    closed.some(({ start }) => start === adjustment.periodStart)
      ? adjustment
      : proratedAgain(adjustment, requirement, revised),
  );
  const kept = closed
    .filter((period) => !adjustmentFor(revised, period))
    .map((period) => ({ periodStart: period.start, minTenths, reason: KEPT_FIGURE }));
  return { ...revised, adjustments: [...adjusted, ...kept] };
}
