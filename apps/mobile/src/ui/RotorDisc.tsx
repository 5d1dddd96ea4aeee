import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { corners } from '@/theme';

const BLADE_ANGLES = [20, 110, 200, 290];

type RotorDiscProps = { size: number; color: string; style?: StyleProp<ViewStyle> };

/** A four-blade rotor from above, in plain views so that start-up needs no SVG library. */
export function RotorDisc({ size, color, style }: RotorDiscProps) {
  const hub = {
    width: size * 0.15,
    height: size * 0.15,
    borderWidth: size * 0.04,
    borderColor: color,
  };
  const blade = { width: size * 0.36, height: size * 0.08, backgroundColor: color };
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }, style]}>
      <View style={[styles.ring, styles.tipPath, { borderColor: color }]} />
      <View style={[styles.ring, hub]} />
      {BLADE_ANGLES.map((angle) => (
        <View
          key={angle}
          style={[
            styles.blade,
            blade,
            { transform: [{ rotate: `${angle}deg` }, { translateX: size * 0.28 }] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  ring: { position: 'absolute', borderRadius: corners.pill },
  tipPath: { width: '100%', height: '100%', borderWidth: 1, opacity: 0.6 },
  blade: {
    position: 'absolute',
    borderRadius: corners.pill,
  },
});
