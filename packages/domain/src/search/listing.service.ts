import { monthOf } from '../day/day.service';
import type { Month } from '../day/day.types';
import type { Flight } from '../flight/flight.validation';
import { totalTenths } from '../hours/hours.service';

export type FlightTally = { count: number; tenths: number };
export type MonthTally = FlightTally & { month: Month };

/** A list of flights as it is shown: each month's tally, then its flights. */
export type FlightListing = FlightTally & { entries: (MonthTally | Flight)[] };

/** Takes flights newest first. */
export function listByMonth(flights: readonly Flight[]): FlightListing {
  const entries: FlightListing['entries'] = [];
  let tenths = 0;
  let tally: MonthTally | undefined;
  flights.forEach((flight) => {
    // A month sorts just before its own days.
    if (!tally || flight.date < tally.month) {
      tally = { month: monthOf(flight.date), count: 0, tenths: 0 };
      entries.push(tally);
    }
    const flown = totalTenths(flight.tenths);
    tally.count += 1;
    tally.tenths += flown;
    tenths += flown;
    entries.push(flight);
  });
  return { entries, count: flights.length, tenths };
}
