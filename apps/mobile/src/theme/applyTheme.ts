import type { ThemeChoice } from '@rotorbook/domain';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { Theme } from './theme';

/** Themes what the system draws: the keyboard, pickers and the window behind the app. */
export function applyTheme(theme: Theme, choice: ThemeChoice): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  void setBackgroundColorAsync(theme.colors.page);
}
