import type { ThemeChoice } from '@rotorbook/domain';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { ThemeContext, themes, type Theme } from '@/theme';
import { applyTheme } from '@/theme/applyTheme';
import { QuestionDialog } from '@/ui/QuestionDialog';
import { ToastSlot } from '@/ui/ToastSlot';
import { watchReducedMotion } from '@/ui/useReducedMotion';

import { GestureRoot } from './GestureRoot';
import { keepAboveKeyboard } from './keepAboveKeyboard';
import { DialogHost } from './layers/DialogHost';
import { TapShield } from './layers/TapShield';

type AppFrameProps = { theme: ThemeChoice; children: ReactNode };

/** What every screen stands in: the theme, the status bar, dialogs and toasts. */
export function AppFrame({ theme: choice, children }: AppFrameProps) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[choice === 'system' ? system : choice];

  useLayoutEffect(() => applyTheme(theme, choice), [theme, choice]);
  useEffect(() => watchReducedMotion(), []);
  useEffect(() => keepAboveKeyboard(), []);

  return (
    <ThemeContext value={theme}>
      <ThemeProvider value={navigationTheme(theme)}>
        <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
        <GestureRoot style={[styles.frame, { backgroundColor: theme.colors.page }]}>
          <TapShield>
            <DialogHost>{children}</DialogHost>
            <QuestionDialog />
            <ToastSlot fallback />
          </TapShield>
        </GestureRoot>
      </ThemeProvider>
    </ThemeContext>
  );
}

function navigationTheme({ scheme, colors }: Theme) {
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: colors.page } };
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
