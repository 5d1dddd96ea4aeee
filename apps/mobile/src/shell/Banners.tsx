import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PAGE_INSET, space } from '@/theme';

type BannersProps = { children: ReactNode };

/** The app-wide notices. With large text they scroll, and leave the tab most of the screen. */
export function Banners({ children }: BannersProps) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      scrollsToTop={false}
      keyboardShouldPersistTaps="handled"
      style={styles.banners}
      contentContainerStyle={styles.content}
    >
      {/* The gaps beside these two keep a banner clear of the edge and of the tab. */}
      <View />
      {children}
      <View />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  banners: { flexGrow: 0, flexShrink: 0, maxHeight: '33%' },
  content: { gap: space.xs, paddingHorizontal: PAGE_INSET },
});
