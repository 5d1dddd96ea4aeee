import { INCOMPLETE_MARK } from '@rotorbook/domain';

import type { Paper } from './paper';
import type { Table } from './table';
import { FIGURE_PADDING, type Row } from './tableRows';

type Fit = {
  /** The rows that hold each column's widest figure. */
  widest: readonly Row[];
  /** What the one text column without a width must be left. */
  leastTextWidth: number;
  largestSize: number;
};

/** Of any room that is left over, the share that goes between the figures. */
const SPARE_TO_FIGURES = 0.7;

/**
 * Makes each column of figures just wide enough, in the largest type at which they all fit. The
 * widths of text are given for `largestSize`, and shrink with the type.
 */
export function fitted(paper: Paper, table: Table, fit: Fit): Table {
  const emWidths = table.columns.map(({ heading, figures, width = fit.leastTextWidth }, index) => {
    if (!figures) return (width - FIGURE_PADDING) / fit.largestSize;
    const cells = fit.widest.map((row) => row.cells[index]?.replace(INCOMPLETE_MARK, '') ?? '');
    const texts = [...heading.split('\n'), ...cells];
    return Math.max(...texts.map((text) => paper.widthOf(text, { size: 1, face: 'bold' })));
  });
  const room = paper.area.width - table.columns.length * FIGURE_PADDING;
  const ems = emWidths.reduce((sum, width) => sum + width);
  const size = Math.min(fit.largestSize, room / ems);
  const figureCount = table.columns.filter(({ figures }) => figures).length;
  const air = (SPARE_TO_FIGURES * (room - ems * size)) / figureCount;
  const columns = table.columns.map((column, index) => {
    const width = (emWidths[index] ?? 0) * size + FIGURE_PADDING;
    if (column.figures) return { ...column, width: width + air };
    return column.width ? { ...column, width } : column;
  });
  return { ...table, columns, size, tight: true };
}
