import { countRoster, sumOfTenths, type UnitFigures, type UnitsOverview } from '@rotorbook/domain';
import type { JobContext } from '../../../workers/jobs';
import { withJudgements } from '../judging/judgements.worker';
import { aviatorsInView, personOf, type UnitView } from './aviators.service';
import { sumHours } from './hours.service';

const MONTHS = 12;

export async function overviewOf(context: JobContext, view: UnitView): Promise<UnitsOverview> {
  const { units, aviators } = await aviatorsInView(context, view);
  const judged = await withJudgements(context, aviators, ['totals']);
  const hours = await sumHours(context, context.db, aviators, {
    months: MONTHS,
    category: 'total',
  });
  const monthly = new Map(hours.aviators.map((each) => [each.userId, each.monthlyTenths]));

  const figuresOf = (some: typeof judged): UnitFigures => ({
    aviators: some.length,
    counts: countRoster(some.map((each) => personOf(each, each.totals.status, view))),
    recentTenths: sumOfTenths(some.map(({ totals }) => totals.recentTenths)),
    monthlyTenths: Array.from({ length: MONTHS }, (_, month) =>
      sumOfTenths(some.map(({ userId }) => monthly.get(userId)?.[month] ?? 0)),
    ),
  });
  /** As on its own roster, where another unit's sets do not count. */
  const inUnit = (unitId: string) =>
    judged.flatMap((aviator) => {
      const membership = aviator.memberships.find((each) => each.unitId === unitId);
      return membership
        ? { ...aviator, sets: aviator.sets.filter(({ memberId }) => memberId === membership.id) }
        : [];
    });

  return {
    range: hours.range,
    all: figuresOf(judged),
    aircraft: hours.aircraft,
    units: units.map((unit) => ({ ...unit, ...figuresOf(inUnit(unit.id)) })),
  };
}
