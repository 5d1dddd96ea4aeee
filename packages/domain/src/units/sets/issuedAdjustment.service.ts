import { formatRange } from '../../day/day.format';
import { shiftDays, shiftMonths } from '../../day/day.service';
import type { Day, DayRange } from '../../day/day.types';
import {
  adjustmentFor,
  proposeProration,
  reasonInWords,
  withAdjustment,
  withoutAdjustment,
} from '../../requirement/adjustment.service';
import { MONTHS_IN, periodBefore, periodOf } from '../../requirement/period.service';
import { formatMeasured, requirementTitle } from '../../requirement/requirement.format';
import type { Calendar, RequirementNames } from '../../requirement/requirement.types';
import type { ProratedDates, Requirement } from '../../requirement/requirement.validation';
import type { DetailItem } from '../roster.validation';
import type { IssuedAdjustment } from './set.validation';

const PERIODS = { open: periodOf, last: periodBefore };

function firstMonths({ start }: DayRange, months: number): ProratedDates {
  return { start, end: shiftDays(shiftMonths(start, months), -1), away: false };
}

function shareOfMonths(requirement: Requirement, period: DayRange, months: number): number {
  return proposeProration(requirement, period, firstMonths(period, months)).minTenths;
}

/** What a manager needs to prorate or waive an issued minimum. Null for any other requirement. */
export function adjustableOf(
  requirement: Requirement,
  { today, birthMonth }: Calendar,
): DetailItem['adjustable'] {
  const { kind, span } = requirement;
  if (kind !== 'semiannual_min' || !birthMonth) return null;
  const withReason = (period: DayRange) => {
    const adjustment = adjustmentFor(requirement, period);
    return { ...period, adjustedFor: adjustment ? reasonInWords(adjustment) : null };
  };
  const open = withReason(periodOf(today, birthMonth, span));
  return {
    open,
    last: withReason(periodBefore(today, birthMonth, span)),
    tenthsByMonths: Array.from({ length: MONTHS_IN[span] + 1 }, (_, months) =>
      shareOfMonths(requirement, open, months),
    ),
  };
}

/** A requirement's adjustments after a manager's change, and that change as the aviator is told it. */
export function adjustIssued(
  held: Requirement,
  { period: which, months, reason, ...given }: IssuedAdjustment,
  logbook: RequirementNames & { birthMonth: number },
  today: Day,
) {
  const period = PERIODS[which](today, logbook.birthMonth, held.span);
  const minTenths =
    months === undefined ? (given.minTenths ?? null) : shareOfMonths(held, period, months);
  const subject = `${requirementTitle(held, logbook)}, ${formatRange(period)}`;
  if (minTenths === null) {
    const { adjustments } = withoutAdjustment(held, period.start);
    return { adjustments, words: `${subject}: the full figure applies again.` };
  }
  // With its dates, a share of the figure follows a later change to that figure.
  const share = months ? { dates: firstMonths(period, months) } : {};
  const { adjustments } = withAdjustment(held, {
    periodStart: period.start,
    minTenths,
    reason,
    ...share,
  });
  const outcome =
    minTenths === 0 ? 'waived' : `${formatMeasured(minTenths, held.measure)} required`;
  return { adjustments, words: `${subject}: ${outcome} (${reason}).` };
}
