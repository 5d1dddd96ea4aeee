import {
  describeUnjudgedAviators,
  flyingAsCsv,
  formatCount,
  formatHours,
  groupFlying,
  sumOfTenths,
  type UnitPlan,
} from '@rotorbook/domain';
import { shieldCheckmarkOutline } from 'ionicons/icons';

import { LabelFilters, NoMatches, RemindButton } from '@/features/members';
import { ExportButtons } from '@/features/roster';
import { useRosterFilters } from '@/store/useRosterFilters';
import { useScope } from '@/store/useUnits';
import { EmptyView } from '@/ui/EmptyView';
import { Hero } from '@/ui/Hero';
import { Layout } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { SearchBox } from '@/ui/SearchBox';

import { FlyingCard } from './FlyingCard';

export function FlyingNeeds({ plan: { aviators } }: { plan: UnitPlan }) {
  const { unitId } = useScope();
  const filters = useRosterFilters();
  const shown = filters.find(aviators);
  const groups = groupFlying(shown);
  const fliers = shown.filter(({ flying }) => flying.length > 0);
  const stranded = shown.filter(({ unplanned }) => unplanned);
  const blindSpots = describeUnjudgedAviators(shown);
  const figures = [
    {
      value: formatHours(sumOfTenths(groups.map(({ tenths }) => tenths))),
      unit: 'h',
      label: 'Aviator hours to fly',
    },
    {
      value: formatCount(groups.reduce((sum, { flights }) => sum + flights, 0)),
      label: 'More flights, of any length',
    },
    {
      value: formatCount(fliers.length),
      unit: `of ${formatCount(shown.length)}`,
      label: 'Aviators who must fly',
    },
  ];

  return (
    <>
      <Hero label="Summary" eyebrow={filters.summary} figures={figures} />
      <Layout as="controls">
        <SearchBox label="Find an aviator" value={filters.search} onChange={filters.setSearch} />
        <LabelFilters people={aviators} value={filters.labels} onChange={filters.setLabels} />
        {unitId && <RemindButton aviators={shown} suggested={fliers} />}
        <ExportButtons name="flying" csv={() => flyingAsCsv(groups)} />
      </Layout>
      {blindSpots && <Notice>{blindSpots}</Notice>}
      {shown.length === 0 && <NoMatches />}
      {shown.length > 0 && groups.length + stranded.length === 0 && (
        <EmptyView
          icon={shieldCheckmarkOutline}
          title="Nothing to fly"
          line="Nothing that these aviators track needs a flight by then. Choose a later day to plan ahead."
        />
      )}
      {groups.map((group) => (
        <FlyingCard key={group.aircraft + group.condition} group={group} />
      ))}
      {stranded.length > 0 && (
        <Notice>
          No aircraft in their logbook can give these:
          <ul>
            {stranded.map(({ userId, name, unplanned }) => (
              <li key={userId}>
                <strong>{name}</strong>: {unplanned}
              </li>
            ))}
          </ul>
        </Notice>
      )}
    </>
  );
}
