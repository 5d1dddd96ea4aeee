import { useId, useLayoutEffect } from 'react';
import { Platform, View } from 'react-native';
import { create } from 'zustand';

import { dismissToast, useToast, type ToastContent } from '@/store/toastStore';
import { corners, PAGE_INSET, space, ThemeContext, themed, themes } from '@/theme';

import { Icon } from './Icon';
import { Row } from './Row';
import { SlideIn } from './SlideIn';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { LIVE_REGION, useAnnouncement } from './useAnnouncement';
import { useLayerFocus } from './useLayerFocus';

const useSlots = create<{ ids: readonly string[] }>(() => ({ ids: [] }));

type ToastSlotProps = {
  /** Shows the toast only while there is no other slot. */
  fallback?: boolean;
  /** Room under the toast, for the home bar. */
  bottomInset?: number;
};

/**
 * A place for what `showToast` was given; the slot mounted last shows it. A toast takes its own
 * room in the layout, so that it covers nothing.
 */
export function ToastSlot({ fallback = false, bottomInset = 0 }: ToastSlotProps) {
  const id = useId();
  const inUse = useSlots(({ ids }) => (fallback ? ids.length === 0 : ids.at(-1) === id));
  const toast = useToast((state) => (inUse ? state.toast : null));

  useLayoutEffect(() => {
    if (fallback) return;
    useSlots.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useSlots.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [fallback, id]);

  return (
    <View {...LIVE_REGION}>
      {toast && <Toast key={toast.message} {...toast} bottomInset={bottomInset} />}
    </View>
  );
}

function Toast({ message, action, failed, bottomInset }: ToastContent & { bottomInset: number }) {
  const styles = useStyles();
  useAnnouncement(message);
  // A deletion takes the focused control with it. From here, the next Tab reaches Undo.
  const room = useLayerFocus(Platform.OS === 'web' && action !== undefined, 'layerIfLost');
  const act = () => {
    dismissToast();
    action?.onPress();
  };
  return (
    <View ref={room} style={[styles.room, { marginBottom: bottomInset }]}>
      <SlideIn role={failed ? 'alert' : 'status'} style={styles.toast}>
        <ThemeContext value={themes.navy}>
          <Row grow>
            {failed && <Icon name="alert-circle" tone="red" />}
            <Text weight="medium">{message}</Text>
          </Row>
          {action && <TextLink label={action.label} onPress={act} style={styles.action} />}
        </ThemeContext>
      </SlideIn>
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  room: {
    alignItems: 'center',
    overflow: 'hidden',
    paddingHorizontal: PAGE_INSET,
    paddingVertical: space.xs,
    backgroundColor: colors.page,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    outlineWidth: 0,
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    width: '100%',
    maxWidth: 560,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.raised,
    borderRadius: corners.card,
  },
  action: { flexShrink: 0 },
}));
