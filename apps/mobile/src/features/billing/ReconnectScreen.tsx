import { OFFLINE_GRACE_DAYS } from '@rotorbook/domain';

import { useAccountActions } from '@/features/account';
import { GateScreen } from '@/shell/GateScreen';
import { checkAccess } from '@/store/accessActions';
import { useBilling } from '@/store/useServices';
import { Button } from '@/ui/Button';
import { EmptyView } from '@/ui/EmptyView';
import { Notice } from '@/ui/Notice';
import { useAttempt } from '@/ui/useAttempt';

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
