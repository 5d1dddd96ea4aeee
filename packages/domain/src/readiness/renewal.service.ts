import { formatDay } from '../day/day.format';
import { shiftDays } from '../day/day.service';
import type { Day } from '../day/day.types';
import { requirementDesignations, requirementShortName } from '../requirement/requirement.format';
import type { Requirement } from '../requirement/requirement.validation';
import { joinWords } from '../text/text.format';
import { compareText } from '../text/text.service';
import { assessCurrency } from './currency.service';
import { assessInLogbook } from './readiness.service';
import type { StatusFlight, StatusLogbook } from './readiness.types';
import { flightsDuring, liveNewestFirst } from './scope.service';

/** The requirement's new last good day, if the draft moves it and it has not passed already. */
function renewedTo(
  requirement: Requirement,
  draft: StatusFlight,
  logbook: StatusLogbook,
  today: Day,
): Day | null {
  const window = { start: shiftDays(today, -(requirement.windowDays ?? 0)), end: today };
  const others = flightsDuring(logbook.flights, window).filter(
    ({ id }) => id === undefined || id !== draft.id,
  );
  const flights = liveNewestFirst([draft, ...others]);
  const { standing, expiresOn } = assessInLogbook(requirement, { ...logbook, flights }, today);
  const before = assessCurrency(requirement, others, today).expiresOn;
  return standing === 'current' && expiresOn !== before ? expiresOn : null;
}

function nameInSentence(requirement: Requirement, logbook: StatusLogbook): string {
  const name = requirementShortName(requirement);
  if (name.toLowerCase() !== 'aircraft') return name;
  return requirementDesignations(requirement, logbook).join('/') || 'aircraft';
}

/**
 * `Renews UH-60M and NVG currency to 8 Mar`, or null when saving the draft would renew nothing.
 * A draft with an `id` takes the place of the saved flight that has it.
 */
export function describeRenewal(
  draft: StatusFlight,
  logbook: StatusLogbook,
  today: Day,
): string | null {
  const requirements = logbook.requirements
    .filter((requirement) => requirement.kind === 'currency')
    .sort((a, b) => Number(b.category === 'total') - Number(a.category === 'total'));

  const namesByDay = new Map<Day, Set<string>>();
  for (const requirement of requirements) {
    const day = renewedTo(requirement, draft, logbook, today);
    if (!day) continue;
    namesByDay.set(
      day,
      (namesByDay.get(day) ?? new Set<string>()).add(nameInSentence(requirement, logbook)),
    );
  }

  const clauses = [...namesByDay]
    .sort(([a], [b]) => compareText(a, b))
    .map(([day, names], index) => {
      const noun = index === 0 ? ' currency' : '';
      return `${joinWords([...names])}${noun} to ${formatDay(day, today)}`;
    });
  return clauses.length > 0 ? `Renews ${clauses.join('; ')}` : null;
}
