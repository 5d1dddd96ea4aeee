import { NoAviators } from '@/features/members';
import { Page } from '@/shell/Page';
import { useHours, useUnit } from '@/store/useUnits';
import { Loaded } from '@/ui/Loaded';

import { HoursBoard } from './HoursBoard';
import { useHoursChoices } from './useHoursChoices';

export function HoursView() {
  const { unitName } = useUnit();
  const query = useHours(useHoursChoices().query);
  return (
    <Page title="Hours" line={`${unitName} · flown by the aviators now on its roster`}>
      <Loaded query={query}>
        {(hours) => (hours.aviators.length > 0 ? <HoursBoard hours={hours} /> : <NoAviators />)}
      </Loaded>
    </Page>
  );
}
