import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { onForeground } from '@/services/foreground';
import { haptic } from '@/services/haptics';
import { showToast } from '@/store/toastStore';
import { useApi } from '@/store/useServices';
import { useAttempt } from '@/ui/useAttempt';

const MEMBERSHIPS = ['memberships'];

/** Tabs stay mounted, so the list is read again whenever its screen comes back into view. */
export function useMemberships() {
  const api = useApi();
  const query = useQuery({ queryKey: MEMBERSHIPS, queryFn: api.units.list });
  const { refetch } = query;
  useFocusEffect(
    useCallback(() => {
      const refresh = () => void refetch({ cancelRefetch: false });
      refresh();
      return onForeground(refresh);
    }, [refetch]),
  );
  return query;
}

export function useMembershipChange(onDone: () => void) {
  const queries = useQueryClient();
  const { attempt, busy, failure } = useAttempt();
  const change = (call: () => Promise<unknown>, done: string) =>
    attempt(async () => {
      await call();
      onDone();
      void queries.invalidateQueries({ queryKey: MEMBERSHIPS });
      haptic('success');
      showToast(done);
    });
  return { change, busy, failure };
}
