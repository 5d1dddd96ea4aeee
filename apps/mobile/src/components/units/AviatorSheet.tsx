import {
  describeLastSync,
  type RosterAviator,
  rosterStatus,
  UNCONFIRMED_MEANING,
} from '@rotorbook/domain';

import { EmptyView } from '@/components/ui/EmptyView';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';

import { RosterBadge } from './RosterBadge';

type AviatorSheetProps = { aviator: RosterAviator; onClose: () => void };

export function AviatorSheet({ aviator, onClose }: AviatorSheetProps) {
  const { name, aircraft, items } = aviator;
  const lastSync = `Last sync: ${describeLastSync(aviator).toLowerCase()}`;
  return (
    <Sheet title={name} subtitle={[...aircraft, lastSync].join(' · ')} onClose={onClose}>
      {rosterStatus(aviator) === 'unconfirmed' && <Notice message={UNCONFIRMED_MEANING} />}
      {items.length === 0 ? (
        <EmptyView
          icon="shield-outline"
          title="No requirements yet"
          message="They add their own under Readiness."
        />
      ) : (
        <RowGroup>
          {items.map((item) => (
            <ListRow
              key={item.id}
              title={item.title}
              subtitle={item.advice}
              trailing={
                <RosterBadge status={rosterStatus(aviator, item.status)} label={item.badge} />
              }
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
