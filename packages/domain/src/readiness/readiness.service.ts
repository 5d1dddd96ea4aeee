import type { Day } from '../day/day.types';
import { requirementTitle } from '../requirement/requirement.format';
import { liveTagId } from '../requirement/requirement.service';
import type { Calendar } from '../requirement/requirement.types';
import type { RequirementFields } from '../requirement/requirement.validation';
import { compareText } from '../text/text.service';
import { assessCurrency } from './currency.service';
import { assessMinimum } from './minimum.service';
import { adviceOf, badgeOf } from './readiness.format';
import type {
  AssessedRequirement,
  Assessment,
  Readiness,
  StatusFlight,
  StatusLogbook,
} from './readiness.types';
import { liveNewestFirst } from './scope.service';
import { countStatuses, expiring, mostUrgentFirst, undated, worstStatus } from './status.service';

function assessInOrder(
  requirement: RequirementFields,
  flights: readonly StatusFlight[],
  calendar: Calendar,
): Assessment {
  if (requirement.kind === 'readiness_item') {
    if (!requirement.dueDate) return undated('red', 'expired');
    return {
      ...expiring(requirement.dueDate, requirement.warnDays, calendar.today),
      lastDoneOn: requirement.lastDoneOn,
    };
  }
  if (requirement.category === 'tag' && !requirement.tagId) return undated('red', 'tag_gone');
  return requirement.kind === 'currency'
    ? assessCurrency(requirement, flights, calendar.today)
    : assessMinimum(requirement, flights, calendar);
}

/** Judges one requirement on `today`. Flights come in any order; deleted and later ones are ignored. */
export function assessRequirement(
  requirement: RequirementFields,
  flights: readonly StatusFlight[],
  calendar: Calendar,
): Assessment {
  return assessInOrder(requirement, liveNewestFirst(flights), calendar);
}

/** Judges a requirement, saved or not, against a logbook, and puts the result in words. */
export function assessInLogbook<Fields extends RequirementFields>(
  requirement: Fields,
  logbook: StatusLogbook,
  today: Day,
): AssessedRequirement<Fields> {
  const tagId = liveTagId(requirement, logbook.tags);
  const calendar = { today, birthMonth: logbook.profile.birthMonth };
  const assessment =
    logbook.complete === false
      ? undated('grey', 'loading')
      : assessInOrder({ ...requirement, tagId }, logbook.flights, calendar);
  return {
    ...assessment,
    requirement,
    title: requirementTitle(requirement, logbook),
    badge: badgeOf(assessment),
    advice: adviceOf(requirement, assessment, logbook, today),
  };
}

/** Every requirement of a logbook as it stands on `day`, with no more flying before then. */
export function assessLogbook(logbook: StatusLogbook, day: Day): Readiness {
  const items = logbook.requirements
    .map((requirement) => assessInLogbook(requirement, logbook, day))
    .sort(
      (a, b) =>
        mostUrgentFirst(a, b) ||
        compareText(a.title.toLowerCase(), b.title.toLowerCase()) ||
        compareText(a.requirement.id, b.requirement.id),
    );
  return {
    day,
    status: worstStatus(items),
    loading: logbook.complete === false,
    counts: countStatuses(items),
    items,
  };
}
