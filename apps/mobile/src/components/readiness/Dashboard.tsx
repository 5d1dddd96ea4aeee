import { minimumsOf, type Readiness } from '@rotorbook/domain';

import { SideBySide } from '@/components/ui/SideBySide';
import { useHasColumns, useIsWide } from '@/hooks/usePane';

import { CurrencySection } from './CurrencySection';
import { ItemsSection } from './ItemsSection';
import { MinimumsHero } from './MinimumsHero';
import { NextUpHero } from './NextUpHero';

type DashboardProps = { readiness: Readiness; onCheckDay: () => void };

export function Dashboard({ readiness, onCheckDay }: DashboardProps) {
  const hasColumns = useHasColumns();
  const isWide = useIsWide();
  const minimums = minimumsOf(readiness);
  const mostUrgent = readiness.items.find(({ rule }) => rule.kind !== 'semiannual_min');
  // In one column, an overdue physical must not hide below a screenful of green.
  const itemsLead =
    mostUrgent?.rule.kind === 'readiness_item' && ['red', 'amber'].includes(mostUrgent.status);
  const items = <ItemsSection readiness={readiness} />;
  // In a wide window they keep their place, and the keyboard's focus, when a detail opens beside.
  const itemsFirst = isWide || hasColumns || itemsLead;

  return (
    <SideBySide>
      <>
        {minimums.length > 0 ? (
          <MinimumsHero minimums={minimums} />
        ) : (
          mostUrgent && <NextUpHero item={mostUrgent} />
        )}
        {itemsFirst && items}
      </>
      <>
        <CurrencySection readiness={readiness} onCheckDay={onCheckDay} />
        {!itemsFirst && items}
      </>
    </SideBySide>
  );
}
