import { daySchema, type Day } from '@rotorbook/domain';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useLayoutEffect, useState } from 'react';
import { create } from 'zustand';

import { useToday } from '@/store/useToday';

type DayParams = { on?: string };

/** One day for every Readiness screen, so that two panes never show different ones. */
const useChosenDay = create<{ day?: Day; screens: number }>(() => ({ screens: 0 }));

export function showOtherDay(day: Day): void {
  useChosenDay.setState({ day });
}

export function showToday(): void {
  useChosenDay.setState({ day: undefined });
}

/** The day that Readiness shows in place of today. It is kept in the address, to outlast a reload. */
export function useOtherDay(): Day | undefined {
  const today = useToday();
  const navigation = useNavigation<{ setParams(params: DayParams): void }>();
  const { on } = useLocalSearchParams<DayParams>();
  const [openedOn] = useState(() => (on ? daySchema.safeParse(on).data : undefined));
  const day = useChosenDay((chosen) => chosen.day);

  useLayoutEffect(() => {
    useChosenDay.setState((now) => ({ day: openedOn ?? now.day, screens: now.screens + 1 }));
    // The day goes with the last screen, as at sign-out.
    return () =>
      useChosenDay.setState((now) => ({
        day: now.screens > 1 ? now.day : undefined,
        screens: now.screens - 1,
      }));
  }, [openedOn]);

  useEffect(() => {
    const chosen = useChosenDay.getState().day;
    if (chosen !== on) navigation.setParams({ on: chosen });
  }, [day, on, navigation]);

  return day === today ? undefined : day;
}
