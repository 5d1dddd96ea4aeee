import { formatHours, formatMonth, monthsOf, sumOfTenths, type UnitHours } from '@rotorbook/domain';
import { Link } from 'react-router';

import { useAviatorLink } from '@/store/useAviatorLink';
import { type Column, Table } from '@/ui/Table';

import { Sparkbars } from './Sparkbars';

const MONTH_COLUMNS = 3;

type Props = { hours: UnitHours };
type Row = UnitHours['aviators'][number] & { tenths: number };

export function AviatorHoursTable({ hours: { range, aviators } }: Props) {
  const linkTo = useAviatorLink();
  const rows = aviators
    .map((aviator) => ({ ...aviator, tenths: sumOfTenths(aviator.monthlyTenths) }))
    .sort((a, b) => b.tenths - a.tenths);
  const peak = Math.max(...rows.map(({ monthlyTenths }) => Math.max(...monthlyTenths)));
  const months = monthsOf(range).map((month, index): Column<Row> => ({
    heading: formatMonth(month),
    kind: 'figure',
    cell: (row) => formatHours(row.monthlyTenths[index] ?? 0),
  }));
  const columns: Column<Row>[] = [
    { heading: 'Aviator', cell: (row) => <Link to={linkTo(row)}>{row.name}</Link> },
    {
      heading: 'Month by month',
      cell: (row) => <Sparkbars figures={row.monthlyTenths} peak={peak} />,
    },
    ...months.slice(-MONTH_COLUMNS),
    {
      heading: `${months.length} months`,
      kind: 'figure',
      cell: (row) => <strong>{formatHours(row.tenths)}</strong>,
    },
  ];
  return (
    <Table label="Hours by aviator" columns={columns} rows={rows} keyOf={({ userId }) => userId} />
  );
}
