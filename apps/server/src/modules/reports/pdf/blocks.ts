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
    paper.write(value, left + 10, top + 22, { size: 16, face: 'bold' });
  });
  paper.y = top + height;
}

export function drawParagraph(paper: Paper, text: string): void {
  const style: TextStyle = { size: 8, color: INK.textSecondary };
  paper.y += 6;
  for (const line of paper.wrap(text, paper.area.width, style)) {
    paper.reserve(11);
    paper.write(line, paper.area.left, paper.y, style);
    paper.y += 11;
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
