import {
  aircraftTimeOf,
  CATEGORY_LABELS,
  formatHours,
  type CareerSummary,
  type FlightFilter,
  type TotalCategory,
} from '@rotorbook/domain';
import { StyleSheet } from 'react-native';

import { corners, space, TOUCH_TARGET } from '@/theme';
import { Caption } from '@/ui/Caption';
import { Hero } from '@/ui/Hero';
import { Row } from '@/ui/Row';
import { Stat } from '@/ui/Stat';
import { Tappable } from '@/ui/Tappable';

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
      <Row gap="none" wrap style={styles.figures}>
        {figures.map(({ label, tenths, filter }) => (
          <Tappable
            key={label}
            disabled={tenths === 0}
            onPress={() => openFigure(label, filter)}
            style={styles.figure}
          >
            <Stat label={label} value={formatHours(tenths)} size="small" />
          </Tappable>
        ))}
      </Row>
    </Hero>
  );
}

const styles = StyleSheet.create({
  figures: { maxWidth: 480, margin: -space.xxs },
  figure: { flexGrow: 1, minHeight: TOUCH_TARGET, padding: space.xxs, borderRadius: corners.badge },
});
