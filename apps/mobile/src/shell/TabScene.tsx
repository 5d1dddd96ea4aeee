import { useIsFocused, useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { inertProps } from '@/ui/inertProps';
import { ToastSlot } from '@/ui/ToastSlot';

import { Banners } from './Banners';

type TabSceneProps = { banners: ReactNode; children: ReactNode };

/** Surrounds each tab. The one that shows carries the app-wide banners. */
export function TabScene({ banners, children }: TabSceneProps) {
  const { key } = useRoute();
  const showing = useNavigationState((tabs) => tabs.routes[tabs.index]?.key === key);
  const focused = useIsFocused();
  const { top } = useSafeAreaInsets();
  return (
    <View
      role="main"
      {...inertProps(!showing)}
      style={[styles.scene, !showing && styles.behind, { paddingTop: top }]}
    >
      {showing && <Banners>{banners}</Banners>}
      {children}
      {focused && <ToastSlot />}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // Unlike `display`, this keeps the layout, without which a long list would draw every row.
  behind: { visibility: 'hidden' },
});
