import type { Day } from '../../day/day.types';
import { flightContextProblems, MAX_ROUTE_LENGTH } from '../../flight/flight.validation';
import type { FaaTenths } from '../../flight/flightDetail.choices';
import { formatHours } from '../../hours/hours.format';
import { totalTenths } from '../../hours/hours.service';
import type { Tenths } from '../../hours/hours.types';
import { MAX_FLIGHT_TENTHS } from '../../hours/hours.validation';
import { compiled } from '../../record/compiledSchemas';
import {
  LIKELY_FLIGHT_TENTHS,
  namesNothing,
  quoted,
  readDuty,
  readSeat,
  splitModel,
} from '../cells/cells.reader';
import {
  blanksAsZero,
  dutyOfRoles,
  hasPilotRoles,
  readCivilTimes,
  readCounts,
  readRoute,
} from '../cells/details.reader';
import { readOwnCells, splitTags } from '../export/ownCsv.format';
import type { DraftResult, EntryCells, HoursRead, Unreadable } from '../imports.types';
import {
  importBroughtForwardSchema,
  importFlightSchema,
  type ImportFlight,
  type NamedAircraft,
} from '../imports.validation';
import { isSimulatorRow, type Fleet } from './fleet.service';

export type DraftContext = {
  /** The last day that is not in the future. */
  today: Day;
  fleet: Fleet;
  newId: () => string;
  ownExport: boolean;
  /** The pilot's duty, where the file has none. */
  duty: string;
};

/** One flight as it is written. */
type WrittenFlight = {
  cells: EntryCells;
  /** The rows whose landings and civil times are this flight's. */
  details: readonly EntryCells[];
  readHours: (simulator: boolean) => HoursRead | Unreadable;
  sortieId: string | null;
  catchUp?: boolean;
};

const problemOf = (issues: readonly { message: string }[]): Unreadable => ({
  problem: [...new Set(issues.map(({ message }) => message))].join('. '),
});

/** Holds a flight to the rules of a typed one. */
export function checkedFlight(fields: unknown, today: Day): ImportFlight | Unreadable {
  const parsed = compiled(importFlightSchema).safeParse(fields);
  if (!parsed.success) return problemOf(parsed.error.issues);
  const { aircraft: designation, simulator = false } = parsed.data;
  const problems = flightContextProblems(parsed.data, {
    today,
    aircraft: { designation, simulator },
  });
  return problems.length > 0 ? problemOf(problems) : parsed.data;
}

/** Years of flying are several duties, which the role columns tell apart. */
function catchUpDuties(cells: EntryCells, { pic, instructor }: FaaTenths, total: number) {
  if (!namesNothing(cells.duty ?? ''))
    return [{ dutyPosition: readDuty(cells.duty ?? ''), tenths: total }];
  if (!hasPilotRoles(cells)) return [];
  const inCommand = Math.max(pic ?? 0, instructor ?? 0);
  return [
    { dutyPosition: 'PI', tenths: total - inCommand },
    { dutyPosition: 'PC', tenths: inCommand - (instructor ?? 0) },
    { dutyPosition: 'IP', tenths: instructor ?? 0 },
  ].filter(({ tenths }) => tenths > 0);
}

function catchUpOf(
  cells: EntryCells,
  aircraft: NamedAircraft,
  tenths: Tenths,
  roles: FaaTenths,
  today: Day,
): DraftResult {
  const offer = importBroughtForwardSchema.safeParse({
    ...aircraft,
    asOf: cells.date && cells.date < today ? cells.date : today,
    tenths,
    duties: catchUpDuties(cells, roles, tenths.day + tenths.night || tenths.sim),
  });
  if (!offer.success) return problemOf(offer.error.issues);
  const hours = formatHours(totalTenths(tenths));
  return {
    problem: `${hours} h is earlier time added up, or a slip. It is not one flight.`,
    broughtForward: offer.data,
  };
}

/** One flight from its cells. A row of earlier totals is offered as hours brought forward. */
export function readFlight(written: WrittenFlight, context: DraftContext): DraftResult {
  const { cells, details, sortieId } = written;
  const { tail, duty = '', seat, tags = '' } = cells;
  const { today, ownExport } = context;
  const aircraft = context.fleet.aircraftOf(cells, ownExport);
  if (!aircraft) return { problem: 'The aircraft model is missing.' };

  const hours = written.readHours(aircraft.simulator || (!ownExport && isSimulatorRow(cells)));
  if ('problem' in hours) return hours;
  const { tenths, slices, warnings, instrument } = hours;
  const total = totalTenths(tenths);
  const times = readCivilTimes(details, total, warnings);
  if ('problem' in times) return times;
  if (written.catchUp || (total > MAX_FLIGHT_TENTHS && cells.condition === undefined)) {
    return catchUpOf(cells, aircraft, tenths, times, today);
  }
  if (total > LIKELY_FLIGHT_TENTHS && !ownExport) {
    warnings.push(`${formatHours(total)} h is long for one flight. Untick it if it is a total.`);
  }
  const counts = readCounts(details);
  if ('problem' in counts) return counts;

  const ownDuty = ownExport ? duty : !namesNothing(duty) && readDuty(duty);
  const dutyPosition = ownDuty || (hasPilotRoles(cells) ? dutyOfRoles(times, total) : context.duty);
  if (!dutyPosition) return { problem: 'The duty position is missing.' };
  if (!ownExport && /^[\d.,:]+$/.test(duty)) {
    return { problem: `${quoted(duty)} is not a duty position. The row’s cells may have moved.` };
  }
  const crewSeat = readSeat(seat || (ownExport ? '' : splitModel(cells.aircraft ?? '').seat));
  if (!crewSeat) warnings.push(`The seat ${quoted(seat ?? '')} is logged as Other.`);

  const flight = checkedFlight(
    {
      date: cells.date,
      aircraft: aircraft.aircraft,
      simulator: aircraft.simulator,
      aircraftFacts: aircraft.aircraftFacts,
      tailNumber: tail,
      mission: cells.mission,
      dutyPosition,
      crewSeat,
      tenths,
      slices,
      route: ownExport ? cells.route : readRoute(cells).slice(0, MAX_ROUTE_LENGTH),
      counts,
      faaTenths: ownExport ? times : blanksAsZero(times, cells),
      tags: splitTags(ownExport ? tags : tags.replace(/[,|]/g, '; ')),
      notes: cells.notes,
      sortieId,
      ...(ownExport && readOwnCells(cells, tenths, warnings)),
    },
    today,
  );
  return 'problem' in flight ? flight : { flight, warnings, instrument };
}
