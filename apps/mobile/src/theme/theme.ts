import {
  palettes,
  statusFills,
  statusSwatches,
  type Palette,
  type Scheme,
  type StatusColor,
  type Swatch,
} from '@rotorbook/theme';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

/** The colours that text and icons can take. */
export type Tone = 'primary' | 'secondary' | 'action' | 'onAction' | StatusColor;

/** The colours that come with a tint to stand on. */
export type Accent = 'action' | StatusColor;

export type Theme = {
  scheme: Scheme;
  colors: Palette;
  accents: Record<Accent, Swatch>;
  statusFill: Record<StatusColor, string>;
  tones: Record<Tone, string>;
};

function themeOf(scheme: Scheme, colors: Palette): Theme {
  const status = statusSwatches[scheme];
  const tones = {
    primary: colors.text,
    secondary: colors.textSecondary,
    action: colors.actionText,
    onAction: colors.onAction,
    green: status.green.text,
    amber: status.amber.text,
    red: status.red.text,
    grey: colors.textSecondary,
  };
  const accents = { ...status, action: { text: colors.actionText, tint: colors.actionTint } };
  return { scheme, colors, accents, statusFill: statusFills[scheme], tones };
}

export const themes = {
  light: themeOf('light', palettes.light),
  dark: themeOf('dark', palettes.dark),
  /** In force on navy surfaces in either scheme, so that any part of the kit can stand on one. */
  navy: themeOf('dark', {
    ...palettes.dark,
    text: palettes.dark.onHero,
    textSecondary: palettes.dark.onHeroSecondary,
    well: palettes.dark.onHeroWell,
    hairline: palettes.dark.onHeroWell,
  }),
};

export const ThemeContext = createContext(themes.light);

/** The light or dark theme itself, which no navy surface replaces. */
export const AppThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Makes the hook for a style sheet that depends on the theme. Each is built once, when needed. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  stylesOf: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = new Map<Theme, Styles>();
  const sheetFor = (theme: Theme) => {
    const sheet = sheets.get(theme) ?? StyleSheet.create<Styles>(stylesOf(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
