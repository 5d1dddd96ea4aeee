import { shiftDays } from '../day/day.service';
import type { Day } from '../day/day.types';
import { addsUp, requiredTenths, windowEnd, windowStart } from '../requirement/requirement.service';
import type { RequirementFields } from '../requirement/requirement.validation';
import { type Credits, flyingUpTo, type History } from './history.service';
import type { Assessment, StatusLogbook } from './readiness.types';
import { expiring, undated } from './status.service';

/** The window runs from `from`. Where flights add up, the last was flown later, on `doneOn`. */
type Qualification = { from: Day; doneOn: Day };

function qualificationByFlying(
  requirement: RequirementFields,
  credits: Credits,
  start: number,
): Qualification | null {
  const needed = requiredTenths(requirement) || 1;
  const inOneFlight = !addsUp(requirement);
  let newest = start;
  let sum = 0;
  for (let at = start, credit = credits(at); credit; credit = credits(++at)) {
    if (inOneFlight) {
      if (credit.tenths >= needed) return { from: credit.date, doneOn: credit.date };
      continue;
    }
    sum += credit.tenths;
    // Flights that are further apart than the window do not add up.
    for (let last = credits(newest); last && sum >= needed; last = credits(++newest)) {
      if (last.date <= windowEnd(requirement, credit.date)) {
        return { from: credit.date, doneOn: last.date };
      }
      sum -= last.tenths;
    }
  }
  return null;
}

/** The latest time by `day` that a currency was met. `start` is the first credit by that day. */
function lastQualification(
  requirement: RequirementFields,
  credits: Credits,
  day: Day,
  start = 0,
): Qualification | null {
  const flown = qualificationByFlying(requirement, credits, start);
  const given = requirement.startingPoint?.asOf;
  const isLater = given !== undefined && given <= day && given > (flown?.from ?? '');
  return isLater ? { from: given, doneOn: given } : flown;
}

/** What a flight now must hold for a currency to last through `day`, beside what still adds up. */
export function tenthsToLastThrough(
  requirement: RequirementFields,
  history: History,
  day: Day,
): number {
  let needed = requiredTenths(requirement);
  if (!addsUp(requirement)) return needed;
  const credits = history.creditsOf(requirement);
  const since = windowStart(requirement, day);
  for (let at = 0, credit = credits(at, since); credit; credit = credits(++at, since)) {
    needed -= credit.tenths;
  }
  return Math.max(0, needed);
}

export function assessCurrency(requirement: RequirementFields, history: History): Assessment {
  const { day } = history;
  const last = lastQualification(requirement, history.creditsOf(requirement), day);
  const expiresOn = last && windowEnd(requirement, last.from);
  const firstRedDay = expiresOn && expiresOn >= day ? shiftDays(expiresOn, 1) : day;
  const neededTenths = tenthsToLastThrough(requirement, history, firstRedDay);
  if (!last || !expiresOn) return { ...undated('red', 'no_flight'), neededTenths };
  return {
    ...expiring(expiresOn, requirement.warnDays, day),
    lastDoneOn: last.doneOn,
    neededTenths,
  };
}

/** `restoredOn` is null while the lapse lasts. */
type Lapse = { expiredAfter: Day; restoredOn: Day | null };

/** The latest time that a currency ran out. A flight on the day after expiry ends a lapse too. */
export function lastLapse(
  requirement: RequirementFields,
  logbook: Pick<StatusLogbook, 'aircraft' | 'flights'>,
  day: Day,
): Lapse | null {
  const credits = flyingUpTo(logbook, day).creditsOf(requirement);
  let restoredOn: Day | null = null;
  let start = 0;
  for (let last = lastQualification(requirement, credits, day); last;) {
    const expiredAfter = windowEnd(requirement, last.from);
    if (expiredAfter < (restoredOn ?? day)) return { expiredAfter, restoredOn };
    // The flying before a starting point is not all in the logbook, so a gap there is no lapse.
    if (last.doneOn === requirement.startingPoint?.asOf) return null;
    restoredOn = last.doneOn;
    while (credits(start, restoredOn)) start += 1;
    last = lastQualification(requirement, credits, restoredOn, start);
  }
  return null;
}
