import { PAGE_INSET, space } from '@rotorbook/theme';
import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, useLayoutEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { reportFailure } from '@/services/crashReports';
import { restartApp } from '@/services/restartApp';
import { keepOpenDrafts } from '@/store/draftStore';
import { useLogbook } from '@/store/logbookStore';
import { EmptyView } from '@/ui/EmptyView';

import { AppFrame } from './AppFrame';

/** Takes the place of the root layout, so it brings its own frame. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const theme = useLogbook((logbook) => logbook.profile.theme);
  useEffect(() => reportFailure(error, 'screen'), [error]);
  // A layout effect runs before the forms that the crash took away clean up.
  useLayoutEffect(() => keepOpenDrafts(), []);

  return (
    <AppFrame theme={theme}>
      <ScrollView role="main" contentContainerStyle={styles.page}>
        <EmptyView
          icon="construct-outline"
          title="Something went wrong"
          message="This screen stopped working. Everything you saved is safe."
          actions={[
            { label: 'Back to Logbook', icon: 'book-outline', onPress: restartApp },
            { label: 'Try again', icon: 'refresh', onPress: retry },
          ]}
        />
      </ScrollView>
    </AppFrame>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: PAGE_INSET,
    paddingVertical: space.xxl,
  },
});
