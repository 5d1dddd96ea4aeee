import { formatHours } from '../hours/hours.format';
import { countOf } from '../text/text.format';

/** Says which logged flights an entry of `entryTenths` stands in for. Null when there are none. */
export function coverageWords(
  entryTenths: number,
  covered: { flights: number; total: number },
): string | null {
  if (covered.flights === 0) return null;
  const flights = `${countOf(covered.flights, 'logged flight')} (${formatHours(covered.total)} h)`;
  const held = `${flights} on or before this date ${covered.flights === 1 ? 'is' : 'are'} not counted again.`;
  if (covered.total <= entryTenths) return held;
  return `${held} That is ${formatHours(covered.total - entryTenths)} h more than these totals hold.`;
}
