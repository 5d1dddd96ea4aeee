import { useQueryClient } from '@tanstack/react-query';

import { haptic } from '@/services/haptics';
import { syncNow } from '@/store/logbookActions';
import { showToast } from '@/store/toastStore';
import { useScreenQuery } from '@/store/useScreenQuery';
import { useApi } from '@/store/useServices';
import { useAttempt } from '@/ui/useAttempt';

const MEMBERSHIPS = ['memberships'];

export function useMemberships() {
  return useScreenQuery(MEMBERSHIPS, useApi().units.list);
}

export function useMembershipChange(onDone: () => void) {
  const queries = useQueryClient();
  const { attempt, busy, failure } = useAttempt();
  const change = (call: () => Promise<unknown>, done?: string) =>
    attempt(async () => {
      await call();
      // Accepting a set or leaving changes the logbook. A failed sync shows in its banner.
      syncNow().catch(() => undefined);
      onDone();
      void queries.invalidateQueries({ queryKey: MEMBERSHIPS });
      haptic('success');
      if (done) showToast(done);
    });
  return { change, busy, failure };
}
