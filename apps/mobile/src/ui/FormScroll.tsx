import { useEffect, useImperativeHandle, useRef, type Ref } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps } from 'react-native';

import { space } from '@/theme';

import { FormScrollContext } from './FormScope';

// Leaves the field's error in view too.
const ROOM_UNDER_FIELD = space.xxxl;

type FormScrollProps = Omit<ScrollViewProps, 'onScroll' | 'onLayout'> & {
  ref?: Ref<ScrollView | null>;
};

/** A scroll view whose buttons work with the keyboard up, and that keeps the field above it. */
export function FormScroll({ ref, ...rest }: FormScrollProps) {
  const scroll = useRef<ScrollView>(null);
  const offset = useRef(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroll.current);

  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () =>
      revealFocusedField(scroll.current, offset.current),
    );
    return () => shown.remove();
  }, []);

  return (
    <FormScrollContext value={scroll}>
      {' '}
      <ScrollView
        ref={scroll}
        keyboardShouldPersistTaps="handled"
        // Android reports its keyboard before this view has shrunk, and a dock can grow later.
        onLayout={() => Keyboard.isVisible() && revealFocusedField(scroll.current, offset.current)}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => {
          offset.current = nativeEvent.contentOffset.y;
        }}
        {...rest}
      />
    </FormScrollContext>
  );
}

function revealFocusedField(scroll: ScrollView | null, offset: number): void {
  const viewport = scroll?.getNativeScrollRef();
  const field = TextInput.State.currentlyFocusedInput();
  if (!viewport || !field) return;
  viewport.measure((_x, _y, _width, visibleHeight) => {
    // This calls back only for a field inside this view, with its place in the whole content.
    field.measureLayout(viewport, (_left, top, _fieldWidth, height) => {
      const y = top + height + ROOM_UNDER_FIELD - visibleHeight;
      if (y > offset) scroll?.scrollTo({ y });
    });
  });
}
