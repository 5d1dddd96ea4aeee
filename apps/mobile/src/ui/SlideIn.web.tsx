import './slideIn.css';

import { View, type ViewProps } from 'react-native';

import { useReducedMotion } from './useReducedMotion';

const RISING: object = {
  animationName: 'slide-in',
  animationDuration: '180ms',
  animationTimingFunction: 'cubic-bezier(0.33, 1, 0.68, 1)',
};

/** A CSS animation, since in a browser `Animated` renders again for every frame. */
export function SlideIn({ style, ...rest }: ViewProps) {
  const still = useReducedMotion();
  return <View {...rest} style={[style, !still && RISING]} />;
}
