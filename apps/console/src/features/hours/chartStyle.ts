import { formatHours } from '@rotorbook/domain';

export const CHART = {
  responsive: true,
  width: '100%',
  height: '100%',
  margin: { top: 8, right: 16 },
} as const;

export const GRID = { vertical: false, stroke: 'var(--hairline)' };

const AXIS = { axisLine: false, tickLine: false, tick: { fill: 'var(--text-secondary)' } };

export const TIME_AXIS = { ...AXIS, height: 'auto', tickMargin: 6 } as const;

export const HOURS_AXIS = {
  ...AXIS,
  width: 'auto',
  tickFormatter: (tenths: number) => formatHours(tenths).replace(/\.0$/, ''),
} as const;

export const TOOLTIP = {
  isAnimationActive: false,
  separator: ': ',
  formatter: (tenths: unknown) => `${formatHours(Number(tenths))} h`,
  labelStyle: { fontWeight: 700 },
  itemStyle: { padding: 0, color: 'var(--text)' },
  contentStyle: {
    border: '1px solid var(--hairline)',
    borderRadius: 'var(--corner-control)',
    backgroundColor: 'var(--card)',
    boxShadow: 'var(--shadow-hero)',
  },
};

export const PROGRESS_COLORS = {
  logged: 'var(--series-0)',
  pace: 'var(--outline)',
  minimum: 'var(--text)',
};
