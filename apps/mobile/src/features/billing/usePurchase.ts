import { CHECKOUT_MESSAGES, checkoutOutcomeOf, NO_SUBSCRIPTION_FOUND } from '@rotorbook/domain';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { checkAccess } from '@/store/accessActions';
import { useBilling } from '@/store/useServices';
import { useAttempt } from '@/ui/useAttempt';

/** Buying and restoring both end by asking the store. If it says yes, the gate opens by itself. */
export function usePurchase() {
  const billing = useBilling();
  const returnedWith = checkoutOutcomeOf(useLocalSearchParams().checkout);
  const [message, setMessage] = useState('');
  const buying = useAttempt();
  const asking = useAttempt();

  const explained = (work: () => Promise<void>) => () => {
    setMessage('');
    return work().catch((error: Error) => setMessage(error.message));
  };
  const askStore = (messageIfNone: string) =>
    asking.attempt(
      explained(async () => {
        if (!(await checkAccess(billing.restore))) setMessage(messageIfNone);
      }),
    );
  const buy = (planId: string) =>
    buying.attempt(
      explained(async () => {
        const outcome = await billing.purchase(planId);
        if (outcome) askStore(CHECKOUT_MESSAGES[outcome]);
      }),
    );

  // In a browser, checkout takes over the tab and comes back with its outcome in the address.
  const onReturn = useEffectEvent(askStore);
  useEffect(() => {
    if (returnedWith) onReturn(CHECKOUT_MESSAGES[returnedWith]);
  }, [returnedWith]);

  const restore = () => askStore(NO_SUBSCRIPTION_FOUND);
  return { message, buying: buying.busy, restoring: asking.busy, buy, restore };
}
