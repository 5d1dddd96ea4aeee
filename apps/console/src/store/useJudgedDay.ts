import { daySchema, localDay } from '@rotorbook/domain';
import { useSyncExternalStore } from 'react';

import { useAddressText } from './useAddress';

function everyMinute(listener: () => void) {
  const timer = setInterval(listener, 60_000);
  return () => clearInterval(timer);
}

/** The day that status is judged on. `on` is set only while that is a later day than today. */
export function useJudgedDay() {
  const today = useSyncExternalStore(everyMinute, () => localDay(new Date()));
  const [asked, setOn] = useAddressText('on');
  const on = asked > today && daySchema.safeParse(asked).success ? asked : undefined;
  return {
    today,
    on,
    day: on ?? today,
    setOn,
    /** A path that stays on this day. */
    linkTo: (path: string) => (on ? `${path}?on=${on}` : path),
  };
}
