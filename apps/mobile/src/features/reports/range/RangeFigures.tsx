import {
  CATEGORY_LABELS,
  countOf,
  formatHours,
  percentOf,
  type DayRange,
  type TotalCategory,
  type Totals,
} from '@rotorbook/domain';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';
import { Card } from '@/ui/Card';
import { Grid } from '@/ui/Grid';
import { Stat } from '@/ui/Stat';

import { useOpenFigure } from '../useOpenFigure';

type RangeFiguresProps = { totals: Totals; range: DayRange };

const SHOWN: TotalCategory[] = [
  'total',
  'aircraft',
  'sim',
  'day',
  'hood',
  'weather',
  'night',
  'nvg',
  'nvs',
];

function noteOn(category: TotalCategory, totals: Totals): string {
  if (category === 'total') return countOf(totals.flights, 'flight');
  if (totals[category] === 0) return 'None';
  if (category === 'night') return `${formatHours(totals.unaided_night)} unaided`;
  const whole = category === 'nvg' || category === 'nvs' ? 'night' : 'total';
  return `${percentOf(totals[category], totals[whole]) || '<1'}% of ${whole}`;
}

export function RangeFigures({ totals, range }: RangeFiguresProps) {
  const openFigure = useOpenFigure(range);
  return (
    <View role="group" aria-label="Totals for these dates">
      <Grid columns={3} minCellWidth={106}>
        {SHOWN.map((category) => {
          const label = CATEGORY_LABELS[category];
          const open = () => openFigure(label, { categories: [category] });
          return (
            <Card key={category} onPress={totals[category] ? open : undefined} style={styles.tile}>
              <Stat
                label={label}
                value={formatHours(totals[category])}
                note={noteOn(category, totals)}
              />
            </Card>
          );
        })}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: space.sm, paddingRight: space.xxs },
});
