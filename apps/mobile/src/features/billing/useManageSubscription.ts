import { manageSubscription } from '@/store/accessActions';
import { useBilling } from '@/store/useServices';
import { useAction } from '@/ui/useAction';

export function useManageSubscription() {
  const billing = useBilling();
  return useAction(() => manageSubscription(billing));
}
