import { pastDueWarning } from '@rotorbook/domain';

import { useEntitlement } from '@/store/sessionStore';
import { Notice } from '@/ui/Notice';

import { useManageSubscription } from './useManageSubscription';

export function PastDueNotice() {
  const warning = pastDueWarning(useEntitlement());
  const { onPress } = useManageSubscription();
  if (!warning) return null;
  return <Notice tone="amber" message={warning} action={{ label: 'Update payment', onPress }} />;
}
