import {
  flightTrend,
  formatHours,
  legendOf,
  type DayRange,
  type Logbook,
  type TrendBar,
} from '@rotorbook/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { haptic } from '@/services/haptics';
import { useOpenFlights } from '@/shell/useOpenFlights';
import { corners, seriesColors, space, TOUCH_TARGET, useTheme } from '@/theme';
import { Card } from '@/ui/Card';
import { Pill } from '@/ui/Pill';
import { Row } from '@/ui/Row';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { TextLink } from '@/ui/TextLink';

import { BREAKDOWN_WORDS, datesOf, keysFilter } from '../breakdowns';
import { useOpenFigure } from '../useOpenFigure';
import { TrendChart } from './TrendChart';

type TrendCardProps = { logbook: Logbook; range: DayRange };

export function TrendCard({ logbook, range }: TrendCardProps) {
  const { scheme } = useTheme();
  const [by, setBy] = useState<'aircraft' | 'mission'>('aircraft');
  const [tapped, setTapped] = useState('');
  const trend = flightTrend(logbook, range, by);

  // A tap belongs to the range that it was made in, and lapses with a step to another.
  const tapOn = (bar: TrendBar) => `${range.start} ${range.end} ${bar.title}`;
  const selected = trend.bars.find((bar) => tapOn(bar) === tapped) ?? trend.focus;
  const select = (bar: TrendBar) => {
    haptic('select');
    setTapped(bar === selected ? '' : tapOn(bar));
  };
  const openFlights = useOpenFlights();
  const openFigure = useOpenFigure(selected?.range ?? range);

  return (
    <Card
      role="group"
      aria-label="Trend"
      title={trend.unit === 'month' ? 'Monthly hours' : 'Yearly hours'}
      action={{
        label: BREAKDOWN_WORDS[by].title,
        icon: 'swap-horizontal',
        onPress: () => setBy(by === 'aircraft' ? 'mission' : 'aircraft'),
      }}
    >
      <TrendChart trend={trend} selected={selected} onSelect={select} />
      {selected && (
        <Row justify="space-between" wrap>
          <Text weight="semibold">
            {selected.title} · {formatHours(selected.tenths)} h
          </Text>
          {selected.tenths > 0 && (
            <TextLink
              label="See flights"
              onPress={() => openFlights(selected.title, datesOf(selected.range))}
            />
          )}
        </Row>
      )}
      <View style={styles.legend}>
        {legendOf(trend, selected).map(({ label, keys, tenths }, place) => (
          <Tappable
            key={place}
            disabled={tenths === 0}
            onPress={() => openFigure(label, keysFilter(by, keys))}
            style={styles.series}
          >
            <Pill
              label={`${label}\u2002${formatHours(tenths)}`}
              dotColor={seriesColors[scheme][place]}
            />
          </Tappable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -space.xxs },
  // A full touch target around a small pill.
  series: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    marginVertical: -6,
    paddingVertical: 10,
    borderRadius: corners.badge,
  },
});
