import type { Page } from '@playwright/test';
import type { Day } from '@rotorbook/domain';

/** A dashboard row, by its title. Its name goes on to give the status and what to do. */
export const requirementRow = (page: Page, title: string) =>
  page.getByRole('button', { name: new RegExp(`^${title}: `) });

/** The Logbook's badge, by the count that its name starts with: `1 due soon`. */
export const statusBadge = (page: Page, count: string) =>
  page.getByRole('button', { name: `Status: ${count}` });

export const section = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

/** Sets the device's clock to noon of `day`, from where it runs on. */
export const liveOn = (page: Page, day: Day) => page.clock.install({ time: `${day}T12:00:00` });
