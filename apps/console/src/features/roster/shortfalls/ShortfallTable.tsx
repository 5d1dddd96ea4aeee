import {
  dueDayOf,
  formatDay,
  formatLogged,
  formatMeasured,
  formatShortage,
  type Shortfall,
} from '@rotorbook/domain';
import { Link } from 'react-router';

import { useAviatorLink } from '@/store/useAviatorLink';
import { type Column, Table } from '@/ui/Table';

import { LastSync } from '../LastSync';
import { StatusPill } from '../StatusPill';

type Props = { shortfalls: readonly Shortfall[] };

const DETAILS: Column<Shortfall>[] = [
  {
    heading: 'Requirement',
    cell: ({ item }) => (
      <>
        {item.title}
        <p className="caption">{item.advice}</p>
      </>
    ),
  },
  {
    heading: 'Due',
    cell: ({ item, status, badge }) => (
      <>
        <StatusPill status={status} label={badge} />
        <p className="caption">{dueDayOf(item) ? formatDay(dueDayOf(item)) : 'Now'}</p>
      </>
    ),
  },
  {
    heading: 'Still needed',
    cell: ({ item: { period, missedPeriod } }) =>
      period ? (
        <>
          <strong>
            {missedPeriod
              ? formatShortage(missedPeriod)
              : formatMeasured(period.remainingTenths, period.measure)}
          </strong>
          <p className="caption unbroken">This period {formatLogged(period)}</p>
        </>
      ) : (
        <span className="caption">–</span>
      ),
  },
  { heading: 'Last sync', cell: ({ aviator }) => <LastSync aviator={aviator} /> },
];

export function ShortfallTable({ shortfalls }: Props) {
  const linkTo = useAviatorLink();
  const who: Column<Shortfall> = {
    heading: 'Aviator',
    cell: ({ aviator }) => <Link to={linkTo(aviator)}>{aviator.name}</Link>,
  };
  return (
    <Table
      label="Shortfalls"
      columns={[who, ...DETAILS]}
      rows={shortfalls}
      keyOf={({ key }) => key}
    />
  );
}
