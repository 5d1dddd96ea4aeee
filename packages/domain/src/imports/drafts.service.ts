import type { Day } from '../day/day.types';
import { flightContextProblems } from '../flight/flight.validation';
import { formatHours } from '../hours/hours.format';
import { totalTenths } from '../hours/hours.service';
import { blocksOf, flightKey, stintsOf, type Stint } from './blocks.service';
import { quoted, readDuty, readHoursCell, readSeat, splitModel } from './cells.reader';
import { splitTags } from './export.format';
import type { ModelFinder } from './fleet.service';
import { hoursOfColumns, hoursOfSlices } from './hours.reader';
import type { Draft, HoursRead, ImportEntry, Unreadable } from './imports.types';
import { importFlightSchema } from './imports.validation';

type DraftContext = { today: Day; modelOf: ModelFinder; newId: () => string };

/** Our own export says of each aircraft whether it is a simulator, and its text is taken as it stands. */
export const isOwnExport = (entry: ImportEntry) => entry.cells.simulator !== undefined;

function draftOf(
  entry: ImportEntry,
  readHours: (simulator: boolean) => HoursRead | Unreadable,
  sortieId: string | null,
  { today, modelOf }: DraftContext,
): Draft {
  const {
    date,
    aircraft = '',
    tail,
    mission,
    duty = '',
    seat,
    tags = '',
    notes,
    simulator,
  } = entry.cells;
  const written = isOwnExport(entry) ? { model: aircraft, seat: '' } : splitModel(aircraft);
  if (!written.model) return { entry, problem: 'The aircraft model is missing.' };
  if (!duty) return { entry, problem: 'The duty position is missing.' };

  const model = modelOf(written.model, simulator);
  const hours = readHours(model.simulator);
  if ('problem' in hours) return { entry, ...hours };
  const { tenths, warnings, instrument } = hours;

  const crewSeat = readSeat(seat || written.seat);
  if (!crewSeat) warnings.push(`The seat ${quoted(seat ?? '')} is logged as Other.`);

  const parsed = importFlightSchema.safeParse({
    date,
    aircraft: model.designation,
    simulator: model.simulator,
    tailNumber: tail,
    mission,
    dutyPosition: isOwnExport(entry) ? duty : readDuty(duty),
    crewSeat,
    tenths,
    tags: splitTags(isOwnExport(entry) ? tags : tags.replace(/[,|]/g, '; ')),
    notes,
    sortieId,
  });
  const problems = parsed.success
    ? flightContextProblems(parsed.data, { today, aircraft: model })
    : parsed.error.issues;
  if (!parsed.success || problems.length > 0) {
    return { entry, problem: problems.map(({ message }) => message).join('. ') };
  }
  return { entry, flight: parsed.data, warnings, instrument };
}

function stintDraft(
  { duty, seat, entry, parts }: Stint,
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
  const stints = stintsOf(block);
  if (stints.length === 0) return [{ entry: block[0], problem: 'This line has no hours.' }];
  const sortieId = stints.length > 1 ? context.newId() : null;
  const drafts = stints.map((stint) => stintDraft(stint, sortieId, context));

  const whole = readHoursCell(block[0].cells.blockHours ?? '', []);
  const own = drafts.reduce(
    (sum, draft) => sum + ('flight' in draft ? totalTenths(draft.flight.tenths) : 0),
    0,
  );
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

  return blocksOf(entries).flatMap((block): Draft | Draft[] => {
    const [entry] = block;
    const broken = block.find((each) => each.problem);
    if (broken?.problem) return { entry: broken, problem: broken.problem };
    if (!entry.slices) {
      const readHours = (simulator: boolean) => hoursOfColumns(entry.cells, simulator);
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
