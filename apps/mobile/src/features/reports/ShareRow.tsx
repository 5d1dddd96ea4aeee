import { formatHours } from '@rotorbook/domain';
import { View } from 'react-native';

import { corners, seriesColors, space, themed, TOUCH_TARGET } from '@/theme';
import { Caption } from '@/ui/Caption';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

type ShareRowProps = {
  label: string;
  note?: string;
  tenths: number;
  /** The part of `tenths` that was flown in a simulator, drawn lighter. */
  sim: number;
  /** What a full bar stands for. */
  whole: number;
  onPress?: () => void;
};

/** Some hours, over a bar that shows their share. */
export function ShareRow({ label, note, tenths, sim, whole, onPress }: ShareRowProps) {
  const styles = useStyles();
  const shareOf = (part: number) => ({ width: `${(part / whole) * 100}%` }) as const;
  const content = (
    <>
      <View style={styles.words}>
        <Text weight="semibold">{label}</Text>
        <Text weight="bold" tabular style={styles.hours}>
          {formatHours(tenths)}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.aircraft, shareOf(tenths - sim)]} />
        {sim > 0 && <View style={[styles.sim, shareOf(sim)]} />}
      </View>
      <Caption>{note}</Caption>
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = themed(({ colors, scheme }) => ({
  row: {
    gap: space.xxs,
    minHeight: TOUCH_TARGET,
    marginHorizontal: -space.xs,
    marginVertical: -6,
    paddingHorizontal: space.xs,
    paddingVertical: 6,
    borderRadius: corners.badge,
  },
  words: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
  hours: { flexShrink: 0 },
  track: {
    flexDirection: 'row',
    height: 6,
    overflow: 'hidden',
    backgroundColor: colors.well,
    borderRadius: corners.pill,
  },
  aircraft: { backgroundColor: seriesColors[scheme][0] },
  sim: { backgroundColor: seriesColors[scheme][1] },
}));
