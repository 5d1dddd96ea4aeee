import { useLayoutEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { useDialogs } from '@/store/dialogStore';
import { inertProps } from '@/ui/inertProps';

import { DialogPanel } from './DialogPanel';
import { shieldLastTap } from './lastTap';
import { useLayerFocus } from './useLayerFocus';

type DialogHostProps = { children: ReactNode };

/**
 * Draws every open `Dialog` over the app, as plain views. React Native's `Modal` presents a view
 * controller on iOS, which cannot close two at once, nor close one that has the share sheet up.
 */
export function DialogHost({ children }: DialogHostProps) {
  const dialogs = [...useDialogs((state) => state.dialogs)];
  const topId = dialogs.at(-1)?.[0];
  const covered = topId !== undefined;
  const app = useLayerFocus(!covered, 'nowhere');
  useLayoutEffect(() => shieldLastTap(), [topId]);

  return (
    <>
      <View ref={app} {...inertProps(covered)} style={styles.fill}>
        {children}
      </View>
      {/* Always mounted, since it learns of the keyboard only when that moves. */}
      <KeyboardAvoidingView
        enabled={covered}
        behavior="padding"
        style={[StyleSheet.absoluteFill, !covered && styles.idle]}
      >
        <View style={styles.fill}>
          {dialogs.map(([id, content]) => (
            <DialogPanel key={id} {...content} onTop={id === topId} />
          ))}
        </View>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  idle: { pointerEvents: 'none' },
});
