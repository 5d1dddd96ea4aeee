import { pastDueWarning } from '@rotorbook/domain';

import { api, consoleUrl } from '@/services/api';
import { useAccount } from '@/store/useAccount';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

import { useStoreCall } from './useStoreCall';

export function ManageSubscription() {
  const open = useStoreCall(async () =>
    location.assign((await api.billing.manage(consoleUrl())).url),
  );
  return (
    <>
      <Button variant="quiet" busy={open.isPending} onClick={() => open.mutate()}>
        Manage subscription
      </Button>
      {open.error && <Notice variant="failure">{open.error.message}</Notice>}
    </>
  );
}

export function PastDueNotice() {
  const warning = pastDueWarning(useAccount().data?.entitlement ?? null);
  return warning && <Notice action={<ManageSubscription />}>{warning}</Notice>;
}
