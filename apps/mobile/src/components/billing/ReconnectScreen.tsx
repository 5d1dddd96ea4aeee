import { OFFLINE_GRACE_DAYS } from '@rotorbook/domain';

import { GateScreen } from '@/components/account/GateScreen';
import { useAccountActions } from '@/components/account/useAccountActions';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { Notice } from '@/components/ui/Notice';
import { useAttempt } from '@/hooks/useAttempt';
import { useBilling } from '@/hooks/useServices';
import { checkAccess } from '@/store/accessActions';

export function ReconnectScreen() {
  const billing = useBilling();
  const { signOut } = useAccountActions();
  const { attempt, busy, failure } = useAttempt();
  const check = () => attempt(() => checkAccess(billing.getEntitlement));
  return (
    <GateScreen title="Connect to continue">
      <EmptyView
        icon="cloud-offline-outline"
        title="Connect to continue"
        message={`Rotorbook confirms your access after ${OFFLINE_GRACE_DAYS} days offline, or when the clock is set back. Your logbook and unsynced flights are safe on this device.`}
      >
        <Button label="Try again" icon="refresh" busy={busy} onPress={check} />
      </EmptyView>
      {failure ? <Notice tone="red" message={failure} /> : null}
      <Button label="Sign out" variant="quiet" {...signOut} />
    </GateScreen>
  );
}
