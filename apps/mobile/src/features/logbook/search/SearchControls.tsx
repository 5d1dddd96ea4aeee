import { Caption } from '@/ui/Caption';
import { Column } from '@/ui/Column';
import { Row } from '@/ui/Row';
import { SearchField } from '@/ui/SearchField';
import { TextLink } from '@/ui/TextLink';

import { ActiveFilters } from './ActiveFilters';
import { FilterButton } from './FilterButton';
import type { LogbookSearch } from './useLogbookSearch';

const MAX_QUERY_LENGTH = 200;

type SearchControlsProps = { search: LogbookSearch; hasFilterButton: boolean };

/** The search box, the filters in force, and what they add up to. */
export function SearchControls({ search, hasFilterButton }: SearchControlsProps) {
  return (
    <Column>
      <Row>
        <Column grow>
          <SearchField
            label="Search flights"
            placeholder="Tail, mission, route, notes, tag"
            maxLength={MAX_QUERY_LENGTH}
            value={search.query}
            onChangeText={search.setQuery}
            onFocus={search.found.prepare}
          />
        </Column>
        {hasFilterButton && <FilterButton search={search} />}
      </Row>
      {search.filterCount > 0 && (
        <ActiveFilters filter={search.filter} onChange={search.setFilter} />
      )}
      {search.narrowed && (
        <Row justify="space-between">
          <Caption role="status" aria-live="polite" weight="semibold">
            {search.found.summary}
          </Caption>
          <TextLink label="Clear all" onPress={search.clear} />
        </Row>
      )}
    </Column>
  );
}
