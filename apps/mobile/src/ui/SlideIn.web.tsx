import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/theme';

import { useReducedMotion } from './useReducedMotion';

/** A CSS animation, since in a browser `Animated` renders again for every frame. */
export function SlideIn({ style, ...rest }: ViewProps) {
  const still = useReducedMotion();
  return <View {...rest} style={[style, !still && styles.rising]} />;
}

const rising = {
  animationKeyframes: [{ from: { transform: `translateY(${space.lg}px)` } }],
  animationDuration: '180ms',
  animationTimingFunction: 'cubic-bezier(0.33, 1, 0.68, 1)',
};

const styles = StyleSheet.create({ rising });
