import { useId, useLayoutEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { addDialog, useDialogs } from '@/store/dialogStore';
import { elevation, space, themed } from '@/theme';

import { isSecondTap } from '../doubleTap';
import { inertProps } from '../inertProps';
import { SlideIn } from '../SlideIn';
import { useBackKey } from '../useBackKey';
import { useBrowserBack } from '../useBrowserLeave';
import { useLayerFocus } from '../useLayerFocus';
import { PaneWidthContext, useIsWide } from '../usePane';
import { Overlay } from './Overlay';

export const DIALOG_MAX_WIDTH = 480;

type DialogPanelProps = { label: string; onClose: () => void; children: ReactNode };

/** A floating panel over the app: at the foot of a narrow window, central in a wide one. */
export function DialogPanel({ label, onClose, children }: DialogPanelProps) {
  const styles = useStyles();
  const id = useId();
  const onTop = useDialogs(({ ids }) => !ids.includes(id) || ids.at(-1) === id);
  const layer = useLayerFocus(onTop, 'button');
  const wide = useIsWide();
  const width = Math.min(DIALOG_MAX_WIDTH, useWindowDimensions().width - 2 * space.sm);
  const insets = useSafeAreaInsets();
  const clearance = {
    paddingTop: insets.top + space.lg,
    paddingBottom: Math.max(insets.bottom, space.sm),
  };
  useLayoutEffect(() => addDialog(id), [id]);
  useBackKey(onTop, onClose);
  useBrowserBack(onTop, onClose);

  return (
    <Overlay>
      <View
        ref={layer}
        role="dialog"
        aria-label={label}
        {...inertProps(!onTop)}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, styles.place, wide && styles.central, clearance]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={(event) => !isSecondTap(event) && onClose()}
          style={[StyleSheet.absoluteFill, styles.scrim]}
        />
        <SlideIn style={[styles.panel, { width }]}>
          <PaneWidthContext value={width}>{children}</PaneWidthContext>
        </SlideIn>
      </View>
    </Overlay>
  );
}

const useStyles = themed(({ colors }) => ({
  place: { alignItems: 'center', justifyContent: 'flex-end' },
  central: { justifyContent: 'center' },
  scrim: { backgroundColor: colors.scrim, cursor: 'auto', outlineWidth: 0 },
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
