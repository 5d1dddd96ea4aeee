import { CREW_LINES, readEach, SLICES_PER_LINE, type FormBlock } from './form.types';
import type { Word } from './pageWords';

/** Points on the full-size form: left and right from its edge, bottom from the block's NAME caption. */
type Box = readonly [left: number, right: number, bottom: number];

const BOX_HEIGHT = 14.5;
const CAPTION_X = { NAME: 78.6, RANK: 158.3, PID: 229.2, MISSION: 40.8 };
const MISSION_RISE = 91.3;
const CAPTION_SLACK = 8;

const SERIAL_CAPTION: Box = [140, 240, 162];
const HEADER = { date: [30, 140, 147], tail: [140, 241, 147], aircraft: [241, 342, 147] } as const;
const CELLS = {
  flightNumber: [78, 133, 131.5],
  takeoff: [87, 146, 101.5],
  blockHours: [276, 314, 101.5],
  mission: [104, 140, 85.5],
  hoist: [205, 288, 26],
} as const;
const NAME: Box = [30, 144, -21.5];
const SLICE = {
  duty: [269, 291.2],
  condition: [291.2, 309.2],
  hours: [309.2, 330.8],
  seat: [330.8, 348.2],
} as const;
const LINE_STEP = 15.6;
const SLICE_STEP = 79.2;

type Frame = { x: number; y: number; across: number; up: number };

/** Where and at what size a flight block was printed, going by its captions. */
function frameAt(name: Word, words: readonly Word[]): Frame | null {
  const [pid] = words
    .filter((word) => word.text === 'PID' && word.x > name.x && Math.abs(word.y - name.y) < 2)
    .sort((a, b) => a.x - b.x);
  if (!pid) return null;
  const across = (pid.x - name.x) / (CAPTION_X.PID - CAPTION_X.NAME);
  const x = name.x - CAPTION_X.NAME * across;

  const nearestAbove = (caption: keyof typeof CAPTION_X) =>
    words
      .filter((word) => word.text === caption && word.y > name.y - 2)
      .filter((word) => Math.abs((word.x - x) / across - CAPTION_X[caption]) < CAPTION_SLACK)
      .sort((a, b) => a.y - b.y)[0];
  const mission = nearestAbove('RANK') && nearestAbove('MISSION');
  return mission ? { x, y: name.y, across, up: (mission.y - name.y) / MISSION_RISE } : null;
}

function blockIn(frame: Frame, words: readonly Word[]): FormBlock {
  const placed = words
    .map((word) => ({
      ...word,
      middle: (word.middle - frame.x) / frame.across,
      y: (word.y - frame.y) / frame.up,
    }))
    .sort((a, b) => a.middle - b.middle);
  const read = ([left, right, bottom]: Box) =>
    placed
      .filter(
        ({ middle, y }) =>
          middle >= left && middle < right && y >= bottom && y < bottom + BOX_HEIGHT,
      )
      .reduce((text, word) => text + (word.joinsPrevious ? '' : ' ') + word.text, '')
      .trim();

  return {
    header: read(SERIAL_CAPTION).includes('SERIAL')
      ? readEach<keyof typeof HEADER, Box>(HEADER, read)
      : undefined,
    cells: readEach<keyof typeof CELLS, Box>(CELLS, read),
    crew: CREW_LINES.map((line) => {
      const bottom = NAME[2] - line * LINE_STEP;
      const slices = SLICES_PER_LINE.map((nth) =>
        readEach(SLICE, ([left, right]) =>
          read([left + nth * SLICE_STEP, right + nth * SLICE_STEP, bottom]),
        ),
      );
      return { name: read([NAME[0], NAME[1], bottom]), slices };
    }),
  };
}

/** The flight blocks on a printed page, which may be shifted, shrunk, turned or two to a sheet. */
export function printedBlocks(words: readonly Word[]): FormBlock[] {
  const isBeside = (a: Frame, b: Frame) => Math.abs(a.x - b.x) > CAPTION_X.PID * a.across;
  return words
    .flatMap((word) => (word.text === 'NAME' && frameAt(word, words)) || [])
    .sort((a, b) => (isBeside(a, b) ? a.x - b.x : b.y - a.y))
    .map((frame) => blockIn(frame, words));
}
