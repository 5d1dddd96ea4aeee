import { toastFailure } from '@/store/toastStore';

import { useAttempt } from './useAttempt';

/** The props of a row or button that starts `work`, and has no room to show why it failed. */
export function useAction(work: () => Promise<unknown>) {
  const { attempt, busy } = useAttempt();
  return { busy, onPress: () => attempt(() => work().catch(toastFailure)) };
}
