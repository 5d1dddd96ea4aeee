import {
  describeUnjudgedAviators,
  formatCount,
  type RosterAviator,
  scopeRoster,
  type Shortfall,
  SHORTFALL_HORIZONS,
  shortfallsAsCsv,
  shortfallsOf,
} from '@rotorbook/domain';

import { NoMatches, RemindButton } from '@/features/members';
import { useAddressChoice } from '@/store/useAddress';
import { useRosterFilters } from '@/store/useRosterFilters';
import { Card } from '@/ui/Card';
import { Hero } from '@/ui/Hero';
import { Segments } from '@/ui/Segments';

import { ExportButtons } from '../ExportButtons';
import { RosterFilters } from '../RosterFilters';
import { NoShortfalls } from './NoShortfalls';
import { ShortfallTable } from './ShortfallTable';

type Props = { aviators: readonly RosterAviator[] };

const HORIZONS = SHORTFALL_HORIZONS.map((days) => ({ value: String(days), label: `${days} days` }));

export function ShortfallBoard({ aviators }: Props) {
  const filters = useRosterFilters();
  const [daysAhead, setDaysAhead] = useAddressChoice('ahead', SHORTFALL_HORIZONS, 30);
  const scoped = scopeRoster(filters.find(aviators), filters);
  const shortfalls = shortfallsOf(scoped, daysAhead);

  const affected = [...new Set(shortfalls.map(({ aviator }) => aviator))];
  const count = (label: string, counts: (shortfall: Shortfall) => boolean) => ({
    label,
    value: formatCount(shortfalls.filter(counts).length),
  });
  const figures = [
    count('Expired or missed', ({ status }) => status === 'red'),
    count(
      `Due soon or within ${daysAhead} days`,
      ({ status, item }) => status !== 'red' && item.kind !== 'semiannual_min',
    ),
    count(
      'Minimums at risk',
      ({ status, item }) => status !== 'red' && item.kind === 'semiannual_min',
    ),
    {
      label: 'Aviators affected',
      value: formatCount(affected.length),
      unit: `of ${formatCount(scoped.length)}`,
    },
  ];
  const blindSpots = describeUnjudgedAviators(scoped);
  const nothing = scoped.length === 0 ? <NoMatches /> : <NoShortfalls daysAhead={daysAhead} />;

  return (
    <>
      <Hero label="Summary" figures={figures} />
      <Card
        title={`The next ${daysAhead} days`}
        note={filters.summary || 'Nearest expiry first'}
        actions={
          <>
            <RemindButton aviators={scoped} suggested={affected} />
            <ExportButtons name="shortfalls" csv={() => shortfallsAsCsv(shortfalls)} />
            <Segments
              label="Look ahead"
              value={String(daysAhead)}
              choices={HORIZONS}
              onChange={setDaysAhead}
            />
          </>
        }
      >
        <RosterFilters aviators={aviators} />
        {shortfalls.length > 0 ? <ShortfallTable shortfalls={shortfalls} /> : nothing}
        {blindSpots && <p className="caption">{blindSpots}</p>}
      </Card>
    </>
  );
}
