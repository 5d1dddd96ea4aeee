import { formatDay, type Day } from '@rotorbook/domain';

import { INK, type Paper, type TextStyle } from './paper';

type Letterhead = {
  title: string;
  /** Whom it is about: an aviator's rank and name, or a unit. */
  subject: string;
  /** The days that the report speaks of. */
  dates: string;
  madeOn: Day;
  /** For the foot of each page, where it is not one aviator's record. */
  disclaimer?: string;
};

const DISCLAIMER = 'A personal record kept by the aviator. It is not an official flight record.';
const SMALL: TextStyle = { size: 7.5, color: INK.textSecondary };
const NAME: TextStyle = { size: 22, face: 'bold' };
const LONG_NAME: TextStyle = { ...NAME, size: 15 };
const MARK_SIZE = 20;

function drawMark(doc: PDFKit.PDFDocument, x: number, y: number): void {
  doc.roundedRect(x, y, MARK_SIZE, MARK_SIZE, 5).fill(INK.hero).save();
  doc.translate(x + MARK_SIZE / 2, y + MARK_SIZE / 2).rotate(20);
  for (let blade = 0; blade < 4; blade++) {
    doc.rotate(90).roundedRect(1.5, -0.6, 5.4, 1.2, 0.6).fill(INK.onHero);
  }
  doc.circle(0, 0, 0.9).lineWidth(0.6).stroke(INK.onHero);
  doc.circle(0, 0, 7.5).lineWidth(0.4).stroke(INK.onHeroSecondary).restore();
}

/** The top of the first page. */
export function drawMasthead(paper: Paper, { title, subject, dates, madeOn }: Letterhead): void {
  const brand: TextStyle = { size: 11, face: 'bold', align: 'right' };
  const markLeft = paper.area.right - paper.widthOf('Rotorbook', brand) - MARK_SIZE - 6;
  paper.write('Rotorbook', paper.area.right, 41, brand);
  paper.draw((doc) => drawMark(doc, markLeft, 38));

  paper.write(title, paper.area.left, 41, { size: 11, face: 'bold', color: INK.actionText });
  paper.y = 57;
  const width = markLeft - paper.area.left - 8;
  const name = paper.wrap(subject, width, NAME).length > 1 ? LONG_NAME : NAME;
  for (const line of paper.wrap(subject, width, name)) {
    paper.write(line, paper.area.left, paper.y, name);
    paper.y += name.size + 6;
  }
  paper.write(dates, paper.area.left, paper.y + 1, { size: 10 });
  const made = `Prepared ${formatDay(madeOn)}`;
  paper.write(made, paper.area.right, paper.y + 2, { ...SMALL, size: 9, align: 'right' });
  paper.y += 24;
  paper.horizontalLine(paper.area.left, paper.y, paper.area.width, INK.text, 1.5);
}

/** The foot of every page, and the head of all but the first. */
export function stampPage(paper: Paper, letterhead: Letterhead, page: number, count: number): void {
  const { title, subject, dates, madeOn, disclaimer = DISCLAIMER } = letterhead;
  if (page > 1) {
    const bold: TextStyle = { size: 8, face: 'bold' };
    const nameLines = paper.wrap(subject, 340, bold).reverse();
    nameLines.forEach((line, above) => paper.write(line, paper.area.left, 38 - above * 10, bold));
    paper.write(`${title} · ${dates}`, paper.area.right, 38, { ...SMALL, size: 8, align: 'right' });
  }
  const { left, right, width, bottom } = paper.area;
  paper.horizontalLine(left, bottom + 12, width);
  paper.write(`${disclaimer} Prepared ${formatDay(madeOn)}.`, left, bottom + 18, SMALL);
  paper.write(`Page ${page} of ${count}`, right, bottom + 18, { ...SMALL, align: 'right' });
}
