import { rangeTitle, type DayRange, type FlightFilter } from '@rotorbook/domain';

import { useOpenFlights } from '@/shell/useOpenFlights';

import { datesOf } from './breakdowns';

/** Opens the flights behind one figure of a range, or of the whole career without one. */
export function useOpenFigure(range?: DayRange): (label: string, filter: FlightFilter) => void {
  const openFlights = useOpenFlights();
  return (label, filter) =>
    range
      ? openFlights(`${label}, ${rangeTitle(range)}`, { ...filter, ...datesOf(range) })
      : openFlights(`${label}, all logged`, filter);
}
