import { newAircraftFields } from '../aircraft/knownModels.service';
import { LATEST_DAY, type Day } from '../day/day.types';
import type { Logbook } from '../record/record.types';
import { divideCareer, type Career } from '../reports/carried.service';
import { monthsUpTo } from '../reports/span.service';
import { groupFlights, totalsOf } from '../reports/totals.service';
import { compareText } from '../text/text.service';
import { CIVIL_LABELS, type CivilFigure } from './civil.choices';
import type { CivilCell, CivilSummary, ModelTimes } from './civil.types';
import { civilTimesOf, noCivilTimes } from './flightTimes.service';
import { unloggedTimes } from './unloggedTimes.service';

const RECENT_MONTHS = [6, 12, 24];

export const timeOf = ({ logged, unlogged }: ModelTimes, figure: CivilFigure) =>
  logged[figure] + unlogged[figure];

/** A career in civil terms up to the end of `through`: every flight, and what totals add to them. */
export function summarizeCivil(
  logbook: Career & Pick<Logbook, 'profile'>,
  today: Day,
  through: Day = LATEST_DAY,
): CivilSummary {
  const { dutyRoles, sortieAdditionTenths } = logbook.profile;
  const { carried, leftOut } = divideCareer(logbook, through);
  const flown = groupFlights(
    logbook.flights.filter(({ date }) => date <= through),
    'aircraft',
  );
  const entries = new Map(carried.map((each) => [each.entry.aircraftId, each]));
  const windows = RECENT_MONTHS.map((months) => ({
    months,
    from: monthsUpTo(through < today ? through : today, months).start,
  }));

  const models = [...new Set([...flown.keys(), ...entries.keys()])].map((id): ModelTimes => {
    const aircraft = logbook.aircraft.find((each) => each.id === id) ?? {
      ...newAircraftFields('Unknown aircraft'),
      id,
    };
    const [flights = [], entry] = [flown.get(id), entries.get(id)];
    return {
      aircraft,
      logged: civilTimesOf(flights, dutyRoles),
      ...(entry
        ? unloggedTimes(entry, dutyRoles, aircraft.civil === true)
        : { unlogged: noCivilTimes(), unstated: new Set(), unloggedUntil: null }),
      lastFlownOn: flights.find(({ tenths }) => tenths.sim === 0)?.date ?? null,
      recent: windows.map((window) => ({
        ...window,
        tenths: totalsOf(flights.filter(({ date }) => date >= window.from)).aircraft,
      })),
    };
  });
  models.sort(
    (a, b) =>
      timeOf(b, 'total') - timeOf(a, 'total') ||
      compareText(a.aircraft.designation, b.aircraft.designation),
  );
  return { models, carried, leftOut, dutyRoles, sortieAdditionTenths };
}

/** One figure, summed over some aircraft. */
export function civilCell(
  models: readonly ModelTimes[],
  figure: CivilFigure,
  label: string = CIVIL_LABELS[figure],
): CivilCell {
  return {
    label,
    figure,
    value: models.reduce((sum, model) => sum + timeOf(model, figure), 0),
    unlogged: models.reduce((sum, model) => sum + model.unlogged[figure], 0),
    incomplete: models.some((model) => model.unstated.has(figure)),
    aircraftIds: models.filter(({ logged }) => logged[figure] > 0).map((each) => each.aircraft.id),
  };
}

export type AircraftQuestion = {
  aircraft: ModelTimes['aircraft'];
  tenths: number;
  asks: 'class' | 'engine' | 'engines';
};

function firstUnknown(aircraft: ModelTimes['aircraft']): AircraftQuestion['asks'] | null {
  if (aircraft.class === null) return 'class';
  if (aircraft.engine === null && aircraft.engines !== 0) return 'engine';
  return aircraft.class === 'helicopter' && aircraft.engines === null ? 'engines' : null;
}

/** What the pilot has still to say before each flown aircraft has its place in every table. */
export function aircraftQuestions({ models }: CivilSummary): AircraftQuestion[] {
  return models.flatMap((model) => {
    const [asks, tenths] = [firstUnknown(model.aircraft), timeOf(model, 'total')];
    return asks && tenths > 0 ? { aircraft: model.aircraft, tenths, asks } : [];
  });
}

const GROUPS = {
  helicopter: (aircraft) => aircraft.class === 'helicopter',
  airplane: (aircraft) => aircraft.class?.startsWith('airplane') === true,
  singleEngineAirplane: (aircraft) => aircraft.class === 'airplane_single',
  multiEngineAirplane: (aircraft) => aircraft.class === 'airplane_multi',
  multiEngineHelicopter: (aircraft) =>
    aircraft.class === 'helicopter' && (aircraft.engines ?? 0) > 1,
  otherClass: (aircraft) => aircraft.class === 'other',
  unknownClass: (aircraft) => aircraft.class === null,
  turbine: ({ engine }) => engine === 'turbine' || engine === 'jet',
  military: ({ civil }) => civil === false,
  notMilitary: ({ civil }) => civil !== false,
} satisfies Record<string, (aircraft: ModelTimes['aircraft']) => boolean>;

export type AircraftGroup = keyof typeof GROUPS;

export function modelsIn(models: readonly ModelTimes[], group?: AircraftGroup): ModelTimes[] {
  return models.filter(({ aircraft }) => !group || GROUPS[group](aircraft));
}
