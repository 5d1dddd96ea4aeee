import { MONTH_NAMES, monthName } from './day.format';
import { daysBetween, isWithin, monthEnd, partsOf } from './day.service';
import { EARLIEST_DAY, LATEST_DAY, OUT_OF_RANGE_DAY, type Day } from './day.types';

type TypedDay = { day: Day; error?: undefined } | { day?: undefined; error: string };

type DayLimits = { today: Day; min?: Day; max?: Day };

const UNREADABLE = 'Enter a whole date, such as 4 Mar 2026 or 3/4/26';

// Matched once every separator is one space. Figures alone are month first, as in the US.
const LAYOUTS = [
  { order: 'ymd', pattern: /^(\d{4}) (\d\d?|[a-z]{3,}) (\d\d?)$/ },
  { order: 'ymd', pattern: /^((?:19|2[01])\d\d)(\d\d)(\d\d)$/ },
  { order: 'mdy', pattern: /^(\d\d?|[a-z]{3,}) (\d\d?) (\d\d|\d{4})$/ },
  { order: 'mdy', pattern: /^(\d\d)(\d\d)(\d\d|\d{4})$/ },
  { order: 'dmy', pattern: /^(\d\d?) ?([a-z]{3,}) ?(\d\d|\d{4})$/ },
];

/** Reads a date as a person types it. No part is guessed but the century of a two-digit year. */
export function readTypedDay(text: string, limits: DayLimits): TypedDay {
  const words = text
    .toLowerCase()
    .replace(/[\s/.,-]+/g, ' ')
    .trim();
  const layout = LAYOUTS.find(({ pattern }) => pattern.test(words));
  if (!layout) return { error: UNREADABLE };
  const part = (name: string) => layout.pattern.exec(words)?.[layout.order.indexOf(name) + 1] ?? '';

  const named = MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(part('m'))) + 1;
  const [month, dayOfMonth] = [named || Number(part('m')), Number(part('d'))];
  if (!month || !dayOfMonth) return { error: UNREADABLE };
  if (month > 12) return { error: `There is no month ${month}. Type the month first` };

  const rest = [month, dayOfMonth].map((figure) => String(figure).padStart(2, '0')).join('-');
  const typed = `${part('y')}-${rest}`;
  const day = part('y').length === 2 ? withCentury(typed, limits) : typed;
  if (day < EARLIEST_DAY || day > LATEST_DAY) return { error: OUT_OF_RANGE_DAY };
  const last = partsOf(monthEnd(day));
  return dayOfMonth > last.dayOfMonth
    ? { error: `${monthName(month)} ${last.year} has ${last.dayOfMonth} days` }
    : { day };
}

/** The nearest year that the limits allow, or the nearest of all if they allow none. */
function withCentury(short: string, { today, min = EARLIEST_DAY, max = LATEST_DAY }: DayLimits) {
  const distance = (day: Day) => Math.abs(daysBetween(today, monthEnd(day)));
  const days = ['19', '20', '21'].map((century) => century + short);
  const allowed = days.filter((day) => isWithin(day, { start: min, end: max }));
  return (allowed.length > 0 ? allowed : days).reduce((nearest, day) =>
    distance(day) < distance(nearest) ? day : nearest,
  );
}
