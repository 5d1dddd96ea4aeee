import { Animated, Easing, Platform } from 'react-native';

/** The kit's one kind of movement: quick, and slowing as it arrives. */
export function animateTo(value: Animated.Value, toValue: number, duration = 180) {
  return Animated.timing(value, {
    toValue,
    duration,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
  });
}
