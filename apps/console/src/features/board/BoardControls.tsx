import {
  type BoardAviator,
  countRoster,
  formatRosterCount,
  LABEL_KIND_NAMES,
  LABEL_KINDS,
  ROSTER_STATUSES,
} from '@rotorbook/domain';

import { LabelFilters } from '@/features/members';
import { useRosterFilters } from '@/store/useRosterFilters';
import { ChipSelect } from '@/ui/ChipSelect';
import { SearchBox } from '@/ui/SearchBox';

import styles from './BoardControls.module.css';
import { useBoardChoices } from './useBoardChoices';

const VIEWS = [
  { value: '', label: 'Issued' },
  { value: 'all', label: 'Issued and own' },
  { value: 'tasks', label: 'Each task' },
];

type Props = { aviators: readonly BoardAviator[] };

export function BoardControls({ aviators }: Props) {
  const filters = useRosterFilters();
  const { columns, setColumns, group, setGroup } = useBoardChoices();
  const counts = countRoster(filters.find(aviators));
  const statuses = ROSTER_STATUSES.map((value) => ({
    value,
    label: formatRosterCount(counts, value),
  }));
  const groups = LABEL_KINDS.filter(
    (kind) =>
      kind === group || aviators.some(({ labels }) => labels.some((label) => label.kind === kind)),
  ).map((value) => ({ value, label: `By ${LABEL_KIND_NAMES[value]}` }));

  return (
    <div className={`${styles.controls} screen-only`}>
      <SearchBox label="Find an aviator" value={filters.search} onChange={filters.setSearch} />
      <ChipSelect
        label="Columns"
        value={columns === 'issued' ? '' : columns}
        choices={VIEWS}
        onChange={setColumns}
      />
      {groups.length > 0 && (
        <ChipSelect
          label="Group"
          value={group ?? ''}
          choices={[{ value: '', label: 'Group' }, ...groups]}
          onChange={setGroup}
        />
      )}
      <ChipSelect
        label="Status"
        value={filters.status}
        choices={[{ value: '', label: 'Status' }, ...statuses]}
        onChange={filters.setStatus}
      />
      <LabelFilters people={aviators} value={filters.labels} onChange={filters.setLabels} />
    </div>
  );
}
