import {
  type AviatorDetail,
  CATEGORY_LABELS,
  formatHours,
  UNIT_HOUR_CATEGORIES,
} from '@rotorbook/domain';

import { Card } from '@/ui/Card';
import { type Column, Table } from '@/ui/Table';

type Props = Pick<AviatorDetail, 'career'>;
type Row = Props['career'][number];

const COLUMNS: Column<Row>[] = [
  { heading: 'Aircraft', cell: (row) => row.aircraft },
  ...UNIT_HOUR_CATEGORIES.map((category): Column<Row> => ({
    heading: CATEGORY_LABELS[category],
    kind: 'figure',
    cell: (row) => formatHours(row.tenths[category]),
  })),
];

export function CareerCard({ career }: Props) {
  return (
    <Card title="Career hours" note="Includes hours brought forward">
      <Table
        label="Career hours by aircraft"
        columns={COLUMNS}
        rows={career}
        keyOf={(row) => row.aircraft}
      />
    </Card>
  );
}
