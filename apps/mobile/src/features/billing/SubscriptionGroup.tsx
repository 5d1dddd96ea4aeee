import { describeEntitlement, PLAN_LABELS } from '@rotorbook/domain';

import { deviceDay } from '@/services/clock';
import { useEntitlement } from '@/store/sessionStore';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

import { useManageSubscription } from './useManageSubscription';

export function SubscriptionGroup() {
  const entitlement = useEntitlement();
  const manage = useManageSubscription();
  if (!entitlement) return null;
  return (
    <RowGroup title="Subscription">
      <ListRow
        icon="ribbon-outline"
        title={PLAN_LABELS[entitlement.kind]}
        subtitle={describeEntitlement(entitlement, deviceDay)}
      />
      {entitlement.kind !== 'lifetime' && (
        <ListRow icon="card-outline" title="Manage subscription" {...manage} />
      )}
    </RowGroup>
  );
}
