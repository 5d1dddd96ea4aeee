import {
  countOf,
  formatHours,
  percentOf,
  RECENT_DAYS,
  sumOfTenths,
  type UnitsOverview,
} from '@rotorbook/domain';
import { Link } from 'react-router';

import { MonthlyChart, Sparkbars } from '@/features/hours';
import { ReadinessHero } from '@/features/roster';
import { useJudgedDay } from '@/store/useJudgedDay';
import { Card } from '@/ui/Card';
import { type Column, Table } from '@/ui/Table';

import { StatusBar } from './StatusBar';

type Props = { overview: UnitsOverview };
type Row = UnitsOverview['units'][number];

function hoursOf(tenths: number, { aviators }: Row) {
  return (
    <>
      <strong>{formatHours(tenths)} h</strong>
      {aviators > 0 && <p className="caption">{formatHours(Math.round(tenths / aviators))} each</p>}
    </>
  );
}

export function UnitsBoard({ overview: { all, units, range, aircraft } }: Props) {
  const { linkTo } = useJudgedDay();
  const peak = Math.max(...units.flatMap((unit) => unit.monthlyTenths));
  const columns: Column<Row>[] = [
    {
      heading: 'Unit',
      cell: (unit) => (
        <>
          <Link to={linkTo(`/units/${unit.id}`)}>{unit.name}</Link>
          <p className="caption">{countOf(unit.aviators, 'aviator')}</p>
        </>
      ),
    },
    {
      heading: 'Good',
      cell: ({ counts, aviators }) => (
        <strong>{aviators > 0 ? `${percentOf(counts.green, aviators)}%` : '–'}</strong>
      ),
    },
    { heading: 'Readiness', cell: ({ counts }) => <StatusBar counts={counts} /> },
    {
      heading: `Last ${RECENT_DAYS} days`,
      kind: 'figure',
      cell: (unit) => hoursOf(unit.recentTenths, unit),
    },
    {
      heading: '12 months',
      kind: 'figure',
      cell: (unit) => hoursOf(sumOfTenths(unit.monthlyTenths), unit),
    },
    {
      heading: 'Month by month',
      cell: (unit) => <Sparkbars figures={unit.monthlyTenths} peak={peak} />,
    },
  ];
  return (
    <>
      <ReadinessHero counts={all.counts} recentTenths={all.recentTenths} />
      <Card
        title="Unit by unit"
        note="An aviator in two units is in both rows, and counts once in the figures above and below"
      >
        <Table label="Units compared" columns={columns} rows={units} keyOf={({ id }) => id} />
      </Card>
      <Card title="Total hours by month" note="All units together">
        <MonthlyChart range={range} aircraft={aircraft} />
      </Card>
    </>
  );
}
