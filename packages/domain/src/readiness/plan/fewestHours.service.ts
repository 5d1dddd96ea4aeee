import { type Constraint, solve } from 'yalps';

import type { WayToFly } from './waysToFly.service';

/** Hours to be flown in any of `ways`. Up to `creditTenths` of them can be in `creditWays`. */
export type HoursNeed = {
  tenths: number;
  ways: ReadonlySet<WayToFly>;
  creditTenths: number;
  creditWays: ReadonlySet<WayToFly>;
};

/** Small enough that it only settles ties, in favour of the way that comes first. */
const LAST_WAY_SURCHARGE = 0.01;
const ROUNDING_SLACK = 1e-4;

/** The least time in each way that meets every need: a linear program, since one hour serves several. */
export function fewestHours(
  needs: readonly HoursNeed[],
  ways: readonly WayToFly[],
): Map<WayToFly, number> {
  const constraints = new Map<string, Constraint>();
  const variables = new Map<WayToFly | string, [string, number][]>(
    ways.map((way, place) => [way, [['cost', 1 + (LAST_WAY_SURCHARGE * place) / ways.length]]]),
  );
  needs.forEach((need, index) => {
    const [met, capped, earned] = [`met ${index}`, `capped ${index}`, `earned ${index}`];
    constraints.set(met, { min: need.tenths });
    for (const way of need.ways) variables.get(way)?.push([met, 1]);
    if (need.creditTenths === 0) return;

    // Credit is no more than its cap, and no more than the simulator time that is planned.
    constraints.set(capped, { max: need.creditTenths }).set(earned, { min: 0 });
    for (const way of need.creditWays) variables.get(way)?.push([earned, 1]);
    variables.set(`credit ${index}`, [
      [met, 1],
      [capped, 1],
      [earned, -1],
    ]);
  });

  const solution = solve({ direction: 'minimize', objective: 'cost', constraints, variables });
  return new Map(
    solution.variables.flatMap(([way, tenths]) =>
      typeof way === 'string' ? [] : [[way, Math.ceil(tenths - ROUNDING_SLACK)] as const],
    ),
  );
}
