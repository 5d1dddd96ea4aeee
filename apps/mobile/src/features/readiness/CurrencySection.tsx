import {
  currencyByAircraft,
  REQUIREMENT_KIND_LABELS,
  STATUS_LABELS,
  untrackedAircraft,
  type Readiness,
} from '@rotorbook/domain';

import { useLogbook } from '@/store/logbookStore';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { SectionHeading } from '@/ui/SectionHeading';
import { StatusBadge } from '@/ui/StatusBadge';

import { CurrencyCard } from './CurrencyCard';
import { chooseTemplate, newRequirement } from './newRequirement';

type CurrencySectionProps = { readiness: Readiness; onCheckDay: () => void };

export function CurrencySection({ readiness, onCheckDay }: CurrencySectionProps) {
  const logbook = useLogbook();
  const groups = currencyByAircraft(readiness, logbook);
  const untracked = readiness.loading ? [] : untrackedAircraft(logbook);
  const isEmpty = groups.length + untracked.length === 0;

  return (
    <>
      <SectionHeading
        title={REQUIREMENT_KIND_LABELS.currency}
        action={{ label: 'Check another day', onPress: onCheckDay }}
      />
      {groups.map((group) => (
        <CurrencyCard key={group.aircraftIds.join()} group={group} />
      ))}
      {untracked.length > 0 && (
        <RowGroup>
          {untracked.map(({ id, designation }) => (
            <ListRow
              key={id}
              title={designation}
              subtitle="Add its currency"
              trailing={<StatusBadge status="grey" label={STATUS_LABELS.grey} />}
              onPress={() => newRequirement('aircraft_currency', id)}
            />
          ))}
        </RowGroup>
      )}
      {isEmpty && (
        <RowGroup>
          <ListRow
            icon="add"
            title="Add currency"
            subtitle="Aircraft, NVG, hoist or your own"
            onPress={() => chooseTemplate('currency')}
          />
        </RowGroup>
      )}
    </>
  );
}
