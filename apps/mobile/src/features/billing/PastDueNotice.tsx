import { pastDueWarning } from '@rotorbook/domain';

import { deviceDay } from '@/services/clock';
import { useEntitlement } from '@/store/sessionStore';
import { Notice } from '@/ui/Notice';

import { useManageSubscription } from './useManageSubscription';

export function PastDueNotice() {
  const warning = pastDueWarning(useEntitlement(), deviceDay);
  const { onPress } = useManageSubscription();
  if (!warning) return null;
  return <Notice tone="amber" message={warning} action={{ label: 'Update payment', onPress }} />;
}
