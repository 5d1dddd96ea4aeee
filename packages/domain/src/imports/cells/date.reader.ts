import { MONTH_NAMES } from '../../day/day.format';
import { partsOf, shiftDays } from '../../day/day.service';
import type { Day } from '../../day/day.types';
import { daySchema } from '../../day/day.validation';

export const DATE_ORDERS = ['month_first', 'day_first', 'year_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

type WrittenDate = { year: string; month: string; day: string };

const LONGEST_DATE = 50;
const WEEKDAY = /^(MON|TUE|WED|THU|FRI|SAT|SUN)[A-Z]*\.?,?\s*/;
const TIME = /(T|,?\s+)\d{1,2}:\d\d.*$/;
const EITHER_ORDER = /^(\d{1,2})([/. -]) ?(\d{1,2})\2 ?(\d{4}|\d\d)$/;

// A date cell that has lost its format shows the spreadsheet's count of days: 45933 is 3 Oct 2025.
const DAY_NUMBER = /^[345]\d{4}(\.\d+)?$/;

/** Each spelling that needs no guess, with the positions of its year, month and day. */
const SPELLINGS: [RegExp, number, number, number][] = [
  [/^(\d{4})[/. -](\d{1,2})[/. -](\d{1,2})$/, 1, 2, 3],
  [/^((?:19|20)\d\d)(\d\d)(\d\d)$/, 1, 2, 3],
  [/^(\d{1,2})(?:ST|ND|RD|TH)?[/. -]*([A-Z]{3,9})[/.,' -]*(\d{4}|\d\d)$/, 3, 2, 1],
  [/^([A-Z]{3,9})[/. -]*(\d{1,2})(?:ST|ND|RD|TH)?[/.,' -]+(\d{4}|\d\d)$/, 3, 1, 2],
  [/^(\d{4})[/. -]*([A-Z]{3,9})[/. -]*(\d{1,2})$/, 1, 2, 3],
];

function bareDate(text: string): string {
  return text
    .slice(0, LONGEST_DATE)
    .toUpperCase()
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(WEEKDAY, '')
    .replace(TIME, '');
}

function writtenDate(text: string, order: DateOrder): WrittenDate | null {
  const bare = bareDate(text);
  for (const [spelling, year, month, day] of SPELLINGS) {
    const found = spelling.exec(bare);
    if (found) return { year: found[year] ?? '', month: found[month] ?? '', day: found[day] ?? '' };
  }
  const [, first = '', , second = '', last] = EITHER_ORDER.exec(bare) ?? [];
  if (!last) return null;
  if (order === 'year_first') return { year: first, month: second, day: last };
  return order === 'month_first'
    ? { year: last, month: first, day: second }
    : { year: last, month: second, day: first };
}

function monthNumber(month: string): number {
  return Number(month) || MONTH_NAMES.findIndex((name) => name.toUpperCase().startsWith(month)) + 1;
}

/** In 2026, `26` is 2026 and `27` is 1927: a flight is never in a year to come. */
function fullYear(year: string, today: Day): number {
  if (year.length === 4) return Number(year);
  const thisYear = partsOf(today).year;
  return thisYear - ((thisYear - Number(year)) % 100);
}

export const looksLikeDate = (text: string) => writtenDate(text, 'month_first') !== null;

/** For a cell of the date column, where a bare number is a date too. */
export const isDateCell = (text: string) => looksLikeDate(text) || DAY_NUMBER.test(text);

export const isWeekday = (text: string) => text !== '' && bareDate(text) === '';

/** Old Macs count from 1904, and other spreadsheets from 1900. */
export function readDayNumber(text: string, from1904 = false): Day | null {
  if (!DAY_NUMBER.test(text)) return null;
  return shiftDays(from1904 ? '1904-01-01' : '1899-12-30', parseInt(text, 10));
}

/** Null for text that is no day of the calendar. */
export function readDate(text: string, order: DateOrder, today: Day): Day | null {
  const written = writtenDate(text, order);
  if (!written) return null;
  const month = String(monthNumber(written.month)).padStart(2, '0');
  const day = `${fullYear(written.year, today)}-${month}-${written.day.padStart(2, '0')}`;
  return daySchema.safeParse(day).success ? day : null;
}

/** The earliest day that these dates give, or blank if one of them is no day up to today. */
function earliestDay(dates: readonly string[], order: DateOrder, today: Day): string {
  const days = dates.map((date) => readDate(date, order, today) ?? '');
  return days.some((day) => day > today) ? '' : (days.sort()[0] ?? '');
}

/**
 * The order of a file's all-number dates, or null when it has none. A part above 12 can only be
 * the day. With no such sign the month is first, except between dots and in a `dayFirst` format.
 * `26-10-02` can also start with its year, and does if the file then reaches less far back.
 */
export function dateOrderOf(
  dates: Iterable<string>,
  today: Day,
  dayFirst = false,
): DateOrder | null {
  const numeric = [...dates].flatMap((date) => {
    const [, first, separator, second, last] = EITHER_ORDER.exec(bareDate(date)) ?? [];
    return last ? { date, separator, first: Number(first), second: Number(second) } : [];
  });
  const separator = numeric[0]?.separator;
  if (!separator) return null;

  const dayFirstLead = numeric
    .filter(({ first, second }) => Math.max(first, second) <= 31)
    .reduce((lead, { first, second }) => lead + Number(first > 12) - Number(second > 12), 0);
  const isDayFirst = dayFirstLead === 0 ? dayFirst || separator === '.' : dayFirstLead > 0;
  const order = isDayFirst ? 'day_first' : 'month_first';

  const mayStartWithYear = numeric.some(({ first }) => first > (separator === '-' ? 12 : 31));
  if (!mayStartWithYear) return order;
  const readable = numeric
    .map(({ date }) => date)
    .filter((date) => readDate(date, order, today) ?? readDate(date, 'year_first', today));
  const reachesLessFar =
    earliestDay(readable, 'year_first', today) > earliestDay(readable, order, today);
  return reachesLessFar ? 'year_first' : order;
}
