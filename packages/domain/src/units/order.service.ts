import { foldText } from '../search/fold.service';
import { compareText } from '../text/text.service';
import { dueDayOf, leadingItem, rosterStatus } from './roster.service';
import { ROSTER_STATUSES, type RosterAviator } from './roster.validation';

/** Those whose name or address holds every typed word, whatever the case and accents. */
export function findByName<Person extends { name: string; email?: string }>(
  people: readonly Person[],
  typed: string,
): Person[] {
  const words = foldText(typed).split(/[\s,]+/);
  return people.filter(({ name, email = '' }) => {
    const text = foldText(`${name} ${email}`);
    return words.every((word) => text.includes(word));
  });
}

const NAME_SUFFIX = /[\s,]+(jr|sr|ii|iii|iv)\.?$/;

/** Surname first, from `CW3 Marisol Reyes` and `CW3 Reyes, Marisol` alike. */
function surnameKey(name: string): string {
  const [beforeComma = ''] = foldText(name).replace(NAME_SUFFIX, '').split(',');
  return `${beforeComma.slice(beforeComma.lastIndexOf(' ') + 1)} ${name}`;
}

export function sortBySurname<Person extends { name: string }>(
  people: readonly Person[],
): Person[] {
  return people
    .map((person) => ({ person, key: surnameKey(person.name) }))
    .sort((a, b) => compareText(a.key, b.key))
    .map(({ person }) => person);
}

export const ROSTER_SORTS = ['status', 'name', 'hours', 'sync'] as const;
export type RosterSort = (typeof ROSTER_SORTS)[number];

function periodShare(aviator: RosterAviator): number {
  const period = leadingItem(aviator)?.period;
  return period?.minTenths ? period.loggedTenths / period.minTenths : Number.MAX_VALUE;
}

const silence = ({ daysSinceSync }: RosterAviator) => daysSinceSync ?? Number.MAX_VALUE;

/** Each puts first whoever most needs a look. */
const COMPARISONS: Record<RosterSort, (a: RosterAviator, b: RosterAviator) => number> = {
  status: (a, b) =>
    ROSTER_STATUSES.indexOf(rosterStatus(a)) - ROSTER_STATUSES.indexOf(rosterStatus(b)) ||
    compareText(dueDayOf(a.items[0]), dueDayOf(b.items[0])),
  name: () => 0,
  hours: (a, b) => periodShare(a) - periodShare(b),
  sync: (a, b) => silence(b) - silence(a),
};

export function sortRoster(aviators: readonly RosterAviator[], by: RosterSort): RosterAviator[] {
  return sortBySurname(aviators).sort(COMPARISONS[by]);
}
