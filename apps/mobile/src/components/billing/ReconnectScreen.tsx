import { OFFLINE_GRACE_DAYS } from '@rotorbook/domain';
import { useMutation } from '@tanstack/react-query';

import { GateScreen } from '@/components/account/GateScreen';
import { useAccountActions } from '@/components/account/useAccountActions';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { Notice } from '@/components/ui/Notice';
import { useBilling } from '@/hooks/useServices';
import { checkAccess } from '@/store/accessActions';

export function ReconnectScreen() {
  const billing = useBilling();
  const { signOut } = useAccountActions();
  const checking = useMutation({ mutationFn: () => checkAccess(billing.getEntitlement) });
  return (
    <GateScreen title="Connect to continue">
      <EmptyView
        icon="cloud-offline-outline"
        title="Connect to continue"
        message={`Rotorbook confirms your access after ${OFFLINE_GRACE_DAYS} days offline, or when the clock is set back. Your logbook and unsynced flights are safe on this device.`}
      >
        <Button
          label="Try again"
          icon="refresh"
          busy={checking.isPending}
          onPress={() => checking.mutate()}
        />
      </EmptyView>
      {checking.error && <Notice tone="red" message={checking.error.message} />}
      <Button label="Sign out" variant="quiet" {...signOut} />
    </GateScreen>
  );
}
