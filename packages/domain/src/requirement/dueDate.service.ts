import { monthEnd, monthStart, partsOf, shiftMonths } from '../day/day.service';
import type { Day, DayRange } from '../day/day.types';
import { periodOf } from './period.service';
import type { RequirementFields } from './requirement.validation';

/** A yearly item may be done in the month that it is due, or in the two before. */
const EARLY_MONTHS = 2;

function monthNumber(day: Day): number {
  const { year, month } = partsOf(day);
  return year * 12 + month;
}

/**
 * What "Mark done" proposes: the latest date on the item's own cycle that the day done can earn.
 * A civil item has no cycle, and runs for calendar months from the day done.
 */
export function nextDueDate(
  { dueDate, repeatMonths, countsCivil }: RequirementFields,
  doneOn: Day,
): Day | null {
  if (dueDate === null || repeatMonths === null) return null;
  if (countsCivil) return monthEnd(shiftMonths(doneOn, repeatMonths));

  const limit = monthNumber(doneOn) + repeatMonths + (repeatMonths >= 12 ? EARLY_MONTHS : 0);
  const cycles = Math.floor((limit - monthNumber(dueDate)) / repeatMonths);
  const next = shiftMonths(dueDate, cycles * repeatMonths);
  return dueDate === monthEnd(dueDate) ? monthEnd(next) : next;
}

/** The date that an item's last done earned, if its due date is later, as after a slip of the year. */
export function earlierDueDate(item: RequirementFields): Day | null {
  const earned = item.lastDoneOn && nextDueDate(item, item.lastDoneOn);
  return earned && item.dueDate && earned < item.dueDate ? earned : null;
}

/** The three months that end with the birth month, in the training year that holds `day`. */
export function birthMonthWindow(day: Day, birthMonth: number): DayRange {
  const { end } = periodOf(day, birthMonth, 'year');
  return { start: monthStart(shiftMonths(end, -EARLY_MONTHS)), end };
}

function dueByBirthMonth(item: RequirementFields, birthMonth: number | null): Day | null {
  const { createdOn, lastDoneOn, repeatMonths, countsCivil } = item;
  if (!birthMonth || !createdOn || repeatMonths !== 12 || countsCivil) return null;
  const dueDate = periodOf(createdOn, birthMonth, 'year').end;
  return lastDoneOn ? nextDueDate({ ...item, dueDate }, lastDoneOn) : dueDate;
}

/** The yearly items that took their date from a wrong birth month, each dated by the right one. */
export function movedWithBirthMonth<Item extends RequirementFields>(
  items: readonly Item[],
  wrong: number | null,
  right: number | null,
): (Item & { dueDate: Day })[] {
  return items.flatMap((item) => {
    const dueDate = wrong !== right && dueByBirthMonth(item, right);
    return dueDate && item.dueDate === dueByBirthMonth(item, wrong) ? [{ ...item, dueDate }] : [];
  });
}
