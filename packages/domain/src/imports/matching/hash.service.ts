import type { FlightFields } from '../../flight/flight.validation';
import { totalTenths } from '../../hours/hours.service';

type Hashed = Pick<FlightFields, 'date' | 'tailNumber' | 'tenths' | 'dutyPosition'>;

/**
 * What an import knows a flight by: date, tail, total hours and duty. The parts are joined rather
 * than digested, so only equal parts give an equal hash. Distinct flights may still share one.
 */
export function importHash({ date, tailNumber, tenths, dutyPosition }: Hashed): string {
  return `${date}|${tailNumber}|${totalTenths(tenths)}|${dutyPosition.toUpperCase()}`;
}
