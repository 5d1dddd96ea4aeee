import { Stack } from 'expo-router';
import { useState } from 'react';
import { Dimensions, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PaneWidthContext } from '@/ui/usePane';

import { PaneStack } from './PaneStack';

// The shorter side, in points, from which Android counts a device as a tablet.
const TABLET_FROM = 600;

function isPhone(): boolean {
  const { width, height } = Dimensions.get('screen');
  return Platform.OS !== 'web' && Math.min(width, height) < TABLET_FROM;
}

/**
 * The signed-in app's navigator: the native stack on a phone, and panes on a tablet or in a
 * browser. It is chosen once, by the device, since changing it would remount every open form.
 */
export function PilotStack() {
  const [onPhone] = useState(isPhone);
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.stack, { marginLeft: left, marginRight: right }]}>
      <PaneWidthContext value={width - left - right}>
        {onPhone ? <Stack screenOptions={{ headerShown: false }} /> : <PaneStack />}
      </PaneWidthContext>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1, overflow: 'hidden' },
});
