import {
  BEHIND_PACE,
  type BoardAviator,
  type BoardColumn,
  type BoardLayout,
  type ItemTone,
  rosterStatus,
  rosterStatusLabel,
  shownCell,
  type Status,
} from '@rotorbook/domain';
import { statusSwatches } from '@rotorbook/theme';
import { INK, type Paper, type TextStyle } from '../../reports/pdf/paper';
import { drawStatusMark } from '../../reports/pdf/statusMark';
import { batchesOf } from '../batches';

const AVIATORS_A_PAGE = 35;
const MOST_COLUMNS_A_PAGE = 12;
const NAME_WIDTH = 108;
const ROW_HEIGHT = 12.5;
const HEADING_LINES = 4;
const HEADING_LINE_HEIGHT = 7.5;
const MARK_SCALE = 0.6;

const CELL: TextStyle = { size: 6.2 };
const NAME: TextStyle = { size: 7, face: 'bold' };
const HEADING: TextStyle = { size: 6, face: 'bold', color: INK.textSecondary };

export const TONE_NAMES: Record<ItemTone, string> = {
  green: rosterStatusLabel('green'),
  behind: BEHIND_PACE,
  amber: rosterStatusLabel('amber'),
  red: 'Expired or missed',
  grey: rosterStatusLabel('grey'),
  unconfirmed: rosterStatusLabel('unconfirmed'),
};

/** An arrow down and an empty ring, which a photocopy tells from the four statuses. */
const OUTLINES = {
  behind: 'M0 -4V4M-3.6 0.6L0 4.2L3.6 0.6',
  unconfirmed: 'M-4 0A4 4 0 1 0 4 0A4 4 0 1 0 -4 0Z',
};

const isStatus = (tone: ItemTone): tone is Status => !(tone in OUTLINES);

function drawMark(paper: Paper, tone: ItemTone, x: number, y: number): void {
  paper.draw((doc) => doc.save().translate(x, y).scale(MARK_SCALE));
  if (isStatus(tone)) drawStatusMark(paper, tone, 0, 0);
  else
    paper.draw((doc) => doc.path(OUTLINES[tone]).lineWidth(1.5).lineCap('round').stroke(INK.text));
  paper.draw((doc) => doc.restore());
}

function linesOf(paper: Paper, text: string, width: number, style: TextStyle, most = 1): string[] {
  const lines = paper.wrap(text, width, style);
  return lines
    .slice(0, most)
    .map((line, index) => (index === most - 1 && lines.length > most ? `${line}…` : line));
}

/** A long name is set smaller, since cutting it short would lose the surname. */
function writeToFit(
  paper: Paper,
  text: string,
  x: number,
  middle: number,
  width: number,
  style: TextStyle,
): void {
  const size = Math.max(
    4.5,
    Math.min(style.size, (style.size * (width - 0.5)) / paper.widthOf(text, style)),
  );
  const [line = ''] = linesOf(paper, text, width, { ...style, size });
  paper.write(line, x, middle - size * 0.6, { ...style, size });
}

function drawLegend(paper: Paper): void {
  const style: TextStyle = { size: 7, color: INK.textSecondary };
  let x = paper.area.right;
  for (const [tone, name] of Object.entries(TONE_NAMES).reverse()) {
    x -= paper.widthOf(name, style);
    paper.write(name, x, paper.y + 3, style);
    drawMark(paper, tone as ItemTone, x - 6, paper.y + 7.3);
    x -= 20;
  }
}

function drawRow(
  paper: Paper,
  aviator: BoardAviator,
  columns: readonly BoardColumn[],
  width: number,
): void {
  const { left } = paper.area;
  const top = paper.y;
  const middle = top + ROW_HEIGHT / 2;
  drawMark(paper, rosterStatus(aviator), left + 4, middle);
  writeToFit(paper, aviator.name, left + 10, middle, NAME_WIDTH - 12, NAME);
  columns.forEach((column, index) => {
    const cell = shownCell(aviator, column);
    if (!cell) return;
    const x = left + NAME_WIDTH + index * width;
    const { tint } = statusSwatches.light[isStatus(cell.tone) ? cell.tone : 'grey'];
    paper.draw((doc) => doc.rect(x, top + 0.7, width - 1, ROW_HEIGHT - 1.4).fill(tint));
    drawMark(paper, cell.tone, x + 4.8, middle);
    writeToFit(paper, cell.figure || cell.label, x + 9.6, middle, width - 11, CELL);
  });
  paper.y += ROW_HEIGHT;
  paper.horizontalLine(left, paper.y, paper.area.width);
}

function drawPage(
  paper: Paper,
  title: string,
  aviators: readonly BoardAviator[],
  columns: readonly BoardColumn[],
): void {
  paper.turnPage();
  const { left } = paper.area;
  const width = Math.min(110, (paper.area.width - NAME_WIDTH) / columns.length);
  writeToFit(paper, title, left, paper.y + 7, 330, { size: 11, face: 'bold' });
  drawLegend(paper);

  paper.y += 22 + HEADING_LINES * HEADING_LINE_HEIGHT;
  const writeHeading = (text: string, x: number) =>
    linesOf(paper, text, width - 2, HEADING, HEADING_LINES)
      .reverse()
      .forEach((line, above) =>
        paper.write(line, x, paper.y - 2 - (above + 1) * HEADING_LINE_HEIGHT, HEADING),
      );
  writeHeading('Aviator', left);
  columns.forEach((column, index) => writeHeading(column.title, left + NAME_WIDTH + index * width));
  paper.horizontalLine(left, paper.y, paper.area.width, INK.text);
  for (const aviator of aviators) drawRow(paper, aviator, columns, width);
}

/** Each group starts a page. Columns that do not fit go on the next, with the same aviators. */
export function drawBoard(paper: Paper, { columns, groups }: BoardLayout): void {
  if (columns.length === 0) return;
  const pagesAcross = Math.ceil(columns.length / MOST_COLUMNS_A_PAGE);
  const across = [...batchesOf(columns, Math.ceil(columns.length / pagesAcross))];
  for (const { name, people } of groups) {
    for (const aviators of batchesOf(people, AVIATORS_A_PAGE)) {
      across.forEach((some, part) => {
        const title = ['Board', name, pagesAcross > 1 && `part ${part + 1} of ${across.length}`];
        drawPage(paper, title.filter(Boolean).join(' · '), aviators, some);
      });
    }
  }
}
