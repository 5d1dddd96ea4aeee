import {
  coverFlights,
  totalsOf,
  workOutDraftHours,
  type BroughtForwardDraft,
  type Totals,
} from '@rotorbook/domain';
import { useFormContext, useWatch } from 'react-hook-form';

import { useLogbook } from '@/store/logbookStore';

/** The logged flights that the entry in the form would stand in for. */
export function useCoveredTotals(): Totals {
  const { control } = useFormContext<BroughtForwardDraft>();
  const [aircraftId, asOf, hours] = useWatch({ control, name: ['aircraftId', 'asOf', 'hours'] });
  const { flights, aircraft, broughtForward } = useLogbook();
  const entries = [
    { aircraftId, asOf, tenths: workOutDraftHours(hours).tenths },
    ...broughtForward.filter((other) => other.aircraftId !== aircraftId),
  ];
  return totalsOf(coverFlights(entries, flights, aircraft).covers[0]?.flights ?? []);
}
