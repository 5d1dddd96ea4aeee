import { addHours } from 'date-fns/addHours';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';

import type { Day, DayRange, Month } from './day.types';

// Days are counted in UTC, where none is skipped, repeated or 23 hours long.
const toUtc = (day: Day): Date => new Date(day);
const fromUtc = (date: Date): Day => date.toISOString().slice(0, 10);

const FURTHEST_ZONE_AHEAD_HOURS = 14;

/** `month` counts from 1. Parts past their range roll over: month 13 is next January. */
export function dayOf(year: number, month: number, dayOfMonth: number): Day {
  return fromUtc(new Date(Date.UTC(year, month - 1, dayOfMonth)));
}

export function partsOf(day: Day): { year: number; month: number; dayOfMonth: number } {
  return {
    year: Number(day.slice(0, 4)),
    month: Number(day.slice(5, 7)),
    dayOfMonth: Number(day.slice(8, 10)),
  };
}

export function shiftDays(day: Day, days: number): Day {
  return fromUtc(addHours(toUtc(day), days * 24));
}

/** Keeps the day of the month, or takes the month's last day where it has no such day. */
export function shiftMonths(day: Day, months: number): Day {
  // date-fns steps in the device's zone. From the 15th, no zone lands in another month.
  const month = monthOf(fromUtc(addMonths(toUtc(`${monthOf(day)}-15`), months)));
  const [sameDay, lastDay] = [month + day.slice(7), monthEnd(month)];
  return sameDay < lastDay ? sameDay : lastDay;
}

/** Positive when `to` is later. */
export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function monthStart(dayOrMonth: Day | Month): Day {
  return `${monthOf(dayOrMonth)}-01`;
}

export function monthEnd(dayOrMonth: Day | Month): Day {
  const { year, month } = partsOf(monthStart(dayOrMonth));
  return dayOf(year, month + 1, 0);
}

/** Sunday is 0. */
export function weekdayOf(day: Day): number {
  return toUtc(day).getUTCDay();
}

export function isWithin(day: Day, range: DayRange): boolean {
  return day >= range.start && day <= range.end;
}

/** The day that this device's own clock and zone show at `instant`. */
export function localDay(instant: Date): Day {
  return dayOf(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

const zoneFormats = new Map<string, Intl.DateTimeFormat>();

/** The day at `instant` in an IANA zone. Throws a RangeError for an unknown zone. */
export function dayInZone(instant: Date, timeZone: string): Day {
  const zone = timeZone.toLowerCase();
  const format = zoneFormats.get(zone) ?? new Intl.DateTimeFormat('en-US', { timeZone });
  zoneFormats.set(zone, format);
  const parts = format.formatToParts(instant);
  const part = (type: string) => Number(parts.find((each) => each.type === type)?.value);
  return dayOf(part('year'), part('month'), part('day'));
}

/** `14:05`: the time at `instant` in an IANA zone. */
export function timeInZone(instant: Date, timeZone: string): string {
  const clock = { timeZone, hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;
  return new Intl.DateTimeFormat('en-GB', clock).format(instant);
}

/** The moment at which clocks in an IANA zone reach `hour` on `day`. */
export function instantInZone(day: Day, hour: number, timeZone: string): Date {
  const wanted = addHours(toUtc(day), hour);
  const correct = (guess: Date) => {
    const shown = Date.parse(`${dayInZone(guess, timeZone)}T${timeInZone(guess, timeZone)}:00Z`);
    return new Date(guess.getTime() + wanted.getTime() - shown);
  };
  // Twice, as the clocks may change between the first guess and the answer.
  return correct(correct(wanted));
}

/** The latest day that it is anywhere on Earth: the server's bound for "not in the future". */
export function latestDayOnEarth(instant: Date): Day {
  return fromUtc(addHours(instant, FURTHEST_ZONE_AHEAD_HOURS));
}
