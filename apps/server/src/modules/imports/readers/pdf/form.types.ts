import type { WrittenSlice } from '@rotorbook/domain';

export const CREW_LINES = [0, 1, 2, 3, 4, 5];
export const SLICES_PER_LINE = [0, 1, 2, 3];

export type FormHeader = Record<'date' | 'tail' | 'aircraft', string>;

/** One of the three flights of a DA Form 2408-12: one on the front, two on the back. */
export type FormBlock = {
  /** Only the front has it. */
  header?: FormHeader;
  cells: Record<'flightNumber' | 'takeoff' | 'blockHours' | 'mission' | 'hoist', string>;
  crew: { name: string; slices: WrittenSlice[] }[];
};

/** Reads each of a set of boxes, however they are found. */
export function readEach<Name extends string, Box>(
  boxes: Record<Name, Box>,
  read: (box: Box) => string,
) {
  const values = Object.entries<Box>(boxes).map(([name, box]) => [name, read(box)]);
  return Object.fromEntries(values) as Record<Name, string>;
}
