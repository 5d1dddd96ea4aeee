import { formatCount } from '../text/text.format';

/** `23164` reads `2,316.4`. */
export function formatHours(tenths: number): string {
  const size = Math.abs(tenths);
  return `${tenths < 0 ? '-' : ''}${formatCount(Math.floor(size / 10))}.${size % 10}`;
}

/** `exact` is false when the text was not a whole tenth and `tenths` is the nearest one. */
type HoursReading = { tenths: number; exact: boolean };

const CLOCK = /^(\d*):([0-5]\d)$/;
const DECIMAL = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;

/** Reads `1.5`, `1,5`, `.5` and `1:30`. Blank is zero; anything else is null. */
export function readHours(text: string): HoursReading | null {
  const typed = text.trim();
  if (typed === '') return { tenths: 0, exact: true };

  const clock = CLOCK.exec(typed);
  if (clock) {
    const minutes = Number(clock[1]) * 60 + Number(clock[2]);
    return { tenths: Math.round(minutes / 6), exact: minutes % 6 === 0 };
  }

  const decimal = DECIMAL.exec(typed);
  if (!decimal) return null;
  const fraction = (decimal[2] ?? '').padEnd(1, '0');
  // Moving the point in the text keeps binary fractions out of the result.
  const tenths = Number(`${decimal[1]}${fraction.slice(0, 1)}.${fraction.slice(1)}`);
  return { tenths: Math.round(tenths), exact: Number.isInteger(tenths) };
}
