import { slicesToTenths, type TagMode } from '../../condition/condition.service';
import type { CrewSeat } from '../../flight/flight.choices';
import { tenthsOf } from '../../hours/hours.service';
import type { StatusAircraft } from '../../requirement/requirement.types';
import type { RequirementFields } from '../../requirement/requirement.validation';
import { counterOf } from '../counting.service';
import type { StatusFlight, StatusLogbook } from '../readiness.types';

/** The plainest first, so that goggles are planned only where something asks for them. */
export const PLANNED_MODES = ['D', 'H', 'W', 'NG', 'N', 'NS', 'SIM'] as const satisfies TagMode[];
export type PlannedMode = (typeof PLANNED_MODES)[number];

/** One kind of flight. With no aircraft, the pilot has yet to add one or a simulator. */
export type WayToFly = {
  aircraft: StatusAircraft | null;
  mode: PlannedMode;
  seat: CrewSeat | null;
  duty: string | null;
};

const RECENT_FLIGHTS = 200;

function lastFlownFirst({ aircraft, flights }: StatusLogbook): StatusAircraft[] {
  const recent = flights.slice(0, RECENT_FLIGHTS).map(({ aircraftId }) => aircraftId);
  const place = ({ id }: StatusAircraft) =>
    recent.includes(id) ? recent.indexOf(id) : RECENT_FLIGHTS;
  return aircraft.filter(({ archived }) => !archived).sort((a, b) => place(a) - place(b));
}

/** Every way to fly that could matter to these requirements, the likeliest first. */
export function waysToFly(
  requirements: readonly RequirementFields[],
  logbook: StatusLogbook,
): WayToFly[] {
  const fleet = lastFlownFirst(logbook);
  const seats = [null, ...new Set(requirements.flatMap((each) => each.seats))];
  const duties = [null, ...new Set(requirements.flatMap((each) => each.duties))];
  return PLANNED_MODES.flatMap((mode) =>
    [...fleet.filter(({ simulator }) => simulator === (mode === 'SIM')), null].flatMap((aircraft) =>
      seats.flatMap((seat) => duties.map((duty) => ({ aircraft, mode, seat, duty }))),
    ),
  );
}

const ONE_TENTH = new Map(
  PLANNED_MODES.map((mode) => [
    mode,
    mode === 'SIM' ? tenthsOf({ sim: 1 }) : slicesToTenths([{ symbol: mode, tenths: 1 }]),
  ]),
);

/** A flight of that kind, on which the pilot does all that it allows. */
function flownAs({ aircraft, mode, seat, duty }: WayToFly, tagId: string | null): StatusFlight {
  const tenths = ONE_TENTH.get(mode) ?? tenthsOf();
  const instrument = tenths.hood + tenths.weather + tenths.sim;
  return {
    date: '',
    aircraftId: aircraft?.id ?? '',
    crewSeat: seat ?? undefined,
    dutyPosition: duty ?? undefined,
    tenths,
    counts: {
      dayLandings: tenths.day + tenths.sim,
      nightLandings: tenths.night + tenths.sim,
      approaches: instrument,
      holds: instrument,
      nvgOperations: tenths.nvg + tenths.sim,
    },
    tagIds: tagId ? [tagId] : [],
    tagCounts: tagId ? [{ tagId, mode, count: 1 }] : [],
  };
}

/** Gives what a way to fly would add to a requirement, by the same counting as its status. */
export function weigherOf(requirement: RequirementFields, fleet: readonly StatusAircraft[]) {
  const { weigh } = counterOf(requirement, fleet);
  return (way: WayToFly) => weigh([flownAs(way, requirement.tagId)]);
}

/** The aircraft that a new flight should open on to count toward a requirement. */
export function aircraftToFly(
  requirement: RequirementFields,
  logbook: StatusLogbook,
): StatusAircraft | undefined {
  const weigh = weigherOf(requirement, logbook.aircraft);
  const way = waysToFly([requirement], logbook).find((each) => weigh(each).tenths > 0);
  return way?.aircraft ?? undefined;
}
