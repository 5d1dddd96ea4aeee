import {
  type Board,
  type Day,
  formatDay,
  type LabelKind,
  layOutBoard,
  type RosterAviator,
} from '@rotorbook/domain';
import { drawEmptySection } from '../../reports/pdf/blocks';
import { drawMasthead, stampPage } from '../../reports/pdf/letterhead';
import { Paper } from '../../reports/pdf/paper';
import { drawBoard } from './boardPages';
import { drawCounts, drawOutlook } from './summaryPages';

type Brief = {
  subject: string;
  madeOn: Day;
  day: Day;
  group?: LabelKind;
  board: Board;
  aviators: RosterAviator[];
};

export function drawBrief({
  subject,
  madeOn,
  day,
  group,
  board,
  aviators,
}: Brief): Promise<Uint8Array> {
  const letterhead = {
    title: 'Commander’s brief',
    subject,
    dates: `Status on ${formatDay(day)}${day > madeOn ? ', if nobody flies before then' : ''}`,
    madeOn,
    disclaimer:
      'From the aviators’ own logbooks, as last synced. It is not an official flight record.',
  };
  const paper = new Paper(
    { Title: `${letterhead.title} · ${subject}`, Creator: 'Rotorbook' },
    'landscape',
  );
  drawMasthead(paper, letterhead);
  if (aviators.length === 0) drawEmptySection(paper, 'There are no aviators to report on.');
  else {
    const layout = layOutBoard(board, { group });
    drawCounts(paper, aviators, layout);
    drawBoard(paper, layout);
    drawOutlook(paper, aviators);
  }
  return paper.finish((page, count) => stampPage(paper, letterhead, page, count));
}
