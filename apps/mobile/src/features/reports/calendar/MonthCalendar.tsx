import {
  formatDay,
  formatHours,
  partsOf,
  WEEKDAY_NAMES,
  weeksOfMonth,
  type Day,
  type Month,
} from '@rotorbook/domain';
import { View } from 'react-native';

import { useOpenFlights } from '@/shell/useOpenFlights';
import { useToday } from '@/store/useToday';
import { corners, space, themed, TOUCH_TARGET } from '@/theme';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

// Seven columns cannot wrap, so their text stops growing where it would no longer fit.
const CELL_TEXT = { align: 'center', maxFontSizeMultiplier: 1.3 } as const;

type MonthCalendarProps = { month: Month; days: ReadonlyMap<Day, number> };

export function MonthCalendar({ month, days }: MonthCalendarProps) {
  const styles = useStyles();
  const today = useToday();
  const openFlights = useOpenFlights();

  const cellOf = (day: Day | null, weekday: number) => {
    const tenths = day && days.get(day);
    const style = [styles.cell, day === today && styles.today];
    const number = day && partsOf(day).dayOfMonth;
    return day && tenths ? (
      <Tappable
        key={weekday}
        aria-label={`${formatDay(day)}: ${formatHours(tenths)} hours`}
        onPress={() => openFlights(formatDay(day), { from: day, to: day })}
        style={[style, styles.flown]}
      >
        <Text {...CELL_TEXT} variant="caption" weight="bold" tone="onAction">
          {number}
        </Text>
        <Text {...CELL_TEXT} variant="badge" weight="regular" tone="onAction">
          {formatHours(tenths)}
        </Text>
      </Tappable>
    ) : (
      <View key={weekday} aria-hidden style={[style, day !== null && styles.unflown]}>
        <Text {...CELL_TEXT} variant="caption" tone="secondary">
          {number}
        </Text>
      </View>
    );
  };

  return (
    <View style={styles.month}>
      <View aria-hidden style={styles.week}>
        {WEEKDAY_NAMES.map((name) => (
          <Text key={name} {...CELL_TEXT} variant="badge" tone="secondary" style={styles.weekday}>
            {name}
          </Text>
        ))}
      </View>
      {weeksOfMonth(month).map((week, index) => (
        <View key={index} style={styles.week}>
          {week.map(cellOf)}
        </View>
      ))}
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  month: { gap: 3, marginHorizontal: -space.xxs },
  week: { flexDirection: 'row', gap: 3 },
  weekday: { flex: 1, paddingBottom: space.xxs },
  cell: {
    flex: 1,
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: corners.badge,
  },
  unflown: { minHeight: 32, backgroundColor: colors.well },
  flown: { minHeight: TOUCH_TARGET, backgroundColor: colors.actionFill },
  today: { borderColor: colors.text },
}));
