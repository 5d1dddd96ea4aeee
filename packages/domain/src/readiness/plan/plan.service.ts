import type { Day } from '../../day/day.types';
import { addsUp, simCreditOf } from '../../requirement/requirement.service';
import { flyingUpTo } from '../history.service';
import type { AssessedRequirement, Readiness, StatusLogbook } from '../readiness.types';
import { fewestHours, type HoursNeed } from './fewestHours.service';
import { type Need, needsThrough } from './needs.service';
import { type WayToFly, waysToFly, weigherOf } from './waysToFly.service';

/** `tenths` is zero where a flight of any length will do. `serves` is most urgent first. */
export type PlannedFlying = WayToFly & { tenths: number; serves: AssessedRequirement[] };

export type FlyingPlan = {
  through: Day;
  tenths: number;
  /** What serves the most urgent need comes first. */
  flying: PlannedFlying[];
  /** What needs flying that none of the pilot's aircraft can give. */
  unplanned: AssessedRequirement[];
};

type WeighedNeed = Need & { weigh: ReturnType<typeof weigherOf> };

function hoursNeedsOf(needs: readonly WeighedNeed[], ways: readonly WayToFly[]): HoursNeed[] {
  const timed = needs
    .filter(({ tenths }) => tenths > 0)
    .map((need) => ({ ...need, serving: ways.filter((way) => need.weigh(way).tenths > 0) }))
    .filter(({ serving }) => serving.length > 0);
  const usefulness = (way: WayToFly) => timed.filter(({ serving }) => serving.includes(way)).length;

  return timed.map(({ item: { requirement, period }, tenths, serving, weigh }) => {
    // Hours that one flight must hold stay on one line of the plan, however the rest is flown.
    const inOneFlight = requirement.kind === 'currency' && !addsUp(requirement);
    const best = inOneFlight && serving.reduce((a, b) => (usefulness(b) > usefulness(a) ? b : a));
    const creditTenths = simCreditOf(requirement) - (period?.creditedTenths ?? 0);
    const earnsCredit = (way: WayToFly) => way.aircraft && weigh(way).simTenths > 0;
    return {
      tenths,
      ways: new Set(best ? [best] : serving),
      creditTenths,
      creditWays: new Set(creditTenths > 0 ? ways.filter(earnsCredit) : []),
    };
  });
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
  for (const { item, weigh } of needs) {
    const serves = (way: WayToFly) => {
      const { tenths, simTenths } = weigh(way);
      return tenths + simTenths > 0;
    };
    const serving = [...planned.keys()].filter(serves);
    const choices = item.requirement.kind === 'currency' ? ways : allWays;
    const another = serving.length === 0 && choices.find(serves);
    if (another) planned.set(another, 0);
    else if (serving.length === 0) unplanned.push(item);

    for (const way of another ? [another] : serving) {
      const line = flying.get(way) ?? { ...way, tenths: planned.get(way) ?? 0, serves: [] };
      line.serves.push(item);
      flying.set(way, line);
    }
  }

  const tenths = [...planned.values()].reduce((sum, each) => sum + each, 0);
  return { through, tenths, flying: [...flying.values()], unplanned };
}
