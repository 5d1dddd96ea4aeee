import { formatCount } from '../text/text.format';
import type { PlotSize, Trend, TrendLayout } from './trend.types';

const BAR_SHARE_OF_SLOT = 0.66;
const MAX_BAR_WIDTH = 44;

/** Places a trend in a plot, for the screen and the PDF alike. An axis label needs `labelWidth`. */
export function layOutTrend(
  { unit, bars, ticks }: Trend,
  { width, height }: PlotSize,
  labelWidth: number,
): TrendLayout {
  const scale = height / Math.max(...ticks);
  const slotWidth = width / bars.length;
  const labelEvery = Math.ceil(labelWidth / slotWidth);
  const yearAt = (index: number) => bars[index]?.range.start.slice(0, 4) ?? null;
  return {
    gridlines: ticks.map((tick) => ({ y: height - tick * scale, label: formatCount(tick / 10) })),
    slotWidth,
    barWidth: Math.min(slotWidth * BAR_SHARE_OF_SLOT, MAX_BAR_WIDTH),
    columns: bars.map((bar, index) => {
      let top = height;
      const blocks = bar.parts.flatMap((tenths, series) => {
        top -= tenths * scale;
        return tenths > 0 ? [{ series, y: top, height: tenths * scale }] : [];
      });
      const label = index % labelEvery === 0 ? bar.label : null;
      const opensYear = label && unit === 'month' && yearAt(index) !== yearAt(index - labelEvery);
      const year = opensYear ? yearAt(index) : null;
      return { bar, centre: (index + 0.5) * slotWidth, label, year, blocks };
    }),
  };
}
