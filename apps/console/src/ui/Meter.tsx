import { formatHours, percentOf } from '@rotorbook/domain';

import styles from './Meter.module.css';

type Props = { loggedTenths: number; minTenths: number; paceTenths: number };

/** Hours against a minimum, with a notch where an even pace would be. */
export function Meter({ loggedTenths, minTenths, paceTenths }: Props) {
  const share = (part: number) => `${Math.min(100, percentOf(part, minTenths))}%`;
  return (
    <div className={styles.meter}>
      <span className="caption">
        {formatHours(loggedTenths)} of {formatHours(minTenths)}
      </span>
      <div aria-hidden className={styles.track}>
        <div className={styles.fill} style={{ width: share(loggedTenths) }} />
        {loggedTenths < minTenths && (
          <div title="Even pace" className={styles.pace} style={{ left: share(paceTenths) }} />
        )}
      </div>
    </div>
  );
}
