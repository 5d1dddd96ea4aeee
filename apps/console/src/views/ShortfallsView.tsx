import { NoAviators } from '../components/roster/NoAviators';
import { JudgedPage } from '../components/shell/JudgedPage';
import { ShortfallBoard } from '../components/shortfalls/ShortfallBoard';
import { Loaded } from '../components/ui/Loaded';
import { useRoster, useUnit } from '../hooks/useUnits';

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
