import { formatDay } from '../day/day.format';
import { formatHours } from '../hours/hours.format';
import type { Tenths } from '../hours/hours.types';
import type { LeftOutEntry, Totals } from '../reports/totals.types';
import { categoryWord } from '../requirement/requirement.format';
import { countOf, joinWords } from '../text/text.format';
import { hoursBeyondEntry } from './broughtForward.service';

/** Says which logged flights an entry stands in for. Blank when there are none. */
export function coveredFlightsWords({ flights, total }: Totals): string {
  if (flights === 0) return '';
  const logged = `${countOf(flights, 'logged flight')} (${formatHours(total)} h)`;
  return `${logged} on or before this date ${flights === 1 ? 'is' : 'are'} not counted again.`;
}

/** Says by how much an entry is less than those flights. Blank when it is not. */
export function shortEntryWords(entered: Tenths, covered: Tenths): string {
  const beyond = hoursBeyondEntry(entered, covered).map(
    ({ category, tenths }) => `${formatHours(tenths)} ${categoryWord(category)}`,
  );
  if (beyond.length === 0) return '';
  return `These totals are ${joinWords(beyond)} hours short of what was logged. The logged hours count.`;
}

export function coverageWords(entered: Tenths, covered: Totals): string {
  return `${coveredFlightsWords(covered)} ${shortEntryWords(entered, covered)}`.trim();
}

/** Says which entries a career that ends before their date does not hold. Blank when none. */
export function leftOutWords(leftOut: readonly LeftOutEntry[]): string {
  if (leftOut.length === 0) return '';
  const entries = leftOut.map(
    ({ label, asOf, tenths }) => `${formatHours(tenths)} h of ${label} as of ${formatDay(asOf)}`,
  );
  return `Hours brought forward are left out: ${joinWords(entries)}. Totals cannot be split at an earlier date, so only logged flights count in their place.`;
}
