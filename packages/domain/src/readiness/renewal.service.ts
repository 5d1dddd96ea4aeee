import { formatDay } from '../day/day.format';
import type { Day } from '../day/day.types';
import { needsNewerApp } from '../record/newer.service';
import { requirementDesignations, requirementShortName } from '../requirement/requirement.format';
import { liveTagId, windowStart } from '../requirement/requirement.service';
import type { Requirement } from '../requirement/requirement.validation';
import { joinWords } from '../text/text.format';
import { compareText } from '../text/text.service';
import { counterOf } from './counting.service';
import { assessCurrency } from './currency.service';
import { flightsDuring, liveNewestFirst } from './flightRange.service';
import { flyingUpTo } from './history.service';
import type { StatusFlight, StatusLogbook } from './readiness.types';

function nameInSentence(requirement: Requirement, logbook: StatusLogbook): string {
  const name = requirementShortName(requirement);
  if (name.toLowerCase() !== 'aircraft') return name;
  return requirementDesignations(requirement, logbook).join('/') || 'aircraft';
}

/**
 * `Renews UH-60M and NVG currency to 8 Mar`, or null when saving a sortie would renew nothing.
 * `replacedIds` are the saved flights that its parts take the place of.
 */
export function describeRenewal(
  parts: readonly StatusFlight[],
  logbook: StatusLogbook,
  today: Day,
  replacedIds: readonly string[] = parts.flatMap(({ id }) => id ?? []),
): string | null {
  if (logbook.complete === false) return null;
  const currencies = logbook.requirements
    .filter((each) => each.kind === 'currency' && !needsNewerApp(each))
    .map((each) => ({ ...each, tagId: liveTagId(each, logbook.tags) }))
    .filter((each) => counterOf(each, logbook.aircraft).weigh(parts).tenths > 0)
    .sort((a, b) => Number(b.category === 'total') - Number(a.category === 'total'));

  const [start = today] = currencies.map((each) => windowStart(each, today)).sort();
  const others = flightsDuring(logbook.flights, { start, end: today }).filter(
    ({ id = '' }) => !replacedIds.includes(id),
  );
  const sortie = parts.map((part) => ({ ...part, sortieId: 'unsaved' }));
  const without = flyingUpTo({ ...logbook, flights: others }, today);
  const saved = flyingUpTo({ ...logbook, flights: liveNewestFirst([...sortie, ...others]) }, today);

  const namesByDay = new Map<Day, Set<string>>();
  for (const requirement of currencies) {
    const { standing, expiresOn } = assessCurrency(requirement, saved);
    if (standing !== 'current' || !expiresOn) continue;
    if (expiresOn === assessCurrency(requirement, without).expiresOn) continue;
    const names = namesByDay.get(expiresOn) ?? new Set<string>();
    namesByDay.set(expiresOn, names.add(nameInSentence(requirement, logbook)));
  }

  const clauses = [...namesByDay]
    .sort(([a], [b]) => compareText(a, b))
    .map(([day, names], index) => {
      const noun = index === 0 ? ' currency' : '';
      return `${joinWords([...names])}${noun} to ${formatDay(day, today)}`;
    });
  return clauses.length > 0 ? `Renews ${clauses.join('; ')}` : null;
}
