import './page.css';

import type { Theme } from './theme';

/** Themes what the browser draws: scroll bars, pickers, focus rings and the page behind the app. */
export function applyTheme({ scheme, colors }: Theme): void {
  const { style } = document.documentElement;
  style.colorScheme = scheme;
  style.backgroundColor = colors.page;
  style.setProperty('--focus', colors.actionText);
  style.setProperty('--scrollbar', colors.outline);
}
