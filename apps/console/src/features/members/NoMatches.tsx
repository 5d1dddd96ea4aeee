import { searchOutline } from 'ionicons/icons';

import { useRosterFilters } from '@/store/useRosterFilters';
import { Button } from '@/ui/Button';
import { EmptyView } from '@/ui/EmptyView';

export function NoMatches() {
  const { clear } = useRosterFilters();
  return (
    <EmptyView
      icon={searchOutline}
      title="Nothing matches"
      line="Try another name, or fewer filters."
      action={<Button onClick={clear}>Clear filters</Button>}
    />
  );
}
