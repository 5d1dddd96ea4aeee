import { formatHours } from '../hours/hours.format';
import type { Tenths } from '../hours/hours.types';
import type { Totals } from '../reports/totals.types';
import { categoryWord } from '../requirement/requirement.format';
import { countOf, joinWords } from '../text/text.format';
import { hoursBeyondEntry } from './broughtForward.service';

/** Says which logged flights an entry stands in for. Null when there are none. */
export function coverageWords(entered: Tenths, covered: Totals): string | null {
  if (covered.flights === 0) return null;
  const flights = `${countOf(covered.flights, 'logged flight')} (${formatHours(covered.total)} h)`;
  const verb = covered.flights === 1 ? 'is' : 'are';
  const held = `${flights} on or before this date ${verb} not counted again.`;
  const beyond = hoursBeyondEntry(entered, covered).map(
    ({ category, tenths }) => `${formatHours(tenths)} ${categoryWord(category)}`,
  );
  if (beyond.length === 0) return held;
  return `${held} These totals fall short of that by ${joinWords(beyond)} hours.`;
}
