import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';

import { corners, space, themed } from '@/theme';

import { animateTo } from './motion';
import { useReducedMotion } from './useReducedMotion';

const PULSE_MS = 800;

type SkeletonProps = {
  /** What a screen reader says. */
  label?: string;
  count?: number;
  height?: number;
};

/** Grey blocks that hold the place of what is loading. */
export function Skeleton({ label = 'Loading', count = 1, height = 72 }: SkeletonProps) {
  const styles = useStyles();
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (still) return;
    const pulse = Animated.loop(
      Animated.sequence([animateTo(opacity, 0.5, PULSE_MS), animateTo(opacity, 1, PULSE_MS)]),
    );
    pulse.start();
    return () => pulse.stop();
  }, [opacity, still]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.blocks, { opacity }]}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = themed(({ colors }) => ({
  blocks: { gap: space.xs },
  block: { backgroundColor: colors.hairline, borderRadius: corners.card },
}));
