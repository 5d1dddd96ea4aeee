import {
  countRoster,
  type Day,
  sumOfTenths,
  type UnitFigures,
  type UnitsOverview,
} from '@rotorbook/domain';

import type { ServerContext } from '../../../context';
import type { User } from '../../account/account.types';
import { inSnapshot } from '../../logbook/logbook.queries';
import { selectManagedUnits } from '../units.queries';
import { sumHours } from './hours.service';
import { selectSharingAviators } from './roster.queries';
import { assessAviators, refusePastDay } from './roster.service';

const MONTHS = 12;

export function overviewOf(
  context: ServerContext,
  manager: User,
  on?: Day,
): Promise<UnitsOverview> {
  refusePastDay(context, on);
  return inSnapshot(context.db, async (db) => {
    const units = await selectManagedUnits(db, manager.id);
    const sharing = await selectSharingAviators(
      db,
      units.map(({ id }) => id),
    );
    const assessed = await assessAviators(context, db, sharing, on);
    const hours = await sumHours(context, db, sharing, { months: MONTHS, category: 'total' });
    const monthly = new Map(hours.aviators.map((each) => [each.userId, each.monthlyTenths]));

    const figuresOf = (aviators: typeof assessed): UnitFigures => ({
      aviators: aviators.length,
      counts: countRoster(aviators.map(({ shared }) => shared)),
      recentTenths: sumOfTenths(aviators.map(({ recentTenths }) => recentTenths)),
      monthlyTenths: Array.from({ length: MONTHS }, (_, month) =>
        sumOfTenths(aviators.map(({ shared }) => monthly.get(shared.userId)?.[month] ?? 0)),
      ),
    });
    return {
      range: hours.range,
      all: figuresOf(assessed),
      aircraft: hours.aircraft,
      units: units.map((unit) => ({
        ...unit,
        ...figuresOf(assessed.filter(({ unitIds }) => unitIds.includes(unit.id))),
      })),
    };
  });
}
