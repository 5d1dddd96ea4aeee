import { describeNoShortfalls } from '@rotorbook/domain';
import { shieldCheckmarkOutline } from 'ionicons/icons';

import { Placard } from '@/ui/Placard';

type Props = { daysAhead: number };

export function NoShortfalls({ daysAhead }: Props) {
  return (
    <Placard
      icon={shieldCheckmarkOutline}
      title="No shortfalls"
      line={describeNoShortfalls(daysAhead)}
    />
  );
}
