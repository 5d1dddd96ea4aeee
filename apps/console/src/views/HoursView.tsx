import { HoursBoard } from '../components/hours/HoursBoard';
import { NoAviators } from '../components/roster/NoAviators';
import { Page } from '../components/shell/Page';
import { Loaded } from '../components/ui/Loaded';
import { useHoursChoices } from '../hooks/useHoursChoices';
import { useHours, useUnit } from '../hooks/useUnits';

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
