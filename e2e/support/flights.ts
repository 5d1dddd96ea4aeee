import { expect, type Page } from '@playwright/test';
import type { Pilot, Stack } from '@rotorbook/dev/stack';
import type { Day } from '@rotorbook/domain';
import { readLogbook } from '@rotorbook/server/modules/logbook/logbook.service';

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

export const flightRows = (page: Page, name = /\d hours,/) =>
  page.getByRole('group', { name: 'Flights', exact: true }).getByRole('button', { name });

/** Opens the line that the remembered aircraft, tail, mission, duty and seat are folded into. */
export async function unfoldChoices(page: Page): Promise<void> {
  await page.getByRole('group', { name: 'Date', exact: true }).waitFor();
  const line = page.getByRole('button', { name: /^Change /, expanded: false });
  if (await line.isVisible()) await line.click();
}

/** Picks a row's value, from behind its last chip if the row has no room for it. */
export async function choose(page: Page, row: string, name: string): Promise<void> {
  await unfoldChoices(page);
  const more = page.getByRole('group', { name: row, exact: true }).getByRole('button');
  await more.waitFor();
  if (await choice(page, row, name).isVisible()) return choice(page, row, name).click();
  await more.click();
  await page.getByRole('dialog').getByRole('radio', { name, exact: true }).click();
}

export async function fillFlight(
  page: Page,
  { hours, date, aircraft, duty, tags = [], notes }: FlightEntry,
): Promise<void> {
  if (date) await page.getByLabel('Flight date').fill(date);
  if (aircraft) await choose(page, 'Aircraft', aircraft);
  if (duty) await choose(page, 'Duty', duty);
  for (const [label, text] of Object.entries(hours)) await hoursField(page, label).fill(text);
  for (const name of tags) await page.getByRole('checkbox', { name, exact: true }).check();
  if (notes) await page.getByRole('textbox', { name: 'Notes' }).fill(notes);
}

export async function saveFlight(page: Page): Promise<void> {
  await button(page, 'Save flight').click();
  await expect(button(page, 'Save flight')).toBeHidden();
  // The address follows a moment later, and a reload before that would open the editor again.
  await expect(page).not.toHaveURL(/\/flight\//);
}

/** Logs a flight from the Logbook tab, and ends back on it. */
export async function logFlight(page: Page, entry: FlightEntry): Promise<void> {
  await button(page, 'Log flight').or(button(page, 'Add')).first().click();
  await fillFlight(page, entry);
  await saveFlight(page);
}

/** Waits on the pilot's logbook as PostgreSQL has it. */
export const onServer = (stack: Stack, pilot: Pilot) =>
  expect.poll(() => readLogbook(stack.context.db, pilot.id));
