import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '@/theme';

import { noteTap, useShieldedTap } from './lastTap';

type TapShieldProps = { children: ReactNode };

/**
 * Keeps the second half of a double tap from pressing what the first half brought up. It covers
 * only a fingertip, so a quick tap anywhere else goes through.
 */
export function TapShield({ children }: TapShieldProps) {
  const tap = useShieldedTap((state) => state.tap);
  return (
    <View onStartShouldSetResponderCapture={noteTap} style={styles.frame}>
      {children}
      {tap && <View collapsable={false} style={[styles.shield, { left: tap.x, top: tap.y }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  shield: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    margin: -TOUCH_TARGET / 2,
  },
});
