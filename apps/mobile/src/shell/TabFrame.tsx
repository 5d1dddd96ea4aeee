import { useIsFocused } from 'expo-router';
import { useContext, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_INSET, space } from '@/theme';
import { ToastSlot } from '@/ui/ToastSlot';
import { PaneWidthContext } from '@/ui/usePane';

import { ScreenOpenContext, usePaneLayout } from './usePaneLayout';

type TabFrameProps = { banners: ReactNode; children: ReactNode };

/** Holds the tabs between the app-wide banners and the toast. */
export function TabFrame({ banners, children }: TabFrameProps) {
  const focused = useIsFocused();
  const { top, bottom } = useSafeAreaInsets();
  const { wide, contentWidth, screenWidth } = usePaneLayout();
  const besideScreen = useContext(ScreenOpenContext);
  return (
    <View role="main" style={[styles.fill, { paddingTop: top }]}>
      <PaneWidthContext value={contentWidth - (besideScreen ? screenWidth : 0)}>
        <Banners>{banners}</Banners>
        <View style={styles.fill}>{children}</View>
      </PaneWidthContext>
      {focused && <ToastSlot bottomInset={wide ? bottom : 0} />}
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
  fill: { flex: 1 },
  banners: { flexGrow: 0, flexShrink: 0, maxHeight: '33%' },
  bannerList: { gap: space.xs, paddingHorizontal: PAGE_INSET },
});
