import { monthEnd, shiftMonths } from '../day/day.service';
import type { Day, DayRange } from '../day/day.types';
import { adjustmentFor, periodBefore } from './period.service';
import type { Calendar, RequirementNames } from './requirement.types';
import type { RequirementCategory } from './requirement.choices';
import type { Adjustment, RequirementFields } from './requirement.validation';

const KEPT_HOURS_REASON = 'Set before the requirement changed';

/** Whether a category asks for no particular kind of time. */
export function countsAnyFlying(
  category: RequirementCategory | null,
): category is 'total' | 'aircraft' | null {
  return category === null || category === 'total' || category === 'aircraft';
}

/** Whether a simulator flight can count toward the requirement. A minimum's total always holds them. */
export function takesSimulator({ kind, category, countsSimulator }: RequirementFields): boolean {
  if (category === 'total') return countsSimulator || kind === 'semiannual_min';
  return category === 'sim' || (category === 'tag' && countsSimulator);
}

/** Null once the tag is deleted, although the requirement and some flights may still hold its id. */
export function liveTagId(
  { tagId }: RequirementFields,
  tags: RequirementNames['tags'],
): string | null {
  return tags.some((tag) => tag.id === tagId) ? tagId : null;
}

export function withoutAdjustment<Fields extends RequirementFields>(
  requirement: Fields,
  start: Day,
): Fields {
  return {
    ...requirement,
    adjustments: requirement.adjustments.filter((each) => each.periodStart !== start),
  };
}

/** A period has one adjustment, so this replaces any that it had. */
export function withAdjustment<Fields extends RequirementFields>(
  requirement: Fields,
  adjustment: Adjustment,
): Fields {
  const { adjustments } = withoutAdjustment(requirement, adjustment.periodStart);
  return { ...requirement, adjustments: [...adjustments, adjustment] };
}

/** Every closed period that the requirement has judged: back to the last one before it was made. */
function closedPeriods(
  requirement: RequirementFields,
  { today, birthMonth }: Calendar,
): DayRange[] {
  if (birthMonth === null) return [];
  let period = periodBefore(today, birthMonth, requirement.span);
  const periods = [period];
  while (period.end >= (requirement.createdOn ?? today)) {
    period = periodBefore(period.start, birthMonth, requirement.span);
    periods.push(period);
  }
  return periods;
}

/** A waiver of one half's hood hours is no waiver of a year's, or of NVG hours. */
export function survivingAdjustments(
  requirement: RequirementFields,
  edit: Pick<RequirementFields, 'span' | 'category' | 'tagId'>,
): Adjustment[] {
  if (edit.span !== requirement.span) return [];
  const countsTheSame =
    edit.category === requirement.category &&
    (requirement.category !== 'tag' || edit.tagId === requirement.tagId);
  return requirement.adjustments.filter(
    ({ reason }) => countsTheSame || reason === KEPT_HOURS_REASON,
  );
}

/** Applies an edit. New hours hold from the open period on; closed ones keep what they had. */
export function reviseRequirement<Fields extends RequirementFields>(
  requirement: Fields,
  edit: Partial<RequirementFields>,
  calendar: Calendar,
): Fields {
  const adjustments = survivingAdjustments(requirement, { ...requirement, ...edit });
  // The form has no fields for these, and another device may have changed them while it was open.
  const { lastDoneOn, createdOn } = requirement;
  const revised = { ...requirement, ...edit, adjustments, lastDoneOn, createdOn };
  if (revised.span !== requirement.span) return revised;

  const { kind, minTenths } = requirement;
  if (kind !== 'semiannual_min' || !minTenths || minTenths === revised.minTenths) return revised;
  const kept = closedPeriods(requirement, calendar)
    .filter((period) => !adjustmentFor(revised, period))
    .map((period) => ({ periodStart: period.start, minTenths, reason: KEPT_HOURS_REASON }));
  return { ...revised, adjustments: [...adjustments, ...kept] };
}

/** What "Mark done" proposes: the old date plus the repeat, month end to month end. */
export function nextDueDate({ dueDate, repeatMonths }: RequirementFields): Day | null {
  if (dueDate === null || repeatMonths === null) return null;
  const next = shiftMonths(dueDate, repeatMonths);
  return dueDate === monthEnd(dueDate) ? monthEnd(next) : next;
}

/** With over half a cycle to run, a whole cycle more may be too long, as when marked done twice. */
export function isDoneEarly({ dueDate, repeatMonths }: RequirementFields, today: Day): boolean {
  if (dueDate === null || repeatMonths === null) return false;
  return dueDate > shiftMonths(today, Math.ceil(repeatMonths / 2));
}

const inOrder = (choices: readonly string[]) => [...choices].sort().join('+');

/** The flying that a currency or minimum counts, whatever its name and figures. */
export function countingKey(requirement: RequirementFields): string {
  const { measure, category, tagId, aircraftClass, countsCivil } = requirement;
  const lists = [requirement.aircraftIds, requirement.seats, requirement.duties, requirement.modes];
  const counted = category === 'tag' ? tagId : countsAnyFlying(category) ? '' : category;
  const simulator = takesSimulator(requirement);
  return [measure, counted, simulator, countsCivil, aircraftClass, ...lists.map(inOrder)].join();
}

/** Two requirements with one key are one, as when each of two devices adds it. */
export function requirementKey(requirement: RequirementFields): string {
  const { kind, span, name, issuedBy } = requirement;
  return [kind, span, countingKey(requirement), issuedBy?.setId, name.trim().toLowerCase()].join();
}
