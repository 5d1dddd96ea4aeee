import { useDeferredValue, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { OpenedContext } from '@/ui/AfterFirstPaint';
import { inertProps } from '@/ui/inertProps';

import { TabShowingContext } from './useTabLogbook';

type TabSceneProps = { showing: boolean; opened: boolean; children: ReactNode };

/** One tab, in front of the others or behind them. */
export function TabScene({ showing, opened, children }: TabSceneProps) {
  const wasOpened = useDeferredValue(opened);
  return (
    <View {...inertProps(!showing)} style={[styles.scene, !showing && styles.behind]}>
      <OpenedContext value={wasOpened}>
        <TabShowingContext value={showing}>{children}</TabShowingContext>
      </OpenedContext>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { position: 'absolute', inset: 0 },
  // Unlike `display`, this keeps the layout, without which a long list would draw every row.
  behind: Platform.select({
    web: { visibility: 'hidden' },
    default: { opacity: 0, pointerEvents: 'none' },
  }),
});
