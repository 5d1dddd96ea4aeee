import { modelFacts } from '../../aircraft/knownModels.service';
import { joinWords } from '../../text/text.format';
import {
  isEmptyOrZero,
  isStandardDuty,
  legibleTenths,
  LIKELY_FLIGHT_TENTHS,
  looksLikeTail,
  quoted,
  readCondition,
  saysSimulator,
} from '../cells/cells.reader';
import { looksLikeDate } from '../cells/date.reader';
import { isMostly } from '../grouping';
import type { TableRow } from '../imports.types';
import {
  COLUMN_ROLES,
  HOURS_ROLES,
  TIME_ROLES,
  type ColumnRole,
  type ColumnRoles,
} from './columns.choices';
import { filledColumns, hasSlices } from './columns.service';
import { SUM_ROLES, type Column } from './roles.service';

type Guess = { columns: readonly Column[]; roles: ColumnRoles; body: readonly TableRow[] };

/** A question for the pilot, the columns that it is about, and the likeliest answer. */
type Doubt = { question: string; doubted: number[]; roles: ColumnRoles };

const hasPoints = ({ values }: Column) => values.some((value) => /[.,:]\d/.test(value));
const hasFractions = ({ values }: Column) => values.some((value) => /[.,:]0*[1-9]/.test(value));

const holdsHours = ({ values }: Column) =>
  isMostly(
    values.filter((value) => !isEmptyOrZero(value)),
    (value) => legibleTenths(value) > 0 && legibleTenths(value) <= LIKELY_FLIGHT_TENTHS,
  );

const nameOf = ({ columns }: Guess, column: number) =>
  columns[column]?.heading ? quoted(columns[column].heading) : `column ${column + 1}`;

function leftOutHours({ columns, roles }: Guess): number[] {
  return columns.flatMap((each, column) =>
    !roles[column] && holdsHours(each) && hasPoints(each) ? column : [],
  );
}

/** The roles, with the total in the only one of `candidates`. */
const withTotalIn = (roles: ColumnRoles, candidates: number[]) =>
  roles.map((role, column) =>
    candidates.length === 1 && column === candidates[0] ? 'total' : role,
  );

const KNOWN_BY_VALUES: [ColumnRole, (value: string) => boolean][] = [
  ['date', looksLikeDate],
  ['aircraft', (value) => modelFacts(value).civil !== null],
  ['tail', looksLikeTail],
  ['duty', isStandardDuty],
];

function noHeader(guess: Guess): Doubt | undefined {
  const { columns } = guess;
  if (columns.some(({ heading }) => heading)) return undefined;
  const roles: ColumnRoles = columns.map(() => null);
  for (const [role, test] of KNOWN_BY_VALUES) {
    const column = columns.findIndex(({ values }) => isMostly(values, test));
    if (column >= 0) roles[column] ??= role;
  }
  return {
    question: 'This table has no header row. Say what each column holds.',
    doubted: [],
    roles: withTotalIn(roles, leftOutHours({ ...guess, roles })),
  };
}

const LANDINGS: Partial<Record<ColumnRole, ColumnRole>> = {
  day: 'dayLandings',
  night: 'nightLandings',
};

function twoForOneRole(guess: Guess): Doubt | undefined {
  const { columns, body } = guess;
  const roles = [...guess.roles];
  const rivalries = columns.flatMap((loser, column) => {
    const { meaning } = loser;
    if (!meaning || guess.roles[column]) return [];
    const isSum =
      SUM_ROLES.includes(meaning.role) && holdsHours(loser) && !/^time$/i.test(loser.heading);
    const role = isSum ? 'total' : meaning.role;
    const kept = guess.roles.indexOf(role);
    const winner = columns[kept];
    const isRival =
      isSum ||
      winner?.meaning?.rank === meaning.rank ||
      (role !== 'total' && HOURS_ROLES.includes(role));
    const valueOf = (text = '') => (HOURS_ROLES.includes(role) ? legibleTenths(text) : text);
    const differs = ({ cells }: TableRow) =>
      valueOf(cells[column]) && valueOf(cells[column]) !== valueOf(cells[kept]);
    if (!winner || !isRival || !body.some(differs)) return [];

    // Of two columns headed "Day", the one of whole numbers is likely to count landings.
    const [hours, other] =
      hasFractions(loser) && !hasFractions(winner) ? [column, kept] : [kept, column];
    roles[hours] = role;
    roles[other] = hasFractions(loser) === hasFractions(winner) ? null : (LANDINGS[role] ?? null);
    return { role, rivals: [kept, column] };
  });
  if (rivalries.length === 0) return undefined;
  const labels = [...new Set(rivalries.map(({ role }) => COLUMN_ROLES[role].label))];
  return {
    question: `More than one column could hold ${joinWords(labels)}. Check which does.`,
    doubted: rivalries.flatMap(({ rivals }) => rivals),
    roles,
  };
}

function nightAlone(guess: Guess): Doubt | undefined {
  const has = (role: ColumnRole) => guess.roles.includes(role);
  if (!(has('night') || has('unaided')) || has('day') || has('total')) return undefined;
  const doubted = leftOutHours(guess);
  const names = joinWords(
    doubted.map((column) => nameOf(guess, column)),
    'or',
  );
  return {
    question: `There are night hours, but neither day hours nor a total. Check whether ${names || 'another column'} holds them.`,
    doubted,
    roles: withTotalIn(guess.roles, doubted),
  };
}

/** "Day" and "Night" that mostly come to more than the total are likely to count landings. */
function moreThanTotal({ columns, roles, body }: Guess): Doubt | undefined {
  const total = roles.indexOf('total');
  const doubted = roles.flatMap((role, column) => (role && LANDINGS[role] ? column : []));
  if (columns.some((each, column) => doubted.includes(column) && hasFractions(each)))
    return undefined;
  const excesses = body.flatMap(({ cells }) => {
    const sum = doubted.reduce((tenths, column) => tenths + legibleTenths(cells[column]), 0);
    const stated = legibleTenths(cells[total]);
    return sum > 0 && stated > 0 ? sum - stated : [];
  });
  if (!isMostly(excesses, (excess) => excess > 0)) return undefined;
  return {
    question: 'Day and night come to more than the total. Check whether they count landings.',
    doubted,
    roles: roles.map((role) => {
      const landings = role && LANDINGS[role];
      return landings ? (roles.includes(landings) ? null : landings) : role;
    }),
  };
}

/** Asks about the first left-out column whose values pass `test`, and suggests `role` for it. */
function wordsLeftOut(
  guess: Guess,
  role: ColumnRole,
  what: string,
  test: (values: string[]) => boolean,
): Doubt | undefined {
  const { columns, roles } = guess;
  const found = columns.findIndex(({ values }, column) => !roles[column] && test(values));
  if (found < 0 || roles.includes(role)) return undefined;
  return {
    question: `Check whether ${nameOf(guess, found)} says ${what}.`,
    doubted: [found],
    roles: roles.map((each, column) => (column === found ? role : each)),
  };
}

function simulatorLeftOut(guess: Guess): Doubt | undefined {
  if (guess.roles.includes('sim')) return undefined;
  return wordsLeftOut(guess, 'inSimulator', 'which rows were in a simulator', (values) =>
    values.some(saysSimulator),
  );
}

function conditionLeftOut(guess: Guess): Doubt | undefined {
  if (guess.roles.some((role) => TIME_ROLES.includes(role))) return undefined;
  const roles = guess.roles.map((role) => (role === 'total' ? 'hours' : role));
  // A column of nothing but N says no.
  const areConditions = (values: string[]) =>
    isMostly(values, (value) => value.split(/[/+]/).every(readCondition)) && values.join() !== 'N';
  return wordsLeftOut({ ...guess, roles }, 'condition', 'day, night or NVG', areConditions);
}

const KIND_OF_TIME = /night|nv[dgs]|gog|aided|flir|hood|wx|weather|imc|inst(?!ruct)|sim/i;
const PART_OF_ANOTHER = /[ps]ic\b|dual|solo|x-?c|country|low light/i;

const namesKindOfTime = (heading = '') =>
  KIND_OF_TIME.test(heading) && !PART_OF_ANOTHER.test(heading);

/**
 * Beside a total and night hours, a left-out column matters only if its heading names a kind of
 * time, or in a row that has no other hours.
 */
function hoursLeftOut(guess: Guess): Doubt | undefined {
  const { columns, roles, body } = guess;
  const isChecked =
    hasSlices(roles) ||
    (roles.includes('total') &&
      (['day', 'night', 'unaided'] as const).some((role) => roles.includes(role)));
  const hoursColumns = roles.flatMap((role, column) => (HOURS_ROLES.includes(role) ? column : []));
  const isKindOfTime = (column: number) => {
    const { heading = '', meaning } = columns[column] ?? {};
    if (!meaning && isStandardDuty(heading)) return !roles.includes('duty');
    return namesKindOfTime(heading) && !(meaning && roles.includes(meaning.role));
  };
  const standsAlone = (column: number) =>
    body.some(
      ({ cells }) =>
        legibleTenths(cells[column]) > 0 &&
        hoursColumns.every((each) => isEmptyOrZero(cells[each] ?? '')),
    );
  const doubted = leftOutHours(guess).filter(
    (column) => !isChecked || isKindOfTime(column) || standsAlone(column),
  );
  if (doubted.length === 0) return undefined;
  const names = joinWords(doubted.map((column) => nameOf(guess, column)));
  return {
    question: `There may be flight hours in ${names}. Check before leaving them out.`,
    doubted,
    roles,
  };
}

/** A remembered matching says nothing of a column that was empty when the pilot left it out. */
export function filledSince(guess: Guess, filledThen: readonly number[]): Doubt | undefined {
  const { columns, roles } = guess;
  const doubted = filledColumns(columns.map(({ values }) => values)).filter(
    (column) => !roles[column] && !filledThen.includes(column),
  );
  if (doubted.length === 0) return undefined;
  const names = joinWords(doubted.map((column) => nameOf(guess, column)));
  return {
    question: `Last time you left out ${names}. Check what this file holds there.`,
    doubted,
    roles,
  };
}

/**
 * What must be asked before any row of a home-made table is called new. The pilot is asked once,
 * so each doubt is raised on the likeliest answer to those before it.
 */
export function doubtAbout(guess: Guess): Doubt | undefined {
  const finders = [
    twoForOneRole,
    moreThanTotal,
    nightAlone,
    simulatorLeftOut,
    conditionLeftOut,
    hoursLeftOut,
  ];
  return (
    noHeader(guess) ??
    finders.reduce<Doubt | undefined>((earlier, find) => {
      const next = find({ ...guess, roles: earlier?.roles ?? guess.roles });
      if (!earlier || !next) return earlier ?? next;
      const isNew = next.doubted.some((column) => !earlier.doubted.includes(column));
      if (!isNew) return earlier;
      return {
        question: `${earlier.question} ${next.question}`,
        doubted: [...earlier.doubted, ...next.doubted],
        roles: next.roles,
      };
    }, undefined)
  );
}
