import type { Trend, TrendBar } from '@rotorbook/domain';
import { Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis } from 'recharts';

import { CHART, GRID, HOURS_AXIS, TIME_AXIS, TOOLTIP } from './chartStyle';

type Props = { label: string; trend: Trend };

export function BarPlot({ label, trend: { bars, series, ticks } }: Props) {
  const shortNames = new Map(bars.map((bar) => [bar.title, bar.label]));
  return (
    <BarChart {...CHART} data={bars} aria-label={label} maxBarSize={52} barCategoryGap="16%">
      <CartesianGrid {...GRID} />
      <XAxis
        {...TIME_AXIS}
        dataKey="title"
        interval="equidistantPreserveStart"
        tickFormatter={(title: string) => shortNames.get(title) ?? title}
      />
      <YAxis {...HOURS_AXIS} ticks={ticks} domain={[0, Math.max(...ticks)]} />
      <Tooltip {...TOOLTIP} cursor={{ fill: 'var(--hover)' }} />
      {series.map((each, place) => (
        <Bar
          key={place}
          name={each.label}
          dataKey={(bar: TrendBar) => bar.parts[place]}
          stackId="hours"
          fill={`var(--series-${place})`}
          stroke="var(--card)"
          strokeWidth={1.5}
          radius={4}
          isAnimationActive={false}
        />
      ))}
    </BarChart>
  );
}
