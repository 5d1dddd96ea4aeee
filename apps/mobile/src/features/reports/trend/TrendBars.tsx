import type { PlotSize, TrendLayout } from '@rotorbook/domain';
import Svg, { G, Line, Rect } from 'react-native-svg';

import { seriesColors, useTheme } from '@/theme';

const BLOCK_GAP = 2;

type TrendBarsProps = { layout: TrendLayout; plot: PlotSize };

/** The gridlines and the stacked bars, stretched to the width of their parent. */
export function TrendBars({ layout, plot }: TrendBarsProps) {
  const { colors, scheme } = useTheme();
  const { gridlines, columns, barWidth } = layout;
  return (
    <Svg
      width="100%"
      height={plot.height}
      viewBox={`0 -1 ${plot.width} ${plot.height + 2}`}
      preserveAspectRatio="none"
    >
      {gridlines.map(({ y }) => (
        <Line key={y} x1={0} x2={plot.width} y1={y} y2={y} stroke={colors.hairline} />
      ))}
      {columns.map(({ bar, centre, blocks }) => (
        <G key={bar.title}>
          {blocks.map(({ series, y, height }) => (
            <Rect
              key={series}
              x={centre - barWidth / 2}
              y={y}
              width={barWidth}
              height={Math.max(1, height - BLOCK_GAP)}
              rx={Math.min(3, barWidth / 3)}
              fill={seriesColors[scheme][series]}
            />
          ))}
        </G>
      ))}
    </Svg>
  );
}
