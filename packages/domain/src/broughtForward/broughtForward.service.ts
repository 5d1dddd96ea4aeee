import { categoryTenths } from '../hours/hours.service';
import type { Tenths, TimeCategory } from '../hours/hours.types';
import { compareText } from '../text/text.service';
import type { BroughtForward } from './broughtForward.validation';

/**
 * One entry for each aircraft. Two offline devices can each make one, and adding them would double
 * a career, so the one saved last stands for both.
 */
export function entriesInForce(entries: readonly BroughtForward[]): BroughtForward[] {
  const oldestFirst = [...entries].sort(
    (a, b) => Date.parse(a.updatedAt) - Date.parse(b.updatedAt) || compareText(a.id, b.id),
  );
  return [...new Map(oldestFirst.map((entry) => [entry.aircraftId, entry])).values()];
}

/** An entry's duty hours divide its aircraft time, or its simulator time if it has no other. */
export function dutyTimeKind(tenths: Tenths): 'aircraft' | 'sim' {
  return categoryTenths(tenths, 'aircraft') > 0 ? 'aircraft' : 'sim';
}

const COMPARED: TimeCategory[] = ['aircraft', 'sim', 'night', 'nvg', 'nvs', 'hood', 'weather'];

/** By how much the flights that an entry covers exceed what it states. */
export function hoursBeyondEntry(entered: Tenths, covered: Tenths, categories = COMPARED) {
  return categories
    .map((category) => ({
      category,
      tenths: categoryTenths(covered, category) - categoryTenths(entered, category),
    }))
    .filter(({ tenths }) => tenths > 0);
}
