import { expect, type Page } from '@playwright/test';
import type { Day } from '@rotorbook/domain';

import { button } from './app';

/** Whatever is left out keeps the editor's default. Aircraft and tags must exist already. */
type FlightEntry = {
  /** By the field's label: `{ Night: '1.8', NVG: '1.8' }`. */
  hours: Record<string, string>;
  date?: Day;
  aircraft?: string;
  /** Needed for a logbook's first flight. */
  duty?: string;
  tags?: string[];
  notes?: string;
};

export const hoursField = (page: Page, label: string) =>
  page.getByRole('textbox', { name: `${label} hours`, exact: true });

/** A chip in one of the editor's rows: Date, Aircraft, Tail, Mission, Duty or Seat. */
export const choice = (page: Page, row: string, name: string | RegExp) =>
  page.getByRole('group', { name: row, exact: true }).getByRole('radio', { name, exact: true });

export const flightRows = (page: Page) =>
  page
    .getByRole('group', { name: 'Flights', exact: true })
    .getByRole('button', { name: /\d hours,/ });

export async function fillFlight(
  page: Page,
  { hours, date, aircraft, duty, tags = [], notes }: FlightEntry,
): Promise<void> {
  if (date) await page.getByLabel('Flight date').fill(date);
  if (aircraft) await choice(page, 'Aircraft', aircraft).click();
  if (duty) await choice(page, 'Duty', duty).click();
  for (const [label, text] of Object.entries(hours)) await hoursField(page, label).fill(text);
  for (const name of tags) await page.getByRole('checkbox', { name, exact: true }).check();
  if (notes) await page.getByRole('textbox', { name: 'Notes' }).fill(notes);
}

export async function saveFlight(page: Page): Promise<void> {
  await button(page, 'Save flight').click();
  await expect(button(page, 'Save flight')).toBeHidden();
}

/** Logs a flight from the Logbook tab, and ends back on it. */
export async function logFlight(page: Page, entry: FlightEntry): Promise<void> {
  await button(page, 'Log flight').or(button(page, 'Add')).first().click();
  await fillFlight(page, entry);
  await saveFlight(page);
}
