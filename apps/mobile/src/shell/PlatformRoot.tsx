import type { ViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

/** The outermost view, with what a phone's gestures and keyboard need. */
export function PlatformRoot({ children, ...rest }: ViewProps) {
  return (
    <GestureHandlerRootView {...rest}>
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}
