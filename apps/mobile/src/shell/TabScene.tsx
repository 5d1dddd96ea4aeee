import { useIsFocused } from 'expo-router';
import { useContext, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_INSET, space } from '@/theme';
import { inertProps } from '@/ui/inertProps';
import { ToastSlot } from '@/ui/ToastSlot';
import { PaneWidthContext } from '@/ui/usePane';

import { ScreenOpenContext, usePaneLayout } from './usePaneLayout';
import { TabShowingContext } from './useTabLogbook';

type TabSceneProps = { showing: boolean; banners: ReactNode; children: ReactNode };

/** Surrounds each tab. The one that shows carries the app-wide banners. */
export function TabScene({ showing, banners, children }: TabSceneProps) {
  const focused = useIsFocused();
  const { top, bottom } = useSafeAreaInsets();
  const { wide, contentWidth, screenWidth } = usePaneLayout();
  const besideScreen = useContext(ScreenOpenContext);
  return (
    <View
      role="main"
      {...inertProps(!showing)}
      style={[styles.scene, !showing && styles.behind, { paddingTop: top }]}
    >
      <PaneWidthContext value={contentWidth - (besideScreen ? screenWidth : 0)}>
        {showing && <Banners>{banners}</Banners>}
        <TabShowingContext value={showing}>{children}</TabShowingContext>
      </PaneWidthContext>
      {focused && showing && <ToastSlot bottomInset={wide ? bottom : 0} />}
    </View>
  );
}

/** With large text the banners scroll, and leave the tab most of the screen. */
function Banners({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      scrollsToTop={false}
      keyboardShouldPersistTaps="handled"
      style={styles.banners}
      contentContainerStyle={styles.bannerList}
    >
      {/* The gaps beside these two keep a banner clear of the edge and of the tab. */}
      <View />
      {children}
      <View />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scene: { position: 'absolute', inset: 0 },
  // Unlike `display`, this keeps the layout, without which a long list would draw every row.
  behind: Platform.select({
    web: { visibility: 'hidden' },
    default: { opacity: 0, pointerEvents: 'none' },
  }),
  banners: { flexGrow: 0, flexShrink: 0, maxHeight: '33%' },
  bannerList: { gap: space.xs, paddingHorizontal: PAGE_INSET },
});
