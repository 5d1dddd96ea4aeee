import {
  FACET_LABELS,
  facetValueLabel,
  isChosen,
  toggleFacetValue,
  type Facet,
} from '@rotorbook/domain';
import { useState } from 'react';

import { useLogbook } from '@/store/logbookStore';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';

import type { FilterProps } from './filter.types';

const SHOWN_AT_FIRST = 8;

type FacetChipsProps = FilterProps & { facet: Facet; values: readonly string[] };

export function FacetChips({ facet, values, filter, onChange }: FacetChipsProps) {
  const aircraft = useLogbook((logbook) => logbook.aircraft);
  const tags = useLogbook((logbook) => logbook.tags);
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  if (values.length === 0) return null;

  const shown = values.filter((value, index) => index < limit || isChosen(filter, facet, value));
  return (
    <ChipGroup label={FACET_LABELS[facet]}>
      {shown.map((value) => (
        <Chip
          key={value}
          multiple
          label={facetValueLabel(facet, value, { aircraft, tags })}
          selected={isChosen(filter, facet, value)}
          onPress={() => onChange(toggleFacetValue(filter, facet, value))}
        />
      ))}
      {/* Free-text missions can run to hundreds, so they come in growing helpings. */}
      {shown.length < values.length && (
        <Chip label="More" icon="chevron-down" onPress={() => setLimit(limit * 4)} />
      )}
    </ChipGroup>
  );
}
