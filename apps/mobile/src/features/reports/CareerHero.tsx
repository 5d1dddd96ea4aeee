import {
  aircraftTimeOf,
  CATEGORY_LABELS,
  formatHours,
  type CareerSummary,
  type FlightFilter,
  type TotalCategory,
} from '@rotorbook/domain';

import { Caption } from '@/ui/Caption';
import { Hero } from '@/ui/Hero';
import { HeroFigures } from '@/ui/HeroFigures';

import { useOpenFigure } from './useOpenFigure';

type CareerHeroProps = { career: CareerSummary; onGenerate: () => void };

export function CareerHero({ career, onGenerate }: CareerHeroProps) {
  const openFigure = useOpenFigure();
  const { totals, duty, broughtForward } = career;
  const figureOf = (category: TotalCategory) => ({
    label: CATEGORY_LABELS[category],
    tenths: totals[category],
    filter: { categories: [category] },
  });
  const figures: { label: string; tenths: number; filter: FlightFilter }[] = [
    figureOf('aircraft'),
    {
      label: 'PC',
      tenths: aircraftTimeOf(duty, 'PC'),
      filter: { duties: ['PC'], categories: ['aircraft'] },
    },
    figureOf(totals.nvs > totals.nvg ? 'nvs' : 'nvg'),
    figureOf('sim'),
  ];
  return (
    <Hero
      role="group"
      aria-label="Career"
      eyebrow="Career"
      corner={
        broughtForward.total > 0 && (
          <Caption>With {formatHours(broughtForward.total)} brought forward</Caption>
        )
      }
      figure={formatHours(totals.total)}
      unit="hours"
      actions={[{ label: 'Generate report', icon: 'document-text-outline', onPress: onGenerate }]}
    >
      <HeroFigures
        figures={figures.map(({ label, tenths, filter }) => ({
          label,
          value: formatHours(tenths),
          disabled: tenths === 0,
          onPress: () => openFigure(label, filter),
        }))}
      />
    </Hero>
  );
}
