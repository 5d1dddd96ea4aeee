import { type Constraint, type Model, solve } from 'yalps';

import type { Need } from './needs.service';
import type { WayToFly } from './waysToFly.service';

/** Hours to be flown in any of `ways`. Up to `creditTenths` of them can be in `creditWays`. */
export type HoursNeed = Pick<Need, 'tenths' | 'flightTenths'> & {
  ways: readonly WayToFly[];
  creditTenths: number;
  creditWays: readonly WayToFly[];
};

/** Far more than a real list takes. It keeps a contrived one from holding up the screen. */
const MOST_BRANCHES = 200;
const ROUNDING_SLACK = 1e-4;

type Coefficients = [constraint: string, coefficient: number][];

/** Keeps the first of ways that do the same. A later way costs more, by just enough to settle ties. */
function costedWays(effects: Map<WayToFly, Coefficients>, needs: readonly HoursNeed[]) {
  const distinct = new Map<string, [WayToFly, Coefficients]>();
  for (const entry of effects) {
    const key = entry[1].join();
    if (key && !distinct.has(key)) distinct.set(key, entry);
  }
  const step = 1 / (distinct.size * needs.reduce((sum, { tenths }) => sum + tenths, 0));
  return [...distinct.values()].map(([way, effect], place): [WayToFly, Coefficients] => [
    way,
    [...effect, ['cost', 1 + place * step]],
  ]);
}

function modelOf(needs: readonly HoursNeed[], ways: readonly WayToFly[]): Model<WayToFly | string> {
  const constraints = new Map<string, Constraint>();
  const effects = new Map<WayToFly, Coefficients>(ways.map((way) => [way, []]));
  const shares = new Map<string, Coefficients>();

  /** Time that counts in steps of `tenths`, and only as far as it is planned in `from`. */
  function addShare(name: string, from: readonly WayToFly[], tenths: number, toward: string[]) {
    constraints.set(name, { min: 0 });
    for (const way of from) effects.get(way)?.push([name, 1]);
    shares.set(name, [[name, -tenths], ...toward.map((each): Coefficients[0] => [each, tenths])]);
  }

  needs.forEach((need, index) => {
    const [met, capped] = [`met ${index}`, `capped ${index}`];
    constraints.set(met, { min: need.tenths });

    // One flight can change condition, seat and duty, but not aircraft.
    const fleet = new Set(need.ways.map(({ aircraft }) => aircraft));
    if (need.flightTenths > 0 && fleet.size > 1) {
      for (const aircraft of fleet) {
        const own = need.ways.filter((way) => way.aircraft === aircraft);
        addShare(`flights ${index} ${aircraft?.id}`, own, need.flightTenths, [met]);
      }
    } else for (const way of need.ways) effects.get(way)?.push([met, 1]);

    if (need.creditTenths === 0) return;
    constraints.set(capped, { max: need.creditTenths });
    addShare(`credit ${index}`, need.creditWays, 1, [met, capped]);
  });

  const variables = [...costedWays(effects, needs), ...shares];
  return { direction: 'minimize', objective: 'cost', constraints, variables };
}

function inLikeliestAircraft(need: HoursNeed): HoursNeed {
  const { flightTenths, ways } = need;
  const own = ways.filter(({ aircraft }) => aircraft === ways[0]?.aircraft);
  return flightTenths > 0 ? { ...need, ways: own } : need;
}

/**
 * The least time in each way that meets every need: an integer program, since one hour serves
 * several. Should the search be cut short, the answer still meets every need.
 */
export function fewestHours(
  needs: readonly HoursNeed[],
  ways: readonly WayToFly[],
): Map<WayToFly, number> {
  const exact = solve(
    { ...modelOf(needs, ways), integers: true },
    { maxIterations: MOST_BRANCHES },
  );
  const { variables } = Number.isNaN(exact.result)
    ? solve(modelOf(needs.map(inLikeliestAircraft), ways))
    : exact;
  return new Map(
    variables.flatMap(([way, tenths]) =>
      typeof way === 'string' ? [] : [[way, Math.ceil(tenths - ROUNDING_SLACK)] as const],
    ),
  );
}
