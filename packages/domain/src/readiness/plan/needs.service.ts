import { shiftDays } from '../../day/day.service';
import type { Day } from '../../day/day.types';
import {
  requiredTenths,
  tenthsInOneFlight,
  windowEnd,
} from '../../requirement/requirement.service';
import { tenthsToLastThrough } from '../currency.service';
import type { History } from '../history.service';
import { paceOn } from '../minimum.service';
import type { AssessedRequirement } from '../readiness.types';

export type Need = {
  item: AssessedRequirement;
  /** Zero for what takes a flight but no set time, such as landings or a task. */
  tenths: number;
  /** What each flight must hold, or zero where flights add up. */
  flightTenths: number;
};

function currencyNeed(item: AssessedRequirement, history: History, through: Day): number | null {
  const { requirement, status, expiresOn } = item;
  if (status === 'green' && expiresOn && expiresOn >= through) return null;

  // The flight can wait until the last good day. A far `through` takes one more for each window.
  let flownOn = expiresOn && expiresOn > history.day ? expiresOn : history.day;
  let repeats = 0;
  while ((flownOn = windowEnd(requirement, flownOn)) < through) repeats += 1;

  const pastWarning = shiftDays(history.day, requirement.warnDays + 1);
  const lastsThrough = through > pastWarning ? through : pastWarning;
  return (
    tenthsToLastThrough(requirement, history, lastsThrough) + repeats * requiredTenths(requirement)
  );
}

function amountNeeded(item: AssessedRequirement, history: History, through: Day): number | null {
  const { requirement, status, standing, period } = item;
  if (item.civil || status === 'grey' || standing === 'tag_gone') return null;
  if (requirement.kind === 'currency') return currencyNeed(item, history, through);
  if (!period) return null;

  const mustBeMet = status !== 'green' || period.end <= through;
  const target = mustBeMet ? period.minTenths : paceOn(through, period).paceTenths;
  return target > period.loggedTenths ? target - period.loggedTenths : null;
}

/** What Army requirements lack to be out of amber and red, on pace, and good through a day. */
export function needsThrough(
  through: Day,
  items: readonly AssessedRequirement[],
  history: History,
): Need[] {
  return items.flatMap((item) => {
    const amount = amountNeeded(item, history, through);
    if (amount === null) return [];
    const { requirement } = item;
    if (requirement.measure !== 'hours') return { item, tenths: 0, flightTenths: 0 };
    return { item, tenths: amount, flightTenths: tenthsInOneFlight(requirement) };
  });
}
