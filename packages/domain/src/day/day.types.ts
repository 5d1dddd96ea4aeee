/** A calendar day, `YYYY-MM-DD`, with no zone. Days compare and sort as plain strings. */
export type Day = string;

/** A calendar month, `YYYY-MM`. */
export type Month = string;

/** Both ends are included. */
export type DayRange = { start: Day; end: Day };

export const EARLIEST_DAY = '1940-01-01';
export const LATEST_DAY = '2199-12-31';
export const OUT_OF_RANGE_DAY = 'Enter a date from 1940 to 2199';
