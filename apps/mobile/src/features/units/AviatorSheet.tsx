import {
  describeItemPeriods,
  itemTone,
  type RosterAviator,
  rosterStatus,
  UNCONFIRMED_MEANING,
} from '@rotorbook/domain';

import { EmptyView } from '@/ui/EmptyView';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { RowGroup } from '@/ui/RowGroup';
import { Sheet } from '@/ui/Sheet';

import { RosterBadge } from './RosterBadge';
import { lastSyncLine } from './rosterLines';

type AviatorSheetProps = { aviator: RosterAviator; onClose: () => void };

export function AviatorSheet({ aviator, onClose }: AviatorSheetProps) {
  const { name, aircraft, items } = aviator;
  const subtitle = [...aircraft, lastSyncLine(aviator)].join(' · ');
  return (
    <Sheet title={name} subtitle={subtitle} onClose={onClose}>
      {rosterStatus(aviator) === 'unconfirmed' && <Notice message={UNCONFIRMED_MEANING} />}
      {items.length === 0 ? (
        <EmptyView
          icon="shield-outline"
          title="No requirements yet"
          message="Assign them a set in the Rotorbook console on the web."
        />
      ) : (
        <RowGroup>
          {items.map((item) => (
            <ListRow
              key={item.id}
              title={item.title}
              subtitle={item.missedPeriod ? describeItemPeriods(item) : item.advice}
              trailing={<RosterBadge status={itemTone(aviator, item)} label={item.badge} />}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
