import type { FormEntry } from '@rotorbook/domain';

import { IS_A_SCAN, UnreadableFile } from '../unreadable';
import type { FormBlock, FormHeader } from './form.types';

export type FormPage = { number: number; hasText: boolean; blocks: FormBlock[] };

const BLOCKS_PER_FORM = 3;
const NO_FORM =
  'No DA Form 2408-12 was found on this page. If it is a scan, its flights were not read.';
const NO_FRONT =
  'This is the back of a form whose front, with the date and aircraft, is not just before it.';

function blockEntries(
  block: FormBlock,
  header: FormHeader | undefined,
  page: number,
  nth: number,
): FormEntry[] {
  const { flightNumber } = block.cells;
  return block.crew
    .filter(({ name, slices }) => name || slices.some((slice) => slice.condition || slice.hours))
    .map(({ name, slices }) => ({
      line: page,
      place: flightNumber ? `Page ${page}, flight ${flightNumber.slice(0, 10)}` : `Page ${page}`,
      block: `${page}.${nth}`,
      cells: { ...header, ...block.cells, name },
      slices,
    }));
}

const pageProblem = (page: number, problem: string): FormEntry => ({
  line: page,
  place: `Page ${page}`,
  cells: {},
  problem,
});

/** The crew lines of every form in a file. The back of a form takes its date and aircraft from its front. */
export function formEntries(pages: readonly FormPage[]): FormEntry[] {
  if (pages.every((page) => !page.hasText)) throw new UnreadableFile(IS_A_SCAN);
  if (pages.every((page) => page.blocks.length === 0)) {
    throw new UnreadableFile('This PDF is not a DA Form 2408-12, or holds only a picture of one.');
  }

  const entries: FormEntry[] = [];
  let form: FormBlock[] = [];
  for (const { number, blocks } of pages) {
    if (blocks.length === 0) {
      entries.push(pageProblem(number, NO_FORM));
      form = [];
    }
    const own = blocks.flatMap((block, nth) => {
      form = block.header || form.length === BLOCKS_PER_FORM ? [block] : [...form, block];
      return blockEntries(block, form[0]?.header, number, nth);
    });
    entries.push(...own.filter((entry) => entry.cells.date !== undefined));
    if (own.some((entry) => entry.cells.date === undefined)) {
      entries.push(pageProblem(number, NO_FRONT));
    }
  }

  return entries;
}
