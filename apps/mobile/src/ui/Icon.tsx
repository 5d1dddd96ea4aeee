// The package's index would ship every one of its icon fonts.
import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { useTheme, type Tone } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export type IconProps = { name: IconName; size?: number; tone?: Tone; color?: string };

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 20, tone = 'primary', color }: IconProps) {
  const { tones } = useTheme();
  return (
    // The box holds the icon's place while its font loads.
    <View aria-hidden style={[styles.box, { width: size, height: size }]}>
      <Ionicons name={name} size={size} color={color ?? tones[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
