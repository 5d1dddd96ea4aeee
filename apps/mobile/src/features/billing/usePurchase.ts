import { refusedAs } from '@rotorbook/client';
import { CHECKOUT_MESSAGES, checkoutOutcomeOf, NO_SUBSCRIPTION_FOUND } from '@rotorbook/domain';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { checkAccess } from '@/store/accessActions';
import { useBilling } from '@/store/useServices';
import { useAttempt } from '@/ui/useAttempt';

const RETRY_MS = 15_000;

/** Buying and restoring both end by asking the store. If it says yes, the gate opens by itself. */
export function usePurchase() {
  const billing = useBilling();
  const returnedWith = checkoutOutcomeOf(useLocalSearchParams().checkout);
  const [news, setNews] = useState('');
  const [failure, setFailure] = useState('');
  const buying = useAttempt();
  const asking = useAttempt();

  // While the store is said to be failing it is asked again, and any answer clears the failure.
  const plans = useQuery({
    queryKey: ['plans'],
    async queryFn() {
      const offered = await billing.getPlans();
      setFailure('');
      return offered;
    },
    refetchOnReconnect: true,
    refetchInterval: ({ state }) => (failure || state.error ? RETRY_MS : false),
  });

  const explained = (work: () => Promise<void>) => () => {
    setNews('');
    setFailure('');
    return work().catch((error: Error) => setFailure(error.message));
  };
  const askStore = (messageIfNone: string) =>
    asking.attempt(
      explained(async () => {
        if (await checkAccess(billing.restore)) return;
        setNews(messageIfNone);
        if (plans.error) void plans.refetch();
      }),
    );
  const buy = (planId: string) =>
    buying.attempt(
      explained(async () => {
        const outcome = await billing.purchase(planId).catch(paidIfSubscribed);
        if (outcome) askStore(CHECKOUT_MESSAGES[outcome]);
      }),
    );

  // In a browser, checkout takes over the tab and comes back with its outcome in the address.
  const askUnprompted = useEffectEvent(askStore);
  useEffect(() => {
    if (returnedWith) askUnprompted(CHECKOUT_MESSAGES[returnedWith]);
  }, [returnedWith]);

  // Sign-in finds no purchase at a store that is down.
  const storeIsBack = plans.isSuccess && plans.errorUpdateCount > 0;
  useEffect(() => {
    if (storeIsBack) askUnprompted('');
  }, [storeIsBack]);

  const restore = () => askStore(NO_SUBSCRIPTION_FOUND);
  const message = failure || news;
  return { plans, message, buying: buying.busy, restoring: asking.busy, buy, restore };
}

function paidIfSubscribed(failure: unknown): 'paid' {
  if (refusedAs(failure, 'already_subscribed')) return 'paid';
  throw failure;
}
