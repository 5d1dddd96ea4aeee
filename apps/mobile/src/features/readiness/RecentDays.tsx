import { View } from 'react-native';

import { themed } from '@/theme';

const HEIGHT = 16;
const UNFLOWN_HEIGHT = 4;

type RecentDaysProps = { tenthsByDay: readonly number[] };

/** A bar for each day, oldest first. It only pictures the figure above it. */
export function RecentDays({ tenthsByDay }: RecentDaysProps) {
  const styles = useStyles();
  const heightPerTenth = (HEIGHT - UNFLOWN_HEIGHT) / Math.max(1, ...tenthsByDay);
  return (
    <View aria-hidden style={styles.days}>
      {tenthsByDay.map((tenths, index) => (
        <View
          key={index}
          style={[
            styles.day,
            tenths > 0 && styles.flown,
            { height: UNFLOWN_HEIGHT + tenths * heightPerTenth },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  // It takes a meter's room, so that the hero is one height with a minimum or without.
  days: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
    height: HEIGHT,
    marginTop: -6,
    marginBottom: -2,
  },
  day: { flex: 1, backgroundColor: colors.well, borderRadius: 2 },
  flown: { backgroundColor: colors.actionText },
}));
