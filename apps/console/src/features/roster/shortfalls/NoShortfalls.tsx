import { describeNoShortfalls } from '@rotorbook/domain';
import { shieldCheckmarkOutline } from 'ionicons/icons';

import { EmptyView } from '@/ui/EmptyView';

type Props = { daysAhead: number };

export function NoShortfalls({ daysAhead }: Props) {
  return (
    <EmptyView
      icon={shieldCheckmarkOutline}
      title="No shortfalls"
      line={describeNoShortfalls(daysAhead)}
    />
  );
}
