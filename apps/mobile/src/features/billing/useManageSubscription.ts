import { checkAccess } from '@/store/accessActions';
import { useBilling } from '@/store/useServices';
import { useAction } from '@/ui/useAction';

export function useManageSubscription() {
  const billing = useBilling();
  return useAction(async () => {
    await billing.manage();
    await checkAccess(billing.restore);
  });
}
