import { readFileSync } from 'node:fs';

import { createScratchDatabase, runOnce } from '../scratchDatabase';
import { startStack } from '../stack';

type LeftBrowser = {
  leftAt: string;
  localStorage: { name: string; value: string }[];
  indexedDB: { stores: { records: { key: string; value: string }[] }[] }[];
};

const HOUR_MS = 3_600_000;

const readCase = (name: string) =>
  readFileSync(new URL(`cases/version-1.0.0/${name}`, import.meta.url), 'utf8');

/** What 1.0.0 left in a browser, as Playwright's `storageState` has it. */
export const leftBrowser: LeftBrowser = JSON.parse(readCase('browser.json'));

/** What 1.0.0 itself read from the database that it left. */
export const leftAnswers: Record<string, unknown> = JSON.parse(readCase('answers.json'));

/** Today's server on the database that 1.0.0 left, an hour later, so that its sessions still hold. */
export async function startUpgradedStack() {
  const database = await createScratchDatabase();
  await runOnce(database.url, readCase('database.sql'));
  const shiftMs = Date.parse(leftBrowser.leftAt) + HOUR_MS - Date.now();
  const now = () => new Date(Date.now() + shiftMs);
  const stack = await startStack({ databaseUrl: database.url, now });
  return { ...stack, stop: () => stack.stop().then(database.drop) };
}
