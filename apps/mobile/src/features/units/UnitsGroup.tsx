import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

import { MembershipRow } from './MembershipRow';
import { useMemberships } from './useMemberships';

type UnitsGroupProps = {
  /** On the Paywall: shows only when there is something to leave or decline. */
  lapsed?: boolean;
};

export function UnitsGroup({ lapsed = false }: UnitsGroupProps) {
  const { data, error, isFetching, refetch } = useMemberships();
  const memberships = data?.memberships ?? [];
  if (lapsed && memberships.length === 0 && !error) return null;
  return (
    <RowGroup title="Units">
      {memberships.map((membership) => (
        <MembershipRow
          key={membership.unitId + membership.role}
          membership={membership}
          lapsed={lapsed}
        />
      ))}
      {data && memberships.length === 0 && (
        <ListRow
          icon="people-outline"
          title="Not in a unit"
          subtitle="When a manager invites your e-mail address, it shows here"
        />
      )}
      {!data && !error && <ListRow icon="people-outline" title="Looking for your units" busy />}
      {!data && error && (
        <ListRow
          icon="cloud-offline-outline"
          title="Units could not be loaded"
          subtitle={error.message}
          value="Retry"
          chevron={false}
          busy={isFetching}
          onPress={refetch}
        />
      )}
    </RowGroup>
  );
}
