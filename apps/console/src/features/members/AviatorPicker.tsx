import {
  findByName,
  formatCount,
  type MemberLabel,
  readLabelKeys,
  sortBySurname,
  withLabels,
} from '@rotorbook/domain';
import { useState } from 'react';

import { Checkbox } from '@/ui/Checkbox';
import { Layout } from '@/ui/Layout';
import { SearchBox } from '@/ui/SearchBox';

import styles from './AviatorPicker.module.css';
import { LabelFilters } from './LabelFilters';

const MOST_LISTED = 200;

export type Pickable = { userId: string; name: string; labels: MemberLabel[] };

type Props = {
  aviators: readonly Pickable[];
  chosen: ReadonlySet<string>;
  onChange: (chosen: Set<string>) => void;
};

export function AviatorPicker({ aviators, chosen, onChange }: Props) {
  const [search, setSearch] = useState('');
  const [labels, setLabels] = useState('');
  const found = sortBySurname(findByName(withLabels(aviators, readLabelKeys(labels)), search));

  function choose(some: readonly Pickable[], wanted: boolean) {
    const next = new Set(chosen);
    for (const { userId } of some) next[wanted ? 'add' : 'delete'](userId);
    onChange(next);
  }

  return (
    <>
      <Layout as="row">
        <SearchBox label="Find an aviator" value={search} onChange={setSearch} />
        <LabelFilters people={aviators} value={labels} onChange={setLabels} />
      </Layout>
      <div role="group" aria-label="Aviators" className={styles.picker}>
        <div className={styles.head}>
          <Checkbox
            label={found.length > 0 ? `All ${formatCount(found.length)} listed` : 'Nobody matches'}
            checked={found.length > 0 && found.every(({ userId }) => chosen.has(userId))}
            onChange={(event) => choose(found, event.target.checked)}
          />
          <span className="caption">{formatCount(chosen.size)} chosen</span>
        </div>
        <div className={styles.list}>
          {found.slice(0, MOST_LISTED).map((aviator) => (
            <Checkbox
              key={aviator.userId}
              label={aviator.name}
              note={aviator.labels.map(({ name }) => name).join(' · ')}
              checked={chosen.has(aviator.userId)}
              onChange={(event) => choose([aviator], event.target.checked)}
            />
          ))}
          {found.length > MOST_LISTED && (
            <p className="caption">
              Search or filter to see the other {formatCount(found.length - MOST_LISTED)}.
            </p>
          )}
        </div>
      </div>
    </>
  );
}

/** For a picker that starts with those who have something, and gives or takes it by their ticks. */
export function tickChanges(
  aviators: readonly Pickable[],
  held: ReadonlySet<string>,
  chosen: ReadonlySet<string>,
) {
  const ids = aviators.map(({ userId }) => userId);
  return {
    added: ids.filter((id) => chosen.has(id) && !held.has(id)),
    removed: ids.filter((id) => held.has(id) && !chosen.has(id)),
  };
}
