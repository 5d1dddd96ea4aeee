import { buildTrend, formatHours, monthsOf, type UnitHours } from '@rotorbook/domain';
import { barChartOutline } from 'ionicons/icons';
import { lazy } from 'react';

import { EmptyView } from '@/ui/EmptyView';

import { Chart } from './Chart';

const BarPlot = lazy(async () => ({ default: (await import('./BarPlot')).BarPlot }));

type Props = Pick<UnitHours, 'range' | 'aircraft'>;

export function MonthlyChart({ range, aircraft }: Props) {
  const entries = monthsOf(range).flatMap((date, month) =>
    aircraft.map(({ name, monthlyTenths }) => ({
      date,
      key: name,
      tenths: monthlyTenths[month] ?? 0,
    })),
  );
  if (entries.length === 0) {
    return (
      <EmptyView
        icon={barChartOutline}
        title="No hours in these months"
        line="Hours appear here once they are logged and synced."
      />
    );
  }

  const trend = buildTrend(entries, range, (name) => name);
  const legend = trend.series.map((each, place) => ({
    label: `${each.label} ${formatHours(each.tenths)}`,
    color: `var(--series-${place})`,
  }));
  return (
    <Chart legend={legend}>
      <BarPlot label="Hours by month and aircraft" trend={trend} />
    </Chart>
  );
}
