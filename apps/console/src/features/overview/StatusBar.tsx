import { formatRosterCount, type UnitFigures } from '@rotorbook/domain';

import { COUNT_ORDER, StatusPill } from '@/features/roster';

import styles from './StatusBar.module.css';

type Props = Pick<UnitFigures, 'counts'>;

export function StatusBar({ counts }: Props) {
  const present = COUNT_ORDER.filter((status) => counts[status] > 0);
  if (present.length === 0) return <span className="caption">No aviators yet</span>;
  return (
    <>
      <div aria-hidden className={styles.bar}>
        {present.map((status) => (
          <span key={status} data-tone={status} style={{ flexGrow: counts[status] }} />
        ))}
      </div>
      <div className={styles.pills}>
        {present.map((status) => (
          <StatusPill key={status} status={status} label={formatRosterCount(counts, status)} />
        ))}
      </div>
    </>
  );
}
