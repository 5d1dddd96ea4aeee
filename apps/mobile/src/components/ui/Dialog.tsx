import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTopLayer } from '@/hooks/useIsTopLayer';
import { useIsWide } from '@/hooks/usePane';
import { elevation, space, themed } from '@/theme';

import { SlideIn } from './SlideIn';
import { TapShield } from './TapShield';

export const DIALOG_WIDTH = 480;

type DialogProps = {
  label: string;
  onClose: () => void;
  children: ReactNode;
  /** Drawn over the panel and the scrim. */
  overlay?: ReactNode;
};

/** The floating panel behind sheets and questions: at the foot of a phone, central on a tablet. */
export function Dialog({ label, onClose, children, overlay }: DialogProps) {
  const styles = useStyles();
  const onTop = useIsTopLayer('dialogs');
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  const clearance = {
    paddingTop: insets.top + space.lg,
    paddingBottom: Math.max(insets.bottom, space.sm),
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      aria-hidden={Platform.OS === 'web' && !onTop}
      onRequestClose={onClose}
    >
      {/* Not a button, so that the keyboard's focus starts inside the panel. */}
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View style={[styles.layer, styles.place, wide && styles.central, clearance]}>
          <SlideIn onAccessibilityEscape={onClose} style={styles.panel}>
            {children}
          </SlideIn>
        </View>
      </KeyboardAvoidingView>
      <TapShield screenKey={label} />
      {overlay}
    </Modal>
  );
}

const useStyles = themed(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  layer: { flex: 1, pointerEvents: 'box-none' },
  place: { alignItems: 'center', justifyContent: 'flex-end', paddingHorizontal: space.sm },
  central: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: DIALOG_WIDTH,
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: 22,
    boxShadow: elevation.sheet,
  },
}));
