import type { Status } from '@rotorbook/domain';
import { statusSwatches } from '@rotorbook/theme';

import { INK, type Paper } from './paper';

const DISC = 'M-5 0A5 5 0 1 0 5 0A5 5 0 1 0 -5 0Z';

// Each status has an outline of its own, so that a photocopy still tells them apart.
const SIGNS: Record<Status, { shape: string; symbol: string }> = {
  green: { shape: DISC, symbol: 'M-2.3 0.2L-0.7 1.9L2.4 -1.7' },
  amber: { shape: 'M0 -5.5L5.8 4.6H-5.8Z', symbol: 'M0 -1.7V0.7M0 2.8V2.9' },
  red: { shape: 'M-4.7 -4.7H4.7V4.7H-4.7Z', symbol: 'M-2 -2L2 2M2 -2L-2 2' },
  grey: { shape: DISC, symbol: 'M-2.2 0H2.2' },
};

export function drawStatusMark(paper: Paper, status: Status, x: number, y: number): void {
  const { shape, symbol } = SIGNS[status];
  paper.draw((doc) => {
    doc.save().translate(x, y);
    doc.path(shape).fill(statusSwatches.light[status].text);
    doc.path(symbol).lineWidth(1.2).lineCap('round').lineJoin('round').stroke(INK.card);
    doc.restore();
  });
}
