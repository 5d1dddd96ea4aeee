import { pastDueWarning } from '@rotorbook/domain';
import { useMutation } from '@tanstack/react-query';

import { api, consoleUrl } from '@/services/api';
import { useAccount } from '@/store/useAccount';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

export function ManageSubscription() {
  const open = useMutation({
    mutationFn: () => api.billing.manage(consoleUrl()),
    onSuccess: ({ url }) => location.assign(url),
  });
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
