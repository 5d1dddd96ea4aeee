import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { haptic } from '@/services/haptics';

/** A mutation that a double tap runs once, even when both taps come before the next render. */
export function useAttempt() {
  const running = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (work: () => Promise<unknown>) => work(),
    onError: () => haptic('error'),
    onSettled: () => {
      running.current = false;
    },
  });

  const attempt = (work: () => Promise<unknown>) => {
    if (running.current) return;
    running.current = true;
    mutate(work);
  };

  return { attempt, busy: isPending, failure: error?.message };
}
