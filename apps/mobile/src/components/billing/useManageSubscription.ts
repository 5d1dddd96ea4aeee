import { useMutation } from '@tanstack/react-query';

import { useBilling } from '@/hooks/useServices';
import { checkAccess } from '@/store/accessActions';
import { showToast } from '@/store/toastStore';

export function useManageSubscription() {
  const billing = useBilling();
  const { isPending, mutate } = useMutation({
    async mutationFn() {
      await billing.manage();
      await checkAccess(billing.restore);
    },
    onError: (error) => showToast(error.message, { failed: true }),
  });
  return { busy: isPending, onPress: () => mutate() };
}
