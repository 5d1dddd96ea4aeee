import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { onForeground } from '@/services/foreground';

/** Tabs stay mounted, so this reads again whenever its screen comes back into view. */
export function useScreenQuery<Data>(queryKey: QueryKey, read: () => Promise<Data>) {
  const query = useQuery({ queryKey, queryFn: read });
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
