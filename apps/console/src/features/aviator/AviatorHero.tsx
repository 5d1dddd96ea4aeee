import {
  type AviatorDetail,
  aviatorStatusLabel,
  describeLastSync,
  formatHours,
  isSyncStale,
  leadingItem,
  rosterStatus,
  sumOfTenths,
  formatStatusCounts,
} from '@rotorbook/domain';

import { STATUS_ICONS } from '@/features/roster';
import { Hero } from '@/ui/Hero';
import { Icon } from '@/ui/Icon';

import styles from './AviatorHero.module.css';

type Props = { aviator: AviatorDetail };

export function AviatorHero({ aviator }: Props) {
  const { items, career } = aviator;
  const status = rosterStatus(aviator);
  const minimum = leadingItem(aviator);
  const figures = [
    {
      value: formatHours(sumOfTenths(career.map(({ tenths }) => tenths.total))),
      unit: 'h',
      label: 'Career total',
    },
    { value: describeLastSync(aviator), label: 'Last sync' },
  ];
  if (minimum?.period) {
    const { loggedTenths, minTenths } = minimum.period;
    figures.unshift({
      value: formatHours(loggedTenths),
      unit: minTenths > 0 ? `of ${formatHours(minTenths)}` : 'h, none required',
      label: `${minimum.title} this period`,
    });
  }
  return (
    <Hero label="Summary" figures={figures}>
      <p data-tone={status} className={styles.status}>
        <strong>
          <Icon icon={STATUS_ICONS[status]} />
          {aviatorStatusLabel(aviator)}
        </strong>
        {items.length > 0 ? formatStatusCounts({ lines: items }) : 'No requirements yet'}
        {isSyncStale(aviator) && ' at last sync'}
      </p>
    </Hero>
  );
}
