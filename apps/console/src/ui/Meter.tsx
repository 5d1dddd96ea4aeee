import { describeItemPeriods, percentOf, type RosterItem } from '@rotorbook/domain';

import styles from './Meter.module.css';

type Props = { item: RosterItem };

/** A minimum's open period, with a notch where an even pace would be. */
export function Meter({ item }: Props) {
  if (!item.period) return null;
  const { loggedTenths, minTenths, paceTenths } = item.period;
  const share = (part: number) => `${Math.min(100, percentOf(part, minTenths))}%`;
  return (
    <div className={styles.meter}>
      <span className="caption">{describeItemPeriods(item)}</span>
      <div aria-hidden className={styles.track}>
        <div className={styles.fill} style={{ width: share(loggedTenths) }} />
        {loggedTenths < minTenths && (
          <div title="Even pace" className={styles.pace} style={{ left: share(paceTenths) }} />
        )}
      </div>
    </div>
  );
}
