import { useIsFocused } from 'expo-router';
import { useState, type ReactNode, type Ref } from 'react';
import { Platform, View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_INSET, space, themed } from '@/theme';
import { FormScope } from '@/ui/FormScope';
import { FormScroll } from '@/ui/FormScroll';
import { KeyboardStickyView } from '@/ui/keyboard';
import { ToastSlot } from '@/ui/ToastSlot';

import { StackHeader, type StackHeaderProps } from './StackHeader';

type StackScreenProps = StackHeaderProps & {
  children: ReactNode;
  /** Fixed at the foot and kept above the keyboard: the place for the main action. */
  dock?: ReactNode;
  /** Turn it off for a child that scrolls by itself, which then gets the whole body, unpadded. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView | null>;
};

/** The frame of every screen that is not a tab. */
export function StackScreen({
  children,
  dock,
  scroll = true,
  scrollRef,
  ...header
}: StackScreenProps) {
  const styles = useStyles();
  const focused = useIsFocused();
  const { top, bottom } = useSafeAreaInsets();
  const [dockHeight, setDockHeight] = useState(0);
  const measureDock = ({ nativeEvent }: LayoutChangeEvent) =>
    setDockHeight(Math.max(0, nativeEvent.layout.height - bottom));

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <StackHeader {...header} />
      <FormScope>
        {scroll ? (
          <FormScroll
            ref={scrollRef}
            dockHeight={dockHeight}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: space.lg + (dock ? 0 : bottom) },
            ]}
          >
            {children}
          </FormScroll>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        <KeyboardStickyView
          // The keyboard covers the home bar, so the room kept for that is given back.
          offset={{ opened: bottom }}
          // In a browser the dock never lies over the form.
          onLayout={Platform.OS === 'web' ? undefined : measureDock}
        >
          {focused && <ToastSlot bottomInset={dock ? 0 : bottom} />}
          {dock ? (
            <View style={[styles.dock, { paddingBottom: space.sm + bottom }]}>{dock}</View>
          ) : null}
        </KeyboardStickyView>
      </FormScope>
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  content: { gap: space.sm, paddingHorizontal: PAGE_INSET, paddingTop: space.xxs },
  dock: {
    gap: space.xs,
    paddingHorizontal: PAGE_INSET,
    paddingTop: space.sm,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
