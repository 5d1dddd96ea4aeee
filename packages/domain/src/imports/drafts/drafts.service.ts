import { formatHours } from '../../hours/hours.format';
import { countingsOf, hoursOfCategories } from '../cells/categories.reader';
import { readHoursCell } from '../cells/cells.reader';
import { hoursOfSlices } from '../cells/slices.reader';
import { tenthsFlown } from '../duplicates/duplicates.service';
import type { Draft, ImportEntry } from '../imports.types';
import { blocksOf, flightKey, sortiePartsOf, type SortiePart } from './blocks.service';
import { draftOf, type DraftContext } from './flight.reader';

function stintDraft(
  { duty, seat, entry, parts }: SortiePart,
  sortieId: string | null,
  context: DraftContext,
): Draft {
  const gathered = (role: 'mission' | 'notes' | 'tags') =>
    [...new Set(parts.map((part) => part.entry.cells[role]))].filter(Boolean);
  const cells = {
    ...entry.cells,
    duty,
    seat,
    mission: gathered('mission')[0],
    notes: gathered('notes').join('\n'),
    tags: gathered('tags').join('; '),
  };
  const warning = parts.find((part) => part.entry.warning)?.entry.warning;
  const draft = draftOf(
    { ...entry, cells, warning },
    (simulator) => hoursOfSlices(parts, simulator),
    sortieId,
    context,
  );
  if (!('problem' in draft)) return draft;
  const culprit = parts.find((part) => 'problem' in hoursOfSlices([part], false));
  return { ...draft, entry: culprit?.entry ?? entry };
}

function warnAll(drafts: readonly Draft[], warning: string): void {
  for (const draft of drafts) if ('flight' in draft) draft.warnings.push(warning);
}

function blockDrafts(block: [ImportEntry, ...ImportEntry[]], context: DraftContext): Draft[] {
  const sortieParts = sortiePartsOf(block);
  if (sortieParts.length === 0) return [{ entry: block[0], problem: 'This line has no hours.' }];
  const sortieId = sortieParts.length > 1 ? context.newId() : null;
  const drafts = sortieParts.map((sortiePart) => stintDraft(sortiePart, sortieId, context));

  const whole = readHoursCell(block[0].cells.blockHours ?? '', []);
  const own = tenthsFlown(drafts.flatMap((draft) => ('flight' in draft ? draft.flight : [])));
  if (typeof whole === 'number' && whole > 0 && whole !== own) {
    warnAll(
      drafts,
      `Your time adds up to ${formatHours(own)} h, but the flight lasted ${formatHours(whole)} h.`,
    );
  }
  return drafts;
}

/** Converts and validates one aviator's entries. A flight with an unreadable part is an error whole. */
export function draftsOf(entries: readonly ImportEntry[], context: DraftContext): Draft[] {
  const sorties = new Map<string, string>();
  const sortieIdOf = (written = '') => {
    if (written && !sorties.has(written)) sorties.set(written, context.newId());
    return sorties.get(written) ?? null;
  };
  const formPlaces = new Map<string, string>();
  const countings = countingsOf(entries);

  return blocksOf(entries).flatMap((block): Draft | Draft[] => {
    const [entry] = block;
    const broken = block.find((each) => each.problem);
    if (broken?.problem) return { entry: broken, problem: broken.problem };
    if (!entry.slices) {
      const readHours = (simulator: boolean) =>
        hoursOfCategories(entry.cells, countings, simulator);
      return draftOf(entry, readHours, sortieIdOf(entry.cells.sortie), context);
    }

    const drafts = blockDrafts(block, context);
    const key = entry.block && flightKey(entry);
    const twin = key && formPlaces.get(key);
    if (twin)
      warnAll(
        drafts,
        `${twin} has the same date, tail and takeoff. Untick one if the form is in the file twice.`,
      );
    else if (key) formPlaces.set(key, entry.place);
    return drafts;
  });
}
