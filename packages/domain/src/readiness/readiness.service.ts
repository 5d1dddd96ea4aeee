import type { Day } from '../day/day.types';
import { ruleTitle } from '../requirement/requirement.format';
import { liveTagId } from '../requirement/requirement.service';
import type { Calendar } from '../requirement/requirement.types';
import type { RequirementFields } from '../requirement/requirement.validation';
import { compareText } from '../text/text.service';
import { assessCurrency } from './currency.service';
import { assessMinimum } from './minimum.service';
import { adviceOf, badgeOf } from './readiness.format';
import type {
  AssessedRule,
  Assessment,
  Readiness,
  StatusFlight,
  StatusLogbook,
} from './readiness.types';
import { liveNewestFirst } from './scope.service';
import { countStatuses, expiring, mostUrgentFirst, undated, worstStatus } from './status.service';

function assessInOrder(
  rule: RequirementFields,
  flights: readonly StatusFlight[],
  calendar: Calendar,
): Assessment {
  if (rule.kind === 'readiness_item') {
    if (!rule.dueDate) return undated('red', 'expired');
    return {
      ...expiring(rule.dueDate, rule.warnDays, calendar.today),
      lastDoneOn: rule.lastDoneOn,
    };
  }
  if (rule.category === 'tag' && !rule.tagId) return undated('red', 'tag_gone');
  return rule.kind === 'currency'
    ? assessCurrency(rule, flights, calendar.today)
    : assessMinimum(rule, flights, calendar);
}

/** Judges one rule on `today`. Flights come in any order; deleted and later ones are ignored. */
export function assessRequirement(
  rule: RequirementFields,
  flights: readonly StatusFlight[],
  calendar: Calendar,
): Assessment {
  return assessInOrder(rule, liveNewestFirst(flights), calendar);
}

/** Judges a rule, saved or not, against a logbook, and puts the result in words. */
export function assessInLogbook<Rule extends RequirementFields>(
  rule: Rule,
  logbook: StatusLogbook,
  today: Day,
): AssessedRule<Rule> {
  const tagId = liveTagId(rule, logbook.tags);
  const calendar = { today, birthMonth: logbook.profile.birthMonth };
  const assessment =
    logbook.complete === false
      ? undated('grey', 'loading')
      : assessInOrder({ ...rule, tagId }, logbook.flights, calendar);
  return {
    ...assessment,
    rule,
    title: ruleTitle(rule, logbook),
    badge: badgeOf(assessment),
    advice: adviceOf(rule, assessment, logbook, today),
  };
}

/** Every rule of a logbook as it stands on `day`, with no more flying before then. */
export function assessLogbook(logbook: StatusLogbook, day: Day): Readiness {
  const items = logbook.requirements
    .map((rule) => assessInLogbook(rule, logbook, day))
    .sort(
      (a, b) =>
        mostUrgentFirst(a, b) ||
        compareText(a.title.toLowerCase(), b.title.toLowerCase()) ||
        compareText(a.rule.id, b.rule.id),
    );
  return {
    day,
    status: worstStatus(items),
    loading: logbook.complete === false,
    counts: countStatuses(items),
    items,
  };
}
