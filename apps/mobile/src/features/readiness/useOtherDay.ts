import { daySchema, type Day } from '@rotorbook/domain';
import { useLocalSearchParams, useNavigation } from 'expo-router';

import { useToday } from '@/store/useToday';

type DayParams = { on?: string };

/** The day that this screen shows in place of today. It is in the address, so a reload keeps it. */
export function useOtherDay(): [Day | undefined, (day?: Day) => void] {
  const today = useToday();
  const navigation = useNavigation<{ setParams(params: DayParams): void }>();
  const day = daySchema.safeParse(useLocalSearchParams<DayParams>().on).data;
  // Today is never stored, or it would become "another day" at midnight.
  const unlessToday = (chosen?: Day) => (chosen === today ? undefined : chosen);
  return [unlessToday(day), (chosen) => navigation.setParams({ on: unlessToday(chosen) })];
}
