import { NoAviators } from '@/features/members';
import { JudgedPage } from '@/shell/JudgedPage';
import { useRoster, useUnit } from '@/store/useUnits';
import { Loaded } from '@/ui/Loaded';

import { ShortfallBoard } from './ShortfallBoard';

export function ShortfallsView() {
  const { unitName } = useUnit();
  const roster = useRoster();
  return (
    <JudgedPage title="Shortfalls" subject={unitName}>
      <Loaded query={roster}>
        {({ aviators }) =>
          aviators.length > 0 ? <ShortfallBoard aviators={aviators} /> : <NoAviators />
        }
      </Loaded>
    </JudgedPage>
  );
}
