import {
  distinctNames,
  ROSTER_STATUSES,
  type RosterAviator,
  rosterStatusLabel,
} from '@rotorbook/domain';

import { LabelFilters } from '@/features/members';
import { useRosterFilters } from '@/store/useRosterFilters';
import { ChipSelect } from '@/ui/ChipSelect';
import { Layout } from '@/ui/Layout';
import { SearchBox } from '@/ui/SearchBox';

type Props = { aviators: readonly RosterAviator[]; byStatus?: boolean };

/** Keeps a value from the address among the choices, even when nobody has it any more. */
function choicesOf(any: string, names: readonly string[], chosen: string) {
  const values = new Set(['', ...distinctNames(names), chosen]);
  return [...values].map((value) => ({ value, label: value || any }));
}

export function RosterFilters({ aviators, byStatus }: Props) {
  const filters = useRosterFilters();
  const aircraft = aviators.flatMap((aviator) => aviator.aircraft);
  const topics = aviators.flatMap(({ items }) => items.map(({ topic }) => topic));
  const statuses = ROSTER_STATUSES.map((value) => ({ value, label: rosterStatusLabel(value) }));
  return (
    <Layout as="controls">
      <SearchBox label="Find an aviator" value={filters.search} onChange={filters.setSearch} />
      {byStatus && (
        <ChipSelect
          label="Status"
          value={filters.status}
          choices={[{ value: '', label: 'Any status' }, ...statuses]}
          onChange={filters.setStatus}
        />
      )}
      <ChipSelect
        label="Aircraft"
        value={filters.aircraft}
        choices={choicesOf('Any aircraft', aircraft, filters.aircraft)}
        onChange={filters.setAircraft}
      />
      <ChipSelect
        label="Requirement"
        value={filters.topic}
        choices={choicesOf('All requirements', topics, filters.topic)}
        onChange={filters.setTopic}
      />
      <LabelFilters people={aviators} value={filters.labels} onChange={filters.setLabels} />
    </Layout>
  );
}
