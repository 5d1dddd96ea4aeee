import type { Page } from '@playwright/test';

import { flightRows } from './flights';

/** The row whose spoken label holds `words`, such as its date. */
export const flightRow = (page: Page, words: string) =>
  flightRows(page).and(page.getByRole('button', { name: words }));
