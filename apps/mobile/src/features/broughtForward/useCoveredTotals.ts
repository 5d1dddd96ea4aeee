import { coversFlight, totalsOf, type BroughtForwardDraft, type Totals } from '@rotorbook/domain';
import { useFormContext, useWatch } from 'react-hook-form';

import { useLogbook } from '@/store/logbookStore';

/** The logged flights that the entry in the form would stand in for. */
export function useCoveredTotals(): Totals {
  const { control } = useFormContext<BroughtForwardDraft>();
  const [aircraftId, asOf] = useWatch({ control, name: ['aircraftId', 'asOf'] });
  const flights = useLogbook((logbook) => logbook.flights);
  return totalsOf(flights.filter((flight) => coversFlight({ aircraftId, asOf }, flight)));
}
