import { MONTH_NAMES } from '../../day/day.format';
import { partsOf, shiftDays } from '../../day/day.service';
import type { Day } from '../../day/day.types';
import { daySchema } from '../../day/day.validation';

export const DATE_ORDERS = ['month_first', 'day_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

type WrittenDate = { year: string; month: string; day: string };

const LONGEST_DATE = 50;
const WEEKDAY = /^(MON|TUE|WED|THU|FRI|SAT|SUN)[A-Z]*\.?,?\s*/;
const TIME = /(T|,?\s+)\d{1,2}:\d\d.*$/;
const EITHER_ORDER = /^(\d{1,2})([/. -]) ?(\d{1,2})\2 ?(\d{4}|\d\d)$/;

// A date cell that has lost its format shows the spreadsheet's count of days: 45933 is 3 Oct 2025.
const DAY_NUMBER = /^[345]\d{4}(\.\d+)?$/;
const DAY_ZERO = '1899-12-30';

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
  const [, first = '', , second = '', year] = EITHER_ORDER.exec(bare) ?? [];
  if (!year) return null;
  return order === 'month_first'
    ? { year, month: first, day: second }
    : { year, month: second, day: first };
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

/** Null for text that is no day of the calendar. */
export function readDate(text: string, order: DateOrder, today: Day): Day | null {
  if (DAY_NUMBER.test(text)) return shiftDays(DAY_ZERO, parseInt(text, 10));
  const written = writtenDate(text, order);
  if (!written) return null;
  const month = String(monthNumber(written.month)).padStart(2, '0');
  const day = `${fullYear(written.year, today)}-${month}-${written.day.padStart(2, '0')}`;
  return daySchema.safeParse(day).success ? day : null;
}

/**
 * The order of a file's all-number dates, or null when it has none. A part above 12 can only be
 * the day. With no such sign, slashes put the month first and dots the day.
 */
export function dateOrderOf(dates: Iterable<string>): DateOrder | null {
  let usual: DateOrder | null = null;
  let dayFirstLead = 0;
  for (const date of dates) {
    const [, first, separator, second] = EITHER_ORDER.exec(bareDate(date)) ?? [];
    if (!separator) continue;
    usual ??= separator === '.' ? 'day_first' : 'month_first';
    if (Math.max(Number(first), Number(second)) > 31) continue;
    dayFirstLead += Number(Number(first) > 12) - Number(Number(second) > 12);
  }
  if (dayFirstLead === 0) return usual;
  return dayFirstLead > 0 ? 'day_first' : 'month_first';
}
