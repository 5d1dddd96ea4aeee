import { formatHours } from '../../hours/hours.format';
import { totalTenths } from '../../hours/hours.service';
import { hoursOfCategories, writtenTenths, type Countings } from '../cells/categories.reader';
import { legibleTenths } from '../cells/cells.reader';
import { hoursOfSlices, readSlices } from '../cells/slices.reader';
import type { Draft, DraftResult, ImportEntry } from '../imports.types';
import { blocksOf, flightKey, sortiePartsOf, type SortiePart } from './blocks.service';
import { readFlight, type DraftContext } from './flight.reader';

type Block = [ImportEntry, ...ImportEntry[]];

const sumOf = (tenths: readonly number[]) => tenths.reduce((sum, each) => sum + each, 0);

function partCells({ duty, seat, slices }: SortiePart, joined: readonly ImportEntry[]) {
  const cells = { ...slices[0].entry.cells, duty, seat };
  if (joined.length === 1) return cells;
  const gathered = (role: 'mission' | 'notes' | 'tags') =>
    [...new Set(joined.map((entry) => entry.cells[role]))].filter(Boolean);
  return {
    ...cells,
    mission: gathered('mission')[0],
    notes: gathered('notes').join('\n'),
    tags: gathered('tags').join('; '),
  };
}

function warnAll(drafts: readonly Draft[], warning: string): void {
  for (const draft of drafts) if ('flight' in draft) draft.warnings.push(warning);
}

/** One draft for each duty and seat. A line's landings and civil times go to its first. */
function sortieDrafts(block: Block, context: DraftContext): Draft[] {
  const parts = sortiePartsOf(block);
  const sortie = parts.flatMap((part) => part.slices);
  const sortieId = parts.length > 1 ? context.newId() : null;
  const unused = new Set(block);

  const drafts = parts.map((sortiePart, part): Draft => {
    const { slices } = sortiePart;
    const joined = [...new Set(slices.map(({ entry }) => entry))];
    const details = joined.filter((entry) => unused.delete(entry)).map(({ cells }) => cells);
    const readHours = (simulator: boolean) => hoursOfSlices(slices, sortie, simulator);
    const result = readFlight(
      {
        cells: partCells(sortiePart, joined),
        details,
        readHours,
        sortieId,
        catchUp: block[0].catchUp,
      },
      context,
    );
    const culprit =
      'problem' in result && slices.find((slice) => 'problem' in readSlices([slice], false));
    const tenths = sumOf(slices.map(({ hours }) => legibleTenths(hours)));
    return { entry: (culprit || slices[0]).entry, joined, part, tenths, ...result };
  });

  const [own, whole] = [
    sumOf(drafts.map(({ tenths }) => tenths)),
    legibleTenths(block[0].cells.blockHours),
  ];
  if (whole > 0 && whole !== own) {
    warnAll(
      drafts,
      `Your time adds up to ${formatHours(own)} h, but the flight lasted ${formatHours(whole)} h.`,
    );
  }
  const lines = block.length > 1 ? block.map(({ slices }) => JSON.stringify(slices)) : [];
  if (new Set(lines).size < lines.length) {
    warnAll(drafts, 'The file lists one slice of this flight twice, and both were counted.');
  }
  const problem = 'This line has no hours.';
  return [
    ...drafts,
    ...[...unused].map((entry) => ({ entry, joined: [entry], part: 0, tenths: 0, problem })),
  ];
}

/** A new id for each sortie that a file names, so that a ticked duplicate never joins its original. */
export function sortieIds(newId: () => string) {
  const ids = new Map<string, string>();
  return (written?: string | null) => {
    if (written && !ids.has(written)) ids.set(written, newId());
    return ids.get(written ?? '') ?? null;
  };
}

/** Converts and validates one aviator's entries. A flight with an unreadable line is an error whole. */
export function draftsOf(
  entries: readonly ImportEntry[],
  countings: Countings,
  context: DraftContext,
): Draft[] {
  const sortieIdOf = sortieIds(context.newId);
  const whole = (entry: ImportEntry, joined: Block, result: DraftResult): Draft => {
    const read = 'flight' in result ? result.flight : result.broughtForward;
    const tenths = read
      ? totalTenths(read.tenths)
      : sumOf(joined.map((each) => writtenTenths(each, countings)));
    return { entry, joined, part: 0, tenths, ...result };
  };
  const formPlaces = new Map<string, string>();

  return blocksOf(entries).flatMap((block): Draft | Draft[] => {
    const [entry] = block;
    const { cells, catchUp } = entry;
    const broken = block.find((each) => each.problem);
    if (broken?.problem) return whole(broken, block, { problem: broken.problem });
    if (!entry.slices) {
      const readHours = (simulator: boolean) => hoursOfCategories(cells, countings, simulator);
      const sortieId = sortieIdOf(cells.sortie && `${cells.date}|${cells.sortie}`);
      return whole(
        entry,
        block,
        readFlight({ cells, details: [cells], readHours, sortieId, catchUp }, context),
      );
    }

    const drafts = sortieDrafts(block, context);
    const key = entry.block && flightKey(entry);
    const twin = key && formPlaces.get(key);
    if (twin) {
      warnAll(
        drafts,
        `${twin} has the same date, tail and takeoff. Untick one if the form is in the file twice.`,
      );
    } else if (key) {
      formPlaces.set(key, entry.place);
    }
    return drafts;
  });
}
