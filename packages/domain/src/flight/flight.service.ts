import { compareText } from '../text/text.service';
import type { Flight } from './flight.validation';

type Ordered = Pick<Flight, 'date' | 'updatedAt' | 'id'>;

/** The logbook's order. Within a day the flight entered last comes first. */
export function newestFirst(a: Ordered, b: Ordered): number {
  return (
    compareText(b.date, a.date) || compareText(b.updatedAt, a.updatedAt) || compareText(a.id, b.id)
  );
}
