import { FACETS, facetValues } from '@rotorbook/domain';
import { useMemo } from 'react';

import { useLogbook } from '@/store/logbookStore';
import { Column } from '@/ui/Column';

import { DateFilter } from './DateFilter';
import { FacetChips } from './FacetChips';
import type { FilterProps } from './filter.types';

/** All six filters. Each choice applies at once. */
export function FilterForm({ filter, onChange }: FilterProps) {
  const flights = useLogbook((logbook) => logbook.flights);
  const aircraft = useLogbook((logbook) => logbook.aircraft);
  const tags = useLogbook((logbook) => logbook.tags);
  const requirements = useLogbook((logbook) => logbook.requirements);
  const values = useMemo(
    () => facetValues({ flights, aircraft, tags, requirements }),
    [flights, aircraft, tags, requirements],
  );
  return (
    <Column gap="md">
      <DateFilter filter={filter} onChange={onChange} />
      {FACETS.map((facet) => (
        <FacetChips
          key={facet}
          facet={facet}
          values={values[facet]}
          filter={filter}
          onChange={onChange}
        />
      ))}
    </Column>
  );
}
