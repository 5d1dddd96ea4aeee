import type { ProgressPoint } from '@rotorbook/domain';
import { Area, CartesianGrid, ComposedChart, Line, Tooltip, XAxis, YAxis } from 'recharts';

import { CHART, GRID, HOURS_AXIS, PROGRESS_COLORS, TIME_AXIS, TOOLTIP } from './chartStyle';

type Props = { label: string; points: ProgressPoint[] };

const GUIDE = { dot: false, activeDot: false, strokeWidth: 1.5, isAnimationActive: false };

export function ProgressPlot({ label, points }: Props) {
  const { logged, pace, minimum } = PROGRESS_COLORS;
  const labels = new Map(points.map((point) => [point.daysGone, point.label]));
  const labelOf = (daysGone: unknown) => labels.get(Number(daysGone)) ?? '';
  return (
    <ComposedChart {...CHART} data={points} aria-label={label}>
      <CartesianGrid {...GRID} />
      <XAxis
        {...TIME_AXIS}
        type="number"
        dataKey="daysGone"
        domain={[0, 'dataMax']}
        ticks={[...labels.keys()]}
        tickFormatter={labelOf}
        interval="preserveStartEnd"
      />
      <YAxis {...HOURS_AXIS} allowDecimals={false} />
      <Tooltip {...TOOLTIP} labelFormatter={labelOf} cursor={{ stroke: 'var(--hairline)' }} />
      <Line {...GUIDE} name="Minimum" dataKey="minTenths" stroke={minimum} />
      <Line {...GUIDE} name="Even pace" dataKey="paceTenths" stroke={pace} strokeDasharray="5 5" />
      <Area
        name="Logged"
        dataKey="loggedTenths"
        stroke={logged}
        strokeWidth={3}
        fill={logged}
        fillOpacity={0.12}
        dot={{ r: 3, fillOpacity: 1 }}
        isAnimationActive={false}
      />
    </ComposedChart>
  );
}
