import { formatHours, layOutTrend, legendOf, type FlightTrend } from '@rotorbook/domain';
import { seriesColors } from '@rotorbook/theme';

import { drawHeading } from './blocks';
import { INK, type Paper, type TextStyle } from './paper';

type Box = { x: number; y: number; width: number; height: number };

const AXIS_WIDTH = 24;
const PLOT_HEIGHT = 112;
const LABEL_WIDTH = 24;
const SMALL: TextStyle = { size: 7, color: INK.textSecondary };

// In black and white the first two series are dark and light. The rest are told apart by hatching,
// which leans, stands upright or crosses.
const HATCHING: readonly number[][] = [[], [], [1], [0], [1, -1]];

function fillSeries(paper: Paper, series: number, { x, y, width, height }: Box, opacity = 1): void {
  paper.draw((doc) => {
    doc.save().rect(x, y, width, height).clip();
    doc.rect(x, y, width, height).fillOpacity(opacity).fill(seriesColors.light[series]);
    for (const lean of HATCHING[series] ?? []) {
      for (let foot = x - height; foot < x + width + height; foot += 3.5) {
        doc.moveTo(foot, y + height).lineTo(foot + lean * height, y);
      }
      doc.lineWidth(0.7).stroke(INK.card);
    }
    doc.restore();
  });
}

function drawLegend(paper: Paper, trend: FlightTrend): void {
  const style: TextStyle = { size: 8 };
  const left = paper.area.left + AXIS_WIDTH;
  let x = left;
  legendOf(trend, trend.focus).forEach(({ label, tenths }, index) => {
    const lines = paper.wrap(
      `${label} · ${formatHours(tenths)}`,
      paper.area.right - left - 14,
      style,
    );
    const width = 14 + Math.max(...lines.map((line) => paper.widthOf(line, style)));
    if (x > left && x + width > paper.area.right) [x, paper.y] = [left, paper.y + 14];
    fillSeries(paper, index, { x, y: paper.y, width: 10, height: 10 });
    lines.forEach((line, below) => paper.write(line, x + 14, paper.y + below * 11, style));
    paper.y += (lines.length - 1) * 11;
    x += width + 16;
  });
  paper.y += 10;
}

export function drawTrendChart(paper: Paper, trend: FlightTrend): void {
  const title = `${trend.unit === 'month' ? 'Monthly' : 'Yearly'} hours by aircraft`;
  const setting = trend.focus ? `, ${trend.focus.title} against the months before` : '';
  const plot = { width: paper.area.width - AXIS_WIDTH, height: PLOT_HEIGHT };
  drawHeading(paper, title + setting, plot.height + 60);
  const layout = layOutTrend(trend, plot, LABEL_WIDTH);
  const [left, top] = [paper.area.left + AXIS_WIDTH, paper.y + 10];

  for (const { y, label } of layout.gridlines) {
    paper.horizontalLine(left, top + y, plot.width);
    paper.write(label, left - 6, top + y - 4, { ...SMALL, align: 'right' });
  }
  for (const { bar, centre, label, year, blocks } of layout.columns) {
    const [middle, width] = [left + centre, layout.barWidth];
    const opacity = trend.focus && bar !== trend.focus ? 0.4 : 1;
    for (const { series, y, height } of blocks) {
      fillSeries(paper, series, { x: middle - width / 2, y: top + y, width, height }, opacity);
      paper.horizontalLine(middle - width / 2, top + y, width, INK.card);
    }
    const peak = blocks.at(-1);
    if (peak && layout.slotWidth >= LABEL_WIDTH) {
      paper.write(formatHours(bar.tenths), middle, top + peak.y - 10, { size: 7, align: 'centre' });
    }
    if (label) paper.write(label, middle, top + plot.height + 4, { ...SMALL, align: 'centre' });
    if (year) paper.write(year, middle, top + plot.height + 13, { ...SMALL, align: 'centre' });
  }
  paper.horizontalLine(left, top + plot.height, plot.width, INK.outline);
  paper.y = top + plot.height + 28;
  drawLegend(paper, trend);
}
