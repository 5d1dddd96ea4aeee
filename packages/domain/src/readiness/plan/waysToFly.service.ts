import { type ConditionSymbol, slicesToTenths } from '../../condition/condition.service';
import type { CrewSeat } from '../../flight/flight.choices';
import { tenthsOf } from '../../hours/hours.service';
import { simCreditOf } from '../../requirement/requirement.service';
import type { StatusAircraft } from '../../requirement/requirement.types';
import type { RequirementFields } from '../../requirement/requirement.validation';
import { counterOf } from '../counting.service';
import type { StatusFlight, StatusLogbook } from '../readiness.types';

/** The plainest first, so that goggles are planned only where something asks for them. */
const PLANNED_CONDITIONS = ['D', 'H', 'W', 'NG', 'N', 'NS'] as const satisfies ConditionSymbol[];
export const PLANNED_MODES = [...PLANNED_CONDITIONS, 'SIM'] as const;
export type PlannedMode = (typeof PLANNED_MODES)[number];

/** One kind of flight. With no aircraft, the pilot has yet to add one or a simulator. */
export type WayToFly = {
  aircraft: StatusAircraft | null;
  mode: PlannedMode;
  /** The condition that a simulator must show to earn credit. */
  simulated: (typeof PLANNED_CONDITIONS)[number] | null;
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
  const crews = seats.flatMap((seat) => duties.map((duty) => ({ seat, duty })));
  const credited = requirements.some((each) => simCreditOf(each) > 0) ? PLANNED_CONDITIONS : [];
  const conditions = [
    ...PLANNED_MODES.map((mode) => ({ mode, simulated: null })),
    ...credited.map((simulated) => ({ mode: 'SIM' as const, simulated })),
  ];
  return conditions.flatMap((condition) => {
    const fitting = fleet.filter(({ simulator }) => simulator === (condition.mode === 'SIM'));
    const choices = fitting.some(({ civil }) => civil === false) ? fitting : [...fitting, null];
    return choices.flatMap((aircraft) =>
      crews.map((crew) => ({ aircraft, ...condition, ...crew })),
    );
  });
}

const ONE_TENTH = new Map(
  PLANNED_MODES.map((mode) => [
    mode,
    mode === 'SIM' ? tenthsOf({ sim: 1 }) : slicesToTenths([{ symbol: mode, tenths: 1 }]),
  ]),
);

/** A flight of that kind, on which the pilot does all that it allows. */
function flownAs(way: WayToFly, tagId: string | null): StatusFlight {
  const { aircraft, mode, simulated, seat, duty } = way;
  const tenths = ONE_TENTH.get(mode) ?? tenthsOf();
  const instrument = tenths.hood + tenths.weather + tenths.sim;
  return {
    date: '',
    aircraftId: aircraft?.id ?? '',
    crewSeat: seat ?? undefined,
    dutyPosition: duty ?? undefined,
    tenths,
    slices: simulated ? [{ symbol: simulated, tenths: 1 }] : [],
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
