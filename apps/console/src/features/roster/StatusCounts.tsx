import { formatCount, type RosterStatus, rosterStatusLabel } from '@rotorbook/domain';

import { Icon } from '@/ui/Icon';

import styles from './StatusCounts.module.css';
import { STATUS_ICONS } from './statusIcons';

export const COUNT_ORDER: RosterStatus[] = ['green', 'amber', 'red', 'grey', 'unconfirmed'];

type Props = {
  counts: Record<RosterStatus, number>;
  /** Makes each count a switch that shows only its aviators. */
  filter?: { status: string; setStatus: (status: string) => void };
};

export function StatusCounts({ counts, filter }: Props) {
  const shown = COUNT_ORDER.filter((status) => status !== 'unconfirmed' || counts[status] > 0);
  return (
    <ul className={styles.counts}>
      {shown.map((status) => {
        const pressed = filter?.status === status;
        const face = (
          <>
            <strong>{formatCount(counts[status])}</strong>{' '}
            <span className={styles.label}>
              <Icon icon={STATUS_ICONS[status]} />
              {rosterStatusLabel(status)}
            </span>
          </>
        );
        return (
          <li key={status} data-tone={status}>
            {filter ? (
              <button
                type="button"
                aria-pressed={pressed}
                className={styles.count}
                onClick={() => filter.setStatus(pressed ? '' : status)}
              >
                {face}
              </button>
            ) : (
              <div className={styles.count}>{face}</div>
            )}
          </li>
        );
      })}
    </ul>
  );
}
