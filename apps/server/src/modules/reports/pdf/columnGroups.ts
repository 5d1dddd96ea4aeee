import { INK, type Paper } from './paper';
import { columnWidths, type Band, type Grid } from './tableRows';

type Span = { name: string; left: number; right: number };

function spansOf(grid: Grid): Span[] {
  const spans: Span[] = [];
  let right = grid.left;
  columnWidths(grid).forEach((width, index) => {
    const [name, last] = [grid.columns[index]?.group, spans.at(-1)];
    right += width;
    if (!name) return;
    if (last && grid.columns[index - 1]?.group === name) last.right = right;
    else spans.push({ name, left: right - width, right });
  });
  return spans;
}

/** The line of headings over a table's grouped columns, and the rules that run down beside them. */
export function columnGroups(paper: Paper, grid: Grid) {
  const spans = spansOf(grid);
  const size = Math.min(7, grid.size);
  const draw = (top: number) => {
    for (const { name, left, right } of spans) {
      paper.write(name, (left + right) / 2, top + 1, { size, face: 'bold', align: 'centre' });
    }
  };
  const edges = new Set(spans.flatMap(({ left, right }) => [left, right]));
  const drawRules = (top: number, bottom: number) => {
    for (const x of edges)
      paper.draw((doc) => doc.rect(x, top, 0.3, bottom - top).fill(INK.outline));
  };
  const headings: Band[] = spans.length > 0 ? [{ height: size * 1.35, draw }] : [];
  return { headings, drawRules };
}
