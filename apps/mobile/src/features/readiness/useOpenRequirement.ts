import { router } from 'expo-router';

import { useOtherDay } from './useOtherDay';

/** Opens a requirement's detail on the day that the dashboard is showing. */
export function useOpenRequirement(): (id: string) => void {
  const [on] = useOtherDay();
  return (id) => router.push({ pathname: '/requirement/[id]', params: on ? { id, on } : { id } });
}
