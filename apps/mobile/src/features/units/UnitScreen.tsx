import { formatDay, managesUnit } from '@rotorbook/domain';
import { useState } from 'react';

import { StackScreen } from '@/shell/StackScreen';
import { useCloseScreen } from '@/shell/useCloseScreen';
import { useToday } from '@/store/useToday';
import { IconButton } from '@/ui/IconButton';

import { LeaveSheet } from './LeaveSheet';
import { UnitRoster } from './UnitRoster';
import { useMemberships } from './useMemberships';

type UnitScreenProps = { unitId: string };

export function UnitScreen({ unitId }: UnitScreenProps) {
  const today = useToday();
  const closeScreen = useCloseScreen();
  const [leaving, setLeaving] = useState(false);
  const membership = useMemberships().data?.memberships.find(
    (each) => each.unitId === unitId && managesUnit(each),
  );
  const onLeft = () => {
    setLeaving(false);
    closeScreen();
  };
  return (
    <StackScreen
      title={membership?.unitName ?? 'Unit'}
      subtitle={`As of ${formatDay(today)}`}
      leave="back"
      scroll={false}
      actions={
        membership && (
          <IconButton icon="exit-outline" label="Leave unit" onPress={() => setLeaving(true)} />
        )
      }
    >
      <UnitRoster unitId={unitId} />
      {membership && leaving && (
        <LeaveSheet membership={membership} onClose={() => setLeaving(false)} onLeft={onLeft} />
      )}
    </StackScreen>
  );
}
