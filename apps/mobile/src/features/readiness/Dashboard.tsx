import { minimumsOf, type Readiness } from '@rotorbook/domain';

import { SideBySide } from '@/ui/SideBySide';

import { CurrencySection } from './CurrencySection';
import { ItemsSection } from './ItemsSection';
import { MinimumsHero } from './MinimumsHero';
import { NextUpHero } from './NextUpHero';

type DashboardProps = { readiness: Readiness; onCheckDay: () => void };

export function Dashboard({ readiness, onCheckDay }: DashboardProps) {
  const minimums = minimumsOf(readiness);
  const mostUrgent = readiness.items.find(
    ({ requirement }) => requirement.kind !== 'semiannual_min',
  );
  // An overdue physical must not hide below a screenful of green.
  const itemsLead =
    mostUrgent?.requirement.kind === 'readiness_item' &&
    ['red', 'amber'].includes(mostUrgent.status);
  const currency = <CurrencySection key="currency" readiness={readiness} onCheckDay={onCheckDay} />;
  const items = <ItemsSection key="items" readiness={readiness} />;

  return (
    <>
      {minimums.length > 0 ? (
        <MinimumsHero minimums={minimums} />
      ) : (
        mostUrgent && <NextUpHero item={mostUrgent} />
      )}
      <SideBySide>{itemsLead ? [items, currency] : [currency, items]}</SideBySide>
    </>
  );
}
