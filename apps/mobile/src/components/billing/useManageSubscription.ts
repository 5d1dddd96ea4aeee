import { useAction } from '@/hooks/useAction';
import { useBilling } from '@/hooks/useServices';
import { checkAccess } from '@/store/accessActions';

export function useManageSubscription() {
  const billing = useBilling();
  return useAction(async () => {
    await billing.manage();
    await checkAccess(billing.restore);
  });
}
