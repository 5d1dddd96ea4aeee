import { useScrollToTop } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, type ScrollView, type ScrollViewProps } from 'react-native';

import { PAGE_INSET, space } from '@/theme';
import { FormScroll } from '@/ui/FormScroll';

import { TabHeader, type TabHeaderProps } from './TabHeader';

type TabScreenProps = TabHeaderProps &
  Pick<ScrollViewProps, 'refreshControl'> & { children: ReactNode };

/** The frame of a tab: its large title over a scrolling column of cards. */
export function TabScreen({ children, refreshControl, ...header }: TabScreenProps) {
  const scroll = useRef<ScrollView>(null);
  useScrollToTop(scroll);
  return (
    <FormScroll ref={scroll} refreshControl={refreshControl} contentContainerStyle={styles.content}>
      <TabHeader {...header} />
      {children}
    </FormScroll>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 1280,
    gap: space.sm,
    padding: PAGE_INSET,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
});
