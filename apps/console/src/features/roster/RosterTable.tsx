import {
  aviatorStatusLabel,
  describeMostUrgent,
  leadingItem,
  type RosterAviator,
  rosterStatus,
} from '@rotorbook/domain';
import { Link } from 'react-router';

import { useAviatorLink } from '@/store/useAviatorLink';
import { Meter } from '@/ui/Meter';
import { type Column, Table } from '@/ui/Table';

import { LastSync } from './LastSync';
import { StatusPill } from './StatusPill';
import { useRosterOrder } from './useRosterOrder';

type Props = {
  aviators: readonly RosterAviator[];
  /** The one requirement that the aviators have been judged on, if any. */
  topic: string;
};

function statusOf(aviator: RosterAviator) {
  return <StatusPill status={rosterStatus(aviator)} label={aviatorStatusLabel(aviator)} />;
}

function periodHoursOf(aviator: RosterAviator) {
  const item = leadingItem(aviator);
  return item ? <Meter item={item} /> : <span className="caption">–</span>;
}

export function RosterTable({ aviators, topic }: Props) {
  const linkTo = useAviatorLink();
  const { sortOn } = useRosterOrder();
  const columns: Column<RosterAviator>[] = [
    {
      heading: 'Aviator',
      sort: sortOn('name'),
      cell: (aviator) => (
        <>
          <Link to={linkTo(aviator)}>{aviator.name}</Link>
          <p className="caption">{aviator.aircraft.join(', ')}</p>
        </>
      ),
    },
    { heading: 'Status', sort: sortOn('status'), cell: statusOf },
    {
      heading: topic ? 'Requirement' : 'Most urgent',
      cell: (aviator) => (
        <>
          {aviator.items[0]?.title ?? describeMostUrgent(aviator, topic)}
          <p className="caption">{aviator.items[0]?.badge}</p>
        </>
      ),
    },
    ...(aviators.some(leadingItem)
      ? [{ heading: 'Period hours', width: '22%', sort: sortOn('hours'), cell: periodHoursOf }]
      : []),
    {
      heading: 'Last sync',
      sort: sortOn('sync'),
      cell: (aviator) => <LastSync aviator={aviator} />,
    },
  ];
  return (
    <Table label="Aviators" columns={columns} rows={aviators} keyOf={({ userId }) => userId} />
  );
}
