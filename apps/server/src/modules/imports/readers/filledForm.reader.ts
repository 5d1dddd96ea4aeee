import { CREW_LINES, readEach, SLICES_PER_LINE, type FormBlock } from './form.types';

export type FormField = { name: string; value: string };

// The field names of DA Form 2408-12, MAR 2014. Ranks and personal identifiers are never read.
const HEADER = { date: 'COMBOBOX4', tail: 'SERIAL_NO', aircraft: 'MODEL' };
const BLOCKS = [
  {
    page: 'Page1',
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
    page: 'Page2',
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
    page: 'Page2',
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

// `form1[0].Page1[0].MODEL[0]`. A tool that joins forms may add to either end to keep names apart.
const FIELD_NAME = /(Page[12])\[\d+\]\.(\w+)\[\d+\][^.]*$/;

/** The flight blocks on a page of the fillable form. A page with other fields has none. */
export function filledBlocks(fields: readonly FormField[]): FormBlock[] {
  const values = new Map(
    fields.map(({ name, value }) => [FIELD_NAME.exec(name)?.slice(1).join('.'), value]),
  );

  return BLOCKS.filter(({ page }) => [...values.keys()].some((key) => key?.startsWith(page))).map(
    (block) => {
      const read = (name: string) => values.get(`${block.page}.${name}`) ?? '';
      return {
        header: block.page === 'Page1' ? readEach(HEADER, read) : undefined,
        cells: readEach(block.cells, read),
        crew: CREW_LINES.map((line) => {
          const suffix = line === 0 ? '' : `_${line}`;
          const slices = SLICES_PER_LINE.map((nth) =>
            readEach({ duty: 'DS', condition: 'FS', hours: 'HR', seat: 'S' }, (symbol) =>
              read(`${symbol}_${block.sliceLetters[nth]}${suffix}`),
            ),
          );
          return { name: read(block.name + suffix), slices };
        }),
      };
    },
  );
}
