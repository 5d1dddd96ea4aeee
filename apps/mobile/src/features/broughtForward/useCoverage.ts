import {
  coverFlights,
  totalsOf,
  workOutDraftHours,
  type BroughtForwardDraft,
} from '@rotorbook/domain';
import { useFormContext, useWatch } from 'react-hook-form';

import { useLogbook } from '@/store/logbookStore';

/** The logged flights that the entry in the form would stand in for, and those that add to it. */
export function useCoverage() {
  const { control } = useFormContext<BroughtForwardDraft>();
  const [aircraftId, asOf, hours] = useWatch({ control, name: ['aircraftId', 'asOf', 'hours'] });
  const { flights, aircraft, broughtForward } = useLogbook();
  const entries = [
    { aircraftId, asOf, tenths: workOutDraftHours(hours).tenths },
    ...broughtForward.filter((other) => other.aircraftId !== aircraftId),
  ];
  const { covers, added } = coverFlights(entries, flights, aircraft);
  return { covered: totalsOf(covers[0]?.flights ?? []), added };
}
