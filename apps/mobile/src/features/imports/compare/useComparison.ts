import type { Comparison, Flight } from '@rotorbook/domain';
import { useEffect, useEffectEvent } from 'react';

import { useLogbook } from '@/store/logbookStore';
import { useApi } from '@/store/useServices';

import { useReading } from '../useReading';

export type Comparing = ReturnType<typeof useComparison>;

/** Compares files with the logbook, and again whenever its flights change, here or on another device. */
export function useComparison() {
  const api = useApi();
  const reading = useReading<Comparison & { flights: readonly Flight[] }>(
    async (request, onWait) => {
      const { flights } = useLogbook.getState();
      return { ...(await api.imports.compare(request, onWait)), flights };
    },
  );
  const { result, busy, failure, revise } = reading;
  const outdated = useLogbook(({ flights }) => result !== undefined && result.flights !== flights);

  const isDue = outdated && !busy && !failure;
  const compareAgain = useEffectEvent(() => revise({}));
  useEffect(() => {
    if (isDue) compareAgain();
  }, [isDue]);

  return { ...reading, outdated };
}
