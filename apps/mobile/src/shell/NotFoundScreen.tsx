import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { PAGE_INSET } from '@/theme';
import { EmptyView } from '@/ui/EmptyView';

import { usePageTitle } from './usePageTitle';

export function NotFoundScreen() {
  usePageTitle('Page not found');
  return (
    <View role="main" style={styles.screen}>
      <EmptyView
        icon="compass-outline"
        title="Page not found"
        message="This link is incomplete or out of date."
        actions={[{ label: 'Open the Logbook', onPress: () => router.dismissTo('/') }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 440,
    padding: PAGE_INSET,
  },
});
