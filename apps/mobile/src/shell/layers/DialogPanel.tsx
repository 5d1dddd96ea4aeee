import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DialogContent } from '@/store/dialogStore';
import { elevation, space, themed } from '@/theme';
import { inertProps } from '@/ui/inertProps';
import { SlideIn } from '@/ui/SlideIn';
import { PaneWidthContext, useIsWide } from '@/ui/usePane';

import { useBackKey } from '../useBackKey';
import { useLayerFocus } from './useLayerFocus';

const MAX_WIDTH = 480;

type DialogPanelProps = DialogContent & { onTop: boolean };

/** The floating panel of a sheet or a question: at the foot of a phone, central on a tablet. */
export function DialogPanel({ label, onClose, onTop, children }: DialogPanelProps) {
  const styles = useStyles();
  const layer = useLayerFocus(onTop, 'button');
  const wide = useIsWide();
  const width = Math.min(MAX_WIDTH, useWindowDimensions().width - 2 * space.sm);
  const insets = useSafeAreaInsets();
  const clearance = {
    paddingTop: insets.top + space.lg,
    paddingBottom: Math.max(insets.bottom, space.sm),
  };
  useBackKey(onTop, onClose);

  return (
    <View
      ref={layer}
      role="dialog"
      aria-label={label}
      {...inertProps(!onTop)}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.place, wide && styles.central, clearance]}
    >
      {/* Not a button, so that the keyboard's focus stays inside the panel. */}
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <SlideIn style={[styles.panel, { width }]}>
        <PaneWidthContext value={width}>{children}</PaneWidthContext>
      </SlideIn>
    </View>
  );
}

const useStyles = themed(({ colors }) => ({
  place: { alignItems: 'center', justifyContent: 'flex-end' },
  central: { justifyContent: 'center' },
  scrim: { backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: 22,
    boxShadow: elevation.sheet,
  },
}));
