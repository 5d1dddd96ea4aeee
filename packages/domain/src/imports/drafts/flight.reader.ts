import type { Day } from '../../day/day.types';
import { flightContextProblems } from '../../flight/flight.validation';
import { isBlankOrDitto, quoted, readDuty, readSeat, splitModel } from '../cells/cells.reader';
import { isOwnExport, splitTags } from '../export.format';
import type { Draft, HoursRead, ImportEntry, Unreadable } from '../imports.types';
import { importFlightSchema } from '../imports.validation';
import { isSimulatorTail, type ModelFinder } from './fleet.service';

export type DraftContext = { today: Day; modelOf: ModelFinder; newId: () => string };

/** One flight from an entry's cells, under the rules of a typed flight. */
export function draftOf(
  entry: ImportEntry,
  readHours: (simulator: boolean) => HoursRead | Unreadable,
  sortieId: string | null,
  { today, modelOf }: DraftContext,
): Draft {
  const {
    date,
    aircraft = '',
    tail = '',
    mission,
    duty = '',
    seat,
    tags = '',
    notes,
  } = entry.cells;
  const exported = isOwnExport(entry);
  const isMissing = (text: string) => (exported ? text === '' : isBlankOrDitto(text));
  const written = exported ? { model: aircraft, seat: '' } : splitModel(aircraft);
  if (isMissing(written.model)) return { entry, problem: 'The aircraft model is missing.' };
  if (isMissing(duty)) return { entry, problem: 'The duty position is missing.' };

  const model = modelOf(written.model, entry.cells.simulator);
  const hours = readHours(model.simulator || (!exported && isSimulatorTail(tail)));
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
    dutyPosition: exported ? duty : readDuty(duty),
    crewSeat,
    tenths,
    tags: splitTags(exported ? tags : tags.replace(/[,|]/g, '; ')),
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
