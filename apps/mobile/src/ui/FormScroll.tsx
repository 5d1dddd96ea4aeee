import { useImperativeHandle, useRef, type ComponentRef, type Ref } from 'react';
import { Platform, type ScrollView, type ScrollViewProps } from 'react-native';

import { space } from '@/theme';

import { FormScrollContext } from './FormScope';
import { KeyboardAwareScrollView } from './keyboard';

/** Kept clear under the focused field, for its error. */
export const ROOM_UNDER_FIELD = space.xxxl;

type FormScrollProps = ScrollViewProps & {
  /** The height of whatever rises with the keyboard, which the field must clear too. */
  dockHeight?: number;
  ref?: Ref<ScrollView | null>;
};

/** A scroll view whose buttons work with the keyboard up, and that keeps the field above it. */
export function FormScroll({ dockHeight = 0, ref, ...rest }: FormScrollProps) {
  const scroll = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroll.current);
  return (
    <FormScrollContext value={scroll}>
      <KeyboardAwareScrollView
        ref={scroll}
        bottomOffset={dockHeight + ROOM_UNDER_FIELD}
        keyboardShouldPersistTaps="handled"
        // An iPhone's number pad has no key that puts it away.
        keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
        {...rest}
      />
    </FormScrollContext>
  );
}
