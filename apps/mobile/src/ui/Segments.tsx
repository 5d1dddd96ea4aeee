import { View } from 'react-native';

import { haptic } from '@/services/haptics';
import { corners, space, themed, TOUCH_TARGET } from '@/theme';

import { Tappable } from './Tappable';
import { Text } from './Text';

type SegmentsProps<Value> = {
  /** What a screen reader calls the choice. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>) {
  const styles = useStyles();
  const choose = (chosen: Value) => {
    haptic('select');
    onChange(chosen);
  };
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={selected}
            onPress={() => choose(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <Text
              weight="semibold"
              align="center"
              tone={selected ? 'primary' : 'secondary'}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themed(({ colors, scheme }) => {
  // The chosen segment is the lighter one in either scheme.
  const [track, thumb] =
    scheme === 'light' ? [colors.hairline, colors.card] : [colors.well, colors.raised];
  return {
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      backgroundColor: track,
      borderRadius: TOUCH_TARGET / 2,
    },
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      minHeight: TOUCH_TARGET,
      paddingHorizontal: space.xs,
      borderWidth: 3,
      borderColor: track,
      borderRadius: corners.pill,
      outlineOffset: -2,
    },
    selected: { backgroundColor: thumb },
    label: { fontSize: 14 },
  };
});
