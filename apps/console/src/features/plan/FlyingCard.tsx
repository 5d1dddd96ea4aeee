import {
  countOf,
  type FlyingGroup,
  type FlyingNeed,
  formatHours,
  formatPlannedTime,
  joinWords,
} from '@rotorbook/domain';
import { Link } from 'react-router';

import { useAviatorLink } from '@/store/useAviatorLink';
import { Card } from '@/ui/Card';
import { type Column, Table } from '@/ui/Table';

export function FlyingCard({ group }: { group: FlyingGroup }) {
  const { aircraft, condition, tenths, flights, aviators, needs } = group;
  const linkTo = useAviatorLink();
  const title = `${aircraft} · ${condition}`;
  const amounts = [
    tenths > 0 ? `${formatHours(tenths)} h in total` : '',
    flights > 0 ? `${countOf(flights, 'flight')} of any length` : '',
  ];
  const columns: Column<FlyingNeed>[] = [
    {
      heading: 'Aviator',
      width: '24%',
      cell: ({ aviator }) => <Link to={linkTo(aviator)}>{aviator.name}</Link>,
    },
    {
      heading: 'To fly',
      width: '14%',
      cell: (need) => (
        <>
          <strong>{formatPlannedTime(need)}</strong> {need.position}
        </>
      ),
    },
    { heading: 'For', cell: ({ serves }) => serves },
    {
      heading: 'Labels',
      width: '22%',
      cell: ({ aviator }) => (
        <span className="caption">{aviator.labels.map(({ name }) => name).join(' · ') || '–'}</span>
      ),
    },
  ];
  return (
    <Card
      title={title}
      note={`${joinWords(amounts.filter(Boolean))} · ${countOf(aviators, 'aviator')}`}
    >
      <Table
        label={title}
        columns={columns}
        rows={needs}
        keyOf={({ aviator, position }) => aviator.userId + position}
      />
    </Card>
  );
}
