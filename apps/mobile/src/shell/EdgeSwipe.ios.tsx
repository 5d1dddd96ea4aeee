import { useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { elevation, space } from '@/theme';
import { animateTo } from '@/ui/motion';

import type { EdgeSwipeProps } from './EdgeSwipe';

const BACK_FROM = 140;
// A flick counts for as far as it would carry in this time.
const COAST_SECONDS = 0.2;

/** A swipe from the left edge goes back, as in any iPhone app. */
export function EdgeSwipe({ enabled, onBack, children }: EdgeSwipeProps) {
  const [translateX] = useState(() => new Animated.Value(0));
  const swipe = Gesture.Pan()
    .withTestId('edge-swipe')
    .enabled(enabled)
    .hitSlop({ left: 0, width: space.xl })
    .activeOffsetX(space.sm)
    .runOnJS(true)
    .onUpdate(({ translationX }) => translateX.setValue(Math.max(0, translationX)))
    .onEnd(({ translationX, velocityX }, finished) => {
      if (finished && translationX + velocityX * COAST_SECONDS > BACK_FROM) onBack();
      // A screen with unsaved changes stays, to ask.
      animateTo(translateX, 0).start();
    });
  return (
    <GestureDetector gesture={swipe}>
      <Animated.View style={[styles.screen, { transform: [{ translateX }] }]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, boxShadow: elevation.card },
});
