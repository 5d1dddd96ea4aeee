import {
  countOf,
  formatMonth,
  monthStart,
  partsOf,
  shortMonthName,
  weeksOfMonth,
  type Day,
  type Month,
} from '@rotorbook/domain';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { corners, seriesColors, space, useTheme } from '@/theme';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

const CELL = 10;

type MiniMonthProps = { month: Month; days: ReadonlyMap<Day, number>; onPress: () => void };

/** A month at a glance: one square for each day, filled where it was flown. */
export function MiniMonth({ month, days, onPress }: MiniMonthProps) {
  const { colors, scheme } = useTheme();
  const squares = weeksOfMonth(month).flatMap((week, row) =>
    week.flatMap((day, column) =>
      day ? { flown: days.has(day), path: `M${column * CELL + 3} ${row * CELL + 3}h4v4h-4z` } : [],
    ),
  );
  const flown = squares.filter((square) => square.flown);
  const layers = [
    { color: colors.hairline, drawn: squares.filter((square) => !square.flown) },
    { color: seriesColors[scheme][0], drawn: flown },
  ];
  return (
    <Tappable
      aria-label={`${formatMonth(month)}: ${countOf(flown.length, 'flying day')}`}
      onPress={onPress}
      style={styles.month}
    >
      <Text variant="badge" tone="secondary">
        {shortMonthName(partsOf(monthStart(month)).month)}
      </Text>
      <View aria-hidden style={styles.squares}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${7 * CELL} ${6 * CELL}`}>
          {layers.map(({ color, drawn }) => (
            // A wide stroke with round joins gives each square its rounded corners.
            <Path
              key={color}
              d={drawn.map((square) => square.path).join('')}
              fill={color}
              stroke={color}
              strokeWidth={4.2}
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  month: { gap: space.xxs, maxWidth: 120, borderRadius: corners.badge / 2 },
  squares: { aspectRatio: 7 / 6, pointerEvents: 'none' },
});
