import type { Page } from '@playwright/test';

import { button } from './app';

export const sample = (name: string) => `apps/server/test/imports/cases/${name}`;

export const file = (name: string, content: string | Uint8Array) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

export const text = (page: Page, words: string) => page.getByText(words, { exact: true });

export const rows = (page: Page, status: string) =>
  page.getByRole('checkbox', { name: new RegExp(`^${status},`) });

export async function pick(page: Page, files: Parameters<Page['setInputFiles']>[1]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose files').click();
  await (await chooser).setFiles(files);
}

/** The file that pressing a button hands over. */
export async function download(page: Page, name: string) {
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name }).click();
  const saved = await downloading;
  const chunks = await (await saved.createReadStream()).toArray();
  return file(saved.suggestedFilename(), Buffer.concat(chunks));
}
