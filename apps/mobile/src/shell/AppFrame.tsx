import type { ThemeChoice } from '@rotorbook/domain';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsDialogOpen } from '@/store/dialogStore';
import { AppThemeContext, ThemeContext, themes } from '@/theme';
import { applyTheme } from '@/theme/applyTheme';
import { FormScope } from '@/ui/FormScope';
import { inertProps } from '@/ui/inertProps';
import { ToastSlot } from '@/ui/ToastSlot';
import { useLayerFocus } from '@/ui/useLayerFocus';
import { watchReducedMotion } from '@/ui/useReducedMotion';

import { PlatformRoot } from './PlatformRoot';

type AppFrameProps = { theme: ThemeChoice; dialog?: ReactNode; children: ReactNode };

/** What every screen stands in: the theme, the status bar, dialogs and toasts. */
export function AppFrame({ theme: saved, dialog, children }: AppFrameProps) {
  // A newer version may have saved a theme that this one lacks.
  const choice = saved in themes ? saved : 'system';
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[choice === 'system' ? system : choice];

  useLayoutEffect(() => applyTheme(theme, choice), [theme, choice]);
  useEffect(() => watchReducedMotion(), []);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <PlatformRoot style={[styles.frame, { backgroundColor: theme.colors.page }]}>
        <AppThemeContext value={theme}>
          <Screens>{children}</Screens>
          {dialog}
        </AppThemeContext>
      </PlatformRoot>
    </ThemeContext>
  );
}

/** Hidden from the keyboard and screen readers while a dialog is open. */
function Screens({ children }: { children: ReactNode }) {
  const covered = useIsDialogOpen();
  const layer = useLayerFocus(!covered, 'nowhere');
  const { bottom } = useSafeAreaInsets();
  return (
    <View ref={layer} {...inertProps(covered)} style={styles.frame}>
      <FormScope>{children}</FormScope>
      <ToastSlot fallback bottomInset={bottom} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
