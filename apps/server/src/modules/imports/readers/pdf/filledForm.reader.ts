import { CREW_LINES, readEach, type FormBlock } from './form.types';

type FormField = { name: string; value: string };

// The field names of DA Form 2408-12, MAR 2014. Ranks and personal identifiers are never read.
const HEADER = { date: 'COMBOBOX4', tail: 'SERIAL_NO', aircraft: 'MODEL' };
const SLICE = { duty: 'DS', condition: 'FS', hours: 'HR', seat: 'S' };
const BLOCKS = [
  {
    cells: {
      flightNumber: 'FLIGHT',
      takeoff: 'FIELD6',
      blockHours: 'FLT_HRS_A',
      mission: 'STD_A',
      hoist: 'HOISTCYC_A',
    },
    name: 'NAMA',
    sliceLetters: 'ABCD',
  },
  {
    cells: {
      flightNumber: 'FLTD_B',
      takeoff: 'FIELD12',
      blockHours: 'FTLHRS_B',
      mission: 'STD_B',
      hoist: 'HOISTCYC_B',
    },
    name: 'NAMB',
    sliceLetters: 'EFGH',
  },
  {
    cells: {
      flightNumber: 'FLTD_C',
      takeoff: 'FIELD15',
      blockHours: 'FTLHRS_B1',
      mission: 'STD_C',
      hoist: 'HOISTCYC_C',
    },
    name: 'NAMC',
    sliceLetters: 'IJKL',
  },
];

/** `MODEL` of `form1[0].Page1[0].MODEL[0]`. Tools that join forms add to both ends, or drop the path. */
const shortName = (name: string) => /^\w*/.exec(name.slice(name.lastIndexOf('.') + 1))?.[0];

/**
 * The flight blocks among one page's fields, and whether any of their boxes is gone. Names recur
 * between the pages, but not on one.
 */
export function filledBlocks(fields: readonly FormField[]): {
  blocks: FormBlock[];
  lacksBoxes: boolean;
} {
  const values = new Map(fields.map(({ name, value }) => [shortName(name), value]));
  let lacksBoxes = false;
  const read = (name: string) => {
    lacksBoxes ||= !values.has(name);
    return values.get(name) ?? '';
  };

  const names = [...values.keys()];
  const sides = [BLOCKS.slice(0, 1), BLOCKS.slice(1)].filter((side) =>
    side.some((block) => names.some((name) => name?.split('_')[0] === block.name)),
  );
  const blocks = sides.flat().map((block) => ({
    header: block === BLOCKS[0] ? readEach(HEADER, read) : undefined,
    cells: readEach(block.cells, read),
    crew: CREW_LINES.map((line) => {
      const suffix = line === 0 ? '' : `_${line}`;
      const slices = [...block.sliceLetters].map((letter) =>
        readEach(SLICE, (symbol) => read(`${symbol}_${letter}${suffix}`)),
      );
      return { name: read(block.name + suffix), slices };
    }),
  }));
  return { blocks, lacksBoxes };
}
