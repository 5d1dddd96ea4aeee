import { searchOutline } from 'ionicons/icons';

import { useRosterFilters } from '@/store/useRosterFilters';
import { Button } from '@/ui/Button';
import { Placard } from '@/ui/Placard';

export function NoMatches() {
  const { clear } = useRosterFilters();
  return (
    <Placard
      icon={searchOutline}
      title="Nothing matches"
      line="Try another name, or fewer filters."
      action={<Button onClick={clear}>Clear filters</Button>}
    />
  );
}
