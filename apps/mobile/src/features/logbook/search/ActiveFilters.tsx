import {
  chosenValues,
  FACETS,
  facetValueLabel,
  formatFilterDates,
  toggleFacetValue,
} from '@rotorbook/domain';

import { useLogbook } from '@/store/logbookStore';
import { RemovableChip } from '@/ui/RemovableChip';
import { Row } from '@/ui/Row';

import type { FilterProps } from './filter.types';

export function ActiveFilters({ filter, onChange }: FilterProps) {
  const aircraft = useLogbook((logbook) => logbook.aircraft);
  const tags = useLogbook((logbook) => logbook.tags);
  const dates = formatFilterDates(filter);
  return (
    <Row wrap>
      {dates ? (
        <RemovableChip
          label={dates}
          onRemove={() => onChange({ ...filter, from: undefined, to: undefined })}
        />
      ) : null}
      {FACETS.flatMap((facet) =>
        chosenValues(filter, facet).map((value) => (
          <RemovableChip
            key={`${facet} ${value}`}
            label={facetValueLabel(facet, value, { aircraft, tags })}
            onRemove={() => onChange(toggleFacetValue(filter, facet, value))}
          />
        )),
      )}
    </Row>
  );
}
