import { aircraftKey, standardModel } from '../aircraft/aircraft.service';
import type { Day } from '../day/day.types';
import { nameRequirements, PLANNED_MODE_LABELS } from '../readiness/plan/plan.format';
import { whatToFlyNext } from '../readiness/plan/plan.service';
import { PLANNED_MODES } from '../readiness/plan/waysToFly.service';
import type { Readiness, StatusLogbook } from '../readiness/readiness.types';
import { compareText } from '../text/text.service';
import { sortBySurname } from './order.service';
import { distinctNames, sumOfTenths } from './roster.service';
import type { PlanAviator } from './roster.validation';

/** The pilot's own "what to fly next", in the words that a manager sees. */
export function sharePlan(
  readiness: Readiness,
  logbook: StatusLogbook,
  through: Day,
): Pick<PlanAviator, 'flying' | 'unplanned'> {
  const { flying, unplanned } = whatToFlyNext(readiness, logbook, through);
  return {
    flying: flying.map(({ aircraft, mode, simulated, seat, duty, tenths, serves }) => ({
      aircraft: aircraft && standardModel(aircraft.designation),
      mode,
      position: [simulated && PLANNED_MODE_LABELS[simulated], duty, seat && `${seat} seat`]
        .filter(Boolean)
        .join(', '),
      tenths,
      serves: nameRequirements(serves),
    })),
    unplanned: nameRequirements(unplanned),
  };
}

export type FlyingNeed = PlanAviator['flying'][number] & { aviator: PlanAviator };

export type FlyingGroup = {
  aircraft: string;
  condition: string;
  tenths: number;
  /** Those that add no hours, since a flight of any length will do. */
  flights: number;
  aviators: number;
  /** The most hours first. */
  needs: FlyingNeed[];
};

/** Who must fly what, by aircraft and then by condition. */
export function groupFlying(aviators: readonly PlanAviator[]): FlyingGroup[] {
  const groups = new Map<string, [FlyingNeed, ...FlyingNeed[]]>();
  for (const aviator of sortBySurname(aviators)) {
    for (const flying of aviator.flying) {
      const { aircraft, mode } = flying;
      // In this order, simulators and unnamed aircraft come last.
      const key = [
        mode === 'SIM',
        !aircraft,
        aircraftKey(aircraft ?? ''),
        PLANNED_MODES.indexOf(mode),
      ].join();
      const need = { ...flying, aviator };
      if (!groups.get(key)?.push(need)) groups.set(key, [need]);
    }
  }
  return [...groups]
    .sort(([a], [b]) => compareText(a, b))
    .map(([, needs]) => {
      const [{ mode }] = needs;
      const [aircraft = mode === 'SIM' ? 'Any device' : 'Any aircraft'] = distinctNames(
        needs.flatMap((need) => need.aircraft ?? []),
      );
      return {
        aircraft,
        condition: PLANNED_MODE_LABELS[mode],
        tenths: sumOfTenths(needs.map(({ tenths }) => tenths)),
        flights: needs.filter(({ tenths }) => tenths === 0).length,
        aviators: new Set(needs.map(({ aviator }) => aviator)).size,
        needs: needs.sort((a, b) => b.tenths - a.tenths),
      };
    });
}
