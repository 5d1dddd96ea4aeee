import { minimumsOf, type Readiness } from '@rotorbook/domain';

import { SideBySide } from '@/components/ui/SideBySide';
import { useHasColumns } from '@/hooks/usePane';

import { CurrencySection } from './CurrencySection';
import { ItemsSection } from './ItemsSection';
import { MinimumsHero } from './MinimumsHero';
import { NextUpHero } from './NextUpHero';

type DashboardProps = { readiness: Readiness; onCheckDay: () => void };

export function Dashboard({ readiness, onCheckDay }: DashboardProps) {
  const hasColumns = useHasColumns();
  const minimums = minimumsOf(readiness);
  const [mostUrgent] = readiness.items;
  const items = <ItemsSection readiness={readiness} />;
  return (
    <SideBySide>
      <>
        {minimums.length > 0 ? (
          <MinimumsHero minimums={minimums} />
        ) : (
          mostUrgent && <NextUpHero item={mostUrgent} />
        )}
        {hasColumns && items}
      </>
      <>
        <CurrencySection readiness={readiness} onCheckDay={onCheckDay} />
        {!hasColumns && items}
      </>
    </SideBySide>
  );
}
