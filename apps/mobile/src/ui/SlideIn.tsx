import { useEffect, useState } from 'react';
import { Animated, type ViewProps } from 'react-native';

import { space } from '@/theme';

import { animateTo } from './motion';
import { useReducedMotion } from './useReducedMotion';

/** Rises a little into place as it appears, unless the user has asked for less motion. */
export function SlideIn({ style, ...rest }: ViewProps) {
  const still = useReducedMotion();
  const [translateY] = useState(() => (still ? null : new Animated.Value(space.lg)));

  useEffect(() => {
    if (!translateY) return;
    animateTo(translateY, 0).start();
    return () => translateY.stopAnimation();
  }, [translateY]);

  return <Animated.View {...rest} style={[style, translateY && { transform: [{ translateY }] }]} />;
}
