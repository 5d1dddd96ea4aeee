import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { corners, useTheme, type Tone } from '@/theme';

import { Text } from './Text';

type CountDotProps = { count: number; tone?: Tone; style?: StyleProp<ViewStyle> };

/** A small count on a control, whose own label must say what is counted. Zero shows nothing. */
export function CountDot({ count, tone = 'action', style }: CountDotProps) {
  const { tones, colors } = useTheme();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.dot, { backgroundColor: tones[tone] }, style]}>
      <Text
        variant="badge"
        weight="bold"
        maxFontSizeMultiplier={1.2}
        style={{ color: colors.card }}
      >
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: corners.pill,
  },
});
