import { useEffect, useEffectEvent, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import type { ScrollView, View } from 'react-native';

import { space } from '@/theme';
import { useReducedMotion } from '@/ui/useReducedMotion';

import type { FlightControl } from './flightForm';

/**
 * Scrolls to the messages after each failed save: as far up as still shows the first box of hours
 * that has one, so that those in the details above it are seen too.
 */
export function useRevealProblems(control: FlightControl) {
  const { errors, submitCount } = useFormState({ control });
  const animated = !useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const wrongBoxRef = useRef<View>(null);

  const reveal = useEffectEvent(() => {
    const [scroll, content, box] = [scrollRef.current, contentRef.current, wrongBoxRef.current];
    const { tagIds, notes, ...above } = errors;
    if (box && content) {
      scroll?.getNativeScrollRef()?.measure((_x, _y, _width, visibleHeight) => {
        box.measureLayout(content, (_left, top, _boxWidth, height) => {
          scroll.scrollTo({ y: Math.max(0, top + height + space.md - visibleHeight), animated });
        });
      });
    } else if (Object.keys(above).length > 0) scroll?.scrollTo({ y: 0, animated });
    else if (tagIds ?? notes) scroll?.scrollToEnd({ animated });
  });

  useEffect(() => {
    if (submitCount > 0) reveal();
  }, [submitCount]);

  return { scrollRef, contentRef, wrongBoxRef };
}
