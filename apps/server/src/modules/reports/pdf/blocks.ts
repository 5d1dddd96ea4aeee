import { INK, type Paper, type TextStyle } from './paper';

type Figure = { label: string; value: string };

export const HEADING_HEIGHT = 36;

/** Starts a section, on a new page unless `keepWith` points of it fit under the heading. */
export function drawHeading(
  paper: Paper,
  title: string,
  keepWith: number,
  left: number = paper.area.left,
): void {
  paper.reserve(HEADING_HEIGHT + keepWith);
  if (paper.y > paper.area.top) paper.y += HEADING_HEIGHT / 2;
  paper.write(title, left, paper.y, { size: 11, face: 'bold' });
  paper.y += HEADING_HEIGHT / 2;
}

/** The report's headline numbers, across the page. */
export function drawFigures(paper: Paper, figures: readonly Figure[]): void {
  const height = 52;
  const top = paper.y + 14;
  const width = paper.area.width / figures.length;
  paper.draw((doc) =>
    doc.roundedRect(paper.area.left, top, paper.area.width, height, 6).fill(INK.well),
  );
  figures.forEach(({ label, value }, index) => {
    const left = paper.area.left + index * width;
    if (index > 0) paper.draw((doc) => doc.rect(left, top, 1, height).fill(INK.card));
    paper.write(label, left + 10, top + 9, { size: 8, color: INK.textSecondary });
    const style = paper.shrunkToFit(value, width - 14, { size: 16, face: 'bold' });
    paper.write(value, left + 10, top + 22, style);
  });
  paper.y = top + height;
}

/** A paragraph that is measured first, so that room can be kept for it. */
export function measureParagraph(paper: Paper, text: string, size = 8) {
  const style: TextStyle = { size, color: INK.textSecondary };
  const [gap, lineHeight] = [6, size * 1.375];
  const lines = paper.wrap(text, paper.area.width, style);
  const draw = () => {
    paper.y += gap;
    for (const line of lines) {
      paper.reserve(lineHeight);
      paper.write(line, paper.area.left, paper.y, style);
      paper.y += lineHeight;
    }
  };
  return { height: gap + lines.length * lineHeight, draw };
}

export function drawParagraph(paper: Paper, text: string): void {
  measureParagraph(paper, text).draw();
}

/** What a reader must not miss, beside a heavy bar. Nothing is drawn for a blank. */
export function drawWarning(paper: Paper, text: string): void {
  if (text === '') return;
  const style: TextStyle = { size: 8.5, face: 'bold' };
  paper.y += 10;
  for (const line of paper.wrap(text, paper.area.width - 10, style)) {
    paper.reserve(12);
    paper.horizontalLine(paper.area.left, paper.y + 5.5, 3, INK.text, 12.5);
    paper.write(line, paper.area.left + 10, paper.y, style);
    paper.y += 12;
  }
}

/** Stands in for a section that has nothing to show. */
export function drawEmptySection(paper: Paper, message: string): void {
  const height = 56;
  paper.y += 14;
  paper.reserve(height);
  const top = paper.y;
  paper.draw((doc) =>
    doc
      .roundedRect(paper.area.left, top, paper.area.width, height, 6)
      .lineWidth(0.5)
      .stroke(INK.outline),
  );
  paper.write(message, paper.area.left + paper.area.width / 2, top + 22, {
    size: 10,
    align: 'centre',
  });
  paper.y += height;
}
