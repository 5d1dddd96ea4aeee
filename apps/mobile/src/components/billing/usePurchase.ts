import { CHECKOUT_MESSAGES, checkoutOutcomeOf, NO_SUBSCRIPTION_FOUND } from '@rotorbook/domain';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { useBilling } from '@/hooks/useServices';
import { checkAccess } from '@/store/accessActions';

/** Buying and restoring both end by asking the store. If it says yes, the gate opens by itself. */
export function usePurchase() {
  const billing = useBilling();
  const returnedWith = checkoutOutcomeOf(useLocalSearchParams().checkout);

  const { mutate: askStore, ...asking } = useMutation({
    mutationFn: async (messageIfNone: string) =>
      (await checkAccess(billing.restore)) ? null : messageIfNone,
  });
  const buying = useMutation({
    mutationFn: billing.purchase,
    onMutate: asking.reset,
    onSuccess: (outcome) => outcome && askStore(CHECKOUT_MESSAGES[outcome]),
  });

  useEffect(() => {
    if (returnedWith) askStore(CHECKOUT_MESSAGES[returnedWith]);
  }, [returnedWith, askStore]);

  return {
    message: (buying.error ?? asking.error)?.message ?? asking.data,
    buying: buying.isPending,
    restoring: asking.isPending,
    buy: buying.mutate,
    restore() {
      buying.reset();
      askStore(NO_SUBSCRIPTION_FOUND);
    },
  };
}
