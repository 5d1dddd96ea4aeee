import type { Day } from '../../day/day.types';
import { simCreditOf } from '../../requirement/requirement.service';
import type { Weight } from '../counting.service';
import { flyingUpTo } from '../history.service';
import type { AssessedRequirement, Readiness, StatusLogbook } from '../readiness.types';
import { fewestHours, type HoursNeed } from './fewestHours.service';
import { type Need, needsThrough } from './needs.service';
import { type WayToFly, waysToFly, weigherOf } from './waysToFly.service';

/** `tenths` is zero where a flight of any length will do. `serves` is most urgent first. */
export type PlannedFlying = WayToFly & { tenths: number; serves: AssessedRequirement[] };

type FlyingPlan = {
  through: Day;
  tenths: number;
  /** What serves the most urgent need comes first. */
  flying: PlannedFlying[];
  /** Currencies whose hours are on several lines, which must then be one flight. */
  inOneFlight: AssessedRequirement[];
  /** What needs flying that none of the pilot's aircraft can give. */
  unplanned: AssessedRequirement[];
};

type WeighedNeed = Need & { weigh: ReturnType<typeof weigherOf> };

const counts = ({ tenths, simTenths }: Weight) => tenths + simTenths > 0;

function hoursNeedsOf(needs: readonly WeighedNeed[], ways: readonly WayToFly[]): HoursNeed[] {
  return needs
    .filter(({ tenths }) => tenths > 0)
    .map(({ item: { requirement, period }, tenths, flightTenths, weigh }) => {
      const creditTenths = simCreditOf(requirement) - (period?.creditedTenths ?? 0);
      const earnsCredit = (way: WayToFly) => way.aircraft && weigh(way).simTenths > 0;
      return {
        tenths,
        flightTenths,
        ways: ways.filter((way) => weigh(way).tenths > 0),
        creditTenths,
        creditWays: creditTenths > 0 ? ways.filter(earnsCredit) : [],
      };
    })
    .filter((need) => need.ways.length > 0);
}

/** The planned ways that count toward a need. One that takes a whole flight needs it in one aircraft. */
function waysServing({ weigh, flightTenths }: WeighedNeed, planned: Map<WayToFly, number>) {
  const counting = [...planned].filter(([way]) => counts(weigh(way)));
  const heldBeside = ({ aircraft }: WayToFly) =>
    counting.reduce((sum, [way, tenths]) => sum + (way.aircraft === aircraft ? tenths : 0), 0);
  return counting.map(([way]) => way).filter((way) => heldBeside(way) >= flightTenths);
}

/**
 * The fewest hours, by aircraft and condition, that clear every Army requirement that is amber, red
 * or behind pace. With a later `through`, also what would lapse or fall behind by that day.
 */
export function whatToFlyNext(
  { items, day }: Pick<Readiness, 'items' | 'day'>,
  logbook: StatusLogbook,
  through: Day = day,
): FlyingPlan {
  const needs = needsThrough(through, items, flyingUpTo(logbook, day)).map((need) => ({
    ...need,
    weigh: weigherOf(need.item.requirement, logbook.aircraft),
  }));
  const allWays = waysToFly(
    needs.map(({ item }) => item.requirement),
    logbook,
  );

  // Among equals, hours go where they also give a currency the one flight that it needs.
  const onceOnly = needs.filter(
    ({ item, tenths }) => tenths === 0 && item.requirement.kind === 'currency',
  );
  const ways = allWays
    .map((way) => ({ way, serves: onceOnly.filter(({ weigh }) => weigh(way).tenths > 0).length }))
    .sort((a, b) => b.serves - a.serves)
    .map(({ way }) => way);
  const planned = fewestHours(hoursNeedsOf(needs, ways), ways);

  const flying = new Map<WayToFly, PlannedFlying>();
  const unplanned: AssessedRequirement[] = [];
  const inOneFlight: AssessedRequirement[] = [];
  for (const need of needs) {
    const { item, flightTenths, weigh } = need;
    const serving = waysServing(need, planned);
    const choices = item.requirement.kind === 'currency' ? ways : allWays;
    const another = serving.length === 0 && choices.find((way) => counts(weigh(way)));
    if (another) planned.set(another, 0);
    else if (serving.length === 0) unplanned.push(item);
    else if (serving.every((way) => (planned.get(way) ?? 0) < flightTenths)) inOneFlight.push(item);

    for (const way of another ? [another] : serving) {
      const line = flying.get(way) ?? { ...way, tenths: planned.get(way) ?? 0, serves: [] };
      line.serves.push(item);
      flying.set(way, line);
    }
  }

  const tenths = [...planned.values()].reduce((sum, each) => sum + each, 0);
  return { through, tenths, flying: [...flying.values()], inOneFlight, unplanned };
}
