import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissToast, useToast } from '@/store/toastStore';
import { corners, elevation, PAGE_INSET, space, ThemeContext, themed, themes } from '@/theme';

import { Icon } from './Icon';
import { Row } from './Row';
import { SlideIn } from './SlideIn';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { useAnnouncement } from './useAnnouncement';

const GLANCE_MS = 4000;
const DECIDE_MS = 10_000;

/** Clear of the tabs and the dock, which grow with the text. */
const liftFor = (fontScale: number) => 40 + 44 * fontScale;

/** Shows what `showToast` was given. Only its action takes a touch, so it blocks nothing. */
export function Toast() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const toast = useToast((state) => state.toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismissToast, toast.action || toast.failed ? DECIDE_MS : GLANCE_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const act = () => {
    dismissToast();
    toast?.action?.onPress();
  };

  return (
    <View aria-live="polite" style={[styles.place, { bottom: insets.bottom + liftFor(fontScale) }]}>
      {toast && (
        <SlideIn key={toast.message} role={toast.failed ? 'alert' : 'status'} style={styles.toast}>
          <ThemeContext value={themes.navy}>
            <Row style={styles.words}>
              {toast.failed && <Icon name="alert-circle" tone="red" />}
              <Text weight="medium">{toast.message}</Text>
            </Row>
            {toast.action && (
              <TextLink label={toast.action.label} onPress={act} style={styles.action} />
            )}
          </ThemeContext>
        </SlideIn>
      )}
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  place: {
    position: 'absolute',
    left: PAGE_INSET,
    right: PAGE_INSET,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    width: '100%',
    maxWidth: 420,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.raised,
    borderRadius: corners.card,
    boxShadow: elevation.sheet,
    pointerEvents: 'box-none',
  },
  words: { flex: 1, pointerEvents: 'none' },
  action: { flexShrink: 0 },
}));
