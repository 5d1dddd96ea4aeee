import { setSignInProgress } from '@/store/signInStore';
import { useApi } from '@/store/useServices';
import { useAttempt } from '@/ui/useAttempt';

/** Asks for a mail, and moves on to the code step. */
export function useSendCode(onFreshCode?: () => void) {
  const api = useApi();
  const { attempt, busy, failure } = useAttempt();
  const send = (address: string) =>
    attempt(async () => {
      const codeSent = await api.account.startSignIn(address);
      setSignInProgress({ codeSent });
      if (!codeSent.caveat) onFreshCode?.();
    });
  return { send, busy, failure };
}
