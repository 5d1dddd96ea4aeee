import { monthEnd, monthStart, shiftDays, shiftMonths } from '../day/day.service';
import type { Day } from '../day/day.types';
import { wordKey } from '../flight/flight.choices';
import {
  DEFAULT_WARN_DAYS,
  type RequirementCategory,
  TENTHS_PER_COUNT,
} from './requirement.choices';
import type { RequirementNames, StatusAircraft } from './requirement.types';
import type { RequirementFields } from './requirement.validation';

/** Whether a category asks for no particular kind of time. */
export function countsAnyFlying(
  category: RequirementCategory | null,
): category is 'total' | 'aircraft' | null {
  return category === null || category === 'total' || category === 'aircraft';
}

/** A task is a tag to be done some number of times each period. It has a requirement for each mode. */
export function isTask({ kind, measure }: Pick<RequirementFields, 'kind' | 'measure'>): boolean {
  return kind === 'semiannual_min' && measure === 'iterations';
}

function isHoursMinimum({ kind, measure }: RequirementFields): boolean {
  return kind === 'semiannual_min' && measure === 'hours';
}

/** A requirement that civil flying can meet stands apart from Army status. */
export function isCivilRequirement(
  { countsCivil, aircraftIds }: Pick<RequirementFields, 'countsCivil' | 'aircraftIds'>,
  fleet: readonly Pick<StatusAircraft, 'id' | 'civil'>[],
): boolean {
  return countsCivil || fleet.some(({ id, civil }) => civil && aircraftIds.includes(id));
}

function capsSimulator(requirement: RequirementFields): boolean {
  const { category, simCreditTenths } = requirement;
  return simCreditTenths !== null && isHoursMinimum(requirement) && category !== 'sim';
}

/** The most simulator time that is credited to one period. */
export function simCreditOf(requirement: RequirementFields): number {
  return capsSimulator(requirement) ? (requirement.simCreditTenths ?? 0) : 0;
}

/** Whether simulator flights count in full. Total hours hold them, unless a credit caps them. */
export function takesSimulator(requirement: RequirementFields): boolean {
  const { category, countsSimulator, modes } = requirement;
  if (capsSimulator(requirement)) return false;
  if (category === 'tag') return countsSimulator || modes.includes('SIM');
  if (category === 'total' || category === null) {
    return countsSimulator || isHoursMinimum(requirement);
  }
  return category === 'sim';
}

/** What a requirement asks for, in tenths of what it measures. Zero where any flight will do. */
export function requiredTenths({ measure, minTenths, minCount }: RequirementFields): number {
  return measure === 'hours' ? (minTenths ?? 0) : (minCount ?? 1) * TENTHS_PER_COUNT;
}

/** Whether several flights can make up what a currency asks for. */
export function addsUp({
  accumulate,
  measure,
}: Pick<RequirementFields, 'accumulate' | 'measure'>): boolean {
  return accumulate || measure === 'flights';
}

/** What a single flight must hold to count at all. Zero where flights add up. */
export function tenthsInOneFlight(requirement: RequirementFields): number {
  return requirement.kind === 'currency' && !addsUp(requirement) ? requiredTenths(requirement) : 0;
}

type Window = Pick<RequirementFields, 'windowDays' | 'windowMonths'>;

/** The last good day of a currency that was met on `day`. */
export function windowEnd({ windowDays, windowMonths }: Window, day: Day): Day {
  return windowMonths ? monthEnd(shiftMonths(day, windowMonths)) : shiftDays(day, windowDays ?? 0);
}

/** The first day whose flying still counts on `day`. */
export function windowStart({ windowDays, windowMonths }: Window, day: Day): Day {
  return windowMonths
    ? monthStart(shiftMonths(day, -windowMonths))
    : shiftDays(day, -(windowDays ?? 0));
}

export const DAYS_IN_A_MONTH = 30;

/** At most half the window or repeat, so that nothing is amber on the day that it is done. */
export function suggestedWarnDays({
  windowDays,
  windowMonths,
  repeatMonths,
}: Window & Pick<RequirementFields, 'repeatMonths'>): number {
  const months = windowMonths ?? repeatMonths;
  const days = months ? months * DAYS_IN_A_MONTH : (windowDays ?? Infinity);
  return Math.min(DEFAULT_WARN_DAYS, Math.floor(days / 2));
}

/** Null once the tag is deleted, although the requirement and some flights may still hold its id. */
export function liveTagId(
  { tagId }: RequirementFields,
  tags: RequirementNames['tags'],
): string | null {
  return tags.some((tag) => tag.id === tagId) ? tagId : null;
}

function inOrder(choices: readonly string[]): string {
  return choices.length < 2 ? (choices[0] ?? '') : [...choices].sort().join('+');
}

/** The flying that a currency or minimum counts, whatever its name and figures. */
export function countingKey(requirement: RequirementFields): string {
  const { category } = requirement;
  return [
    requirement.measure,
    category === 'tag' ? requirement.tagId : countsAnyFlying(category) || category,
    takesSimulator(requirement),
    requirement.countsCivil,
    requirement.aircraftClass,
    inOrder(requirement.aircraftIds),
    inOrder(requirement.seats),
    inOrder(requirement.duties.map(wordKey)),
    inOrder(requirement.modes),
  ].join();
}

const nameKey = ({ name }: RequirementFields) => name.trim().toLowerCase();

/** Whether two requirements differ only in name and figures. Items have only their name to go by. */
export function countsTheSame(a: RequirementFields, b: RequirementFields): boolean {
  if (a.kind !== b.kind) return false;
  if (a.kind === 'readiness_item') return nameKey(a) === nameKey(b);
  return countingKey(a) === countingKey(b) && (a.kind === 'currency' || a.span === b.span);
}

/** Two requirements with one key are one, as when each of two devices adds it. */
export function requirementKey(requirement: RequirementFields): string {
  const { kind, span, issuedBy } = requirement;
  return [kind, span, countingKey(requirement), issuedBy?.setId, nameKey(requirement)].join();
}
