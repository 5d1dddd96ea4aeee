import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { corners, palettes } from '@/theme';

const BLADE_ANGLES = [20, 110, 200, 290];

type RotorDiscProps = { size: number; style?: StyleProp<ViewStyle> };

/** A four-blade rotor from above, in plain views so that start-up needs no SVG library. */
export function RotorDisc({ size, style }: RotorDiscProps) {
  const hub = { width: size * 0.15, height: size * 0.15, borderWidth: size * 0.04 };
  const blade = { width: size * 0.36, height: size * 0.08 };
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }, style]}>
      <View style={[styles.ring, styles.tipPath]} />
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
  ring: { position: 'absolute', borderRadius: corners.pill, borderColor: palettes.light.onHero },
  tipPath: { width: '100%', height: '100%', borderWidth: 1, opacity: 0.6 },
  blade: {
    position: 'absolute',
    borderRadius: corners.pill,
    backgroundColor: palettes.light.onHero,
  },
});
