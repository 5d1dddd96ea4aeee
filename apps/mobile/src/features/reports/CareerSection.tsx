import {
  CATEGORY_LABELS,
  countOf,
  TOTAL_CATEGORIES,
  type Breakdown,
  type CareerSummary,
} from '@rotorbook/domain';

import { Card } from '@/ui/Card';
import { Column } from '@/ui/Column';
import { SectionHeading } from '@/ui/SectionHeading';
import { SideBySide } from '@/ui/SideBySide';

import { BreakdownList } from './BreakdownList';
import { BREAKDOWN_WORDS } from './breakdowns';
import { ShareRow } from './ShareRow';
import { useOpenFigure } from './useOpenFigure';

type CareerSectionProps = { career: CareerSummary };

export function CareerSection({ career }: CareerSectionProps) {
  const openFigure = useOpenFigure();
  const { totals } = career;
  const cardBy = (by: Breakdown) => (
    <Card role="group" aria-label={BREAKDOWN_WORDS[by].title} title={BREAKDOWN_WORDS[by].title}>
      <BreakdownList summary={career} by={by} />
    </Card>
  );
  return (
    <>
      <SectionHeading title="Career totals" note={countOf(totals.flights, 'logged flight')} />
      <SideBySide>
        <Column>
          <Card role="group" aria-label="By category" title="By category">
            {TOTAL_CATEGORIES.filter((category) => category !== 'total').map((category) => (
              <ShareRow
                key={category}
                label={CATEGORY_LABELS[category]}
                tenths={totals[category]}
                sim={category === 'sim' ? totals.sim : 0}
                whole={totals.total}
                onPress={
                  totals[category] > 0
                    ? () => openFigure(CATEGORY_LABELS[category], { categories: [category] })
                    : undefined
                }
              />
            ))}
          </Card>
          {cardBy('aircraft')}
        </Column>
        <Column>
          {cardBy('duty')}
          {cardBy('mission')}
        </Column>
      </SideBySide>
    </>
  );
}
