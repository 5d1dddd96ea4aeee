import { FILE_TYPES, type Delivery, type Download } from './downloads.types';

// Safari reads the file only after it has asked the user.
const LINK_LIFE_MS = 60_000;

export async function deliverFile({ filename, type, content }: Download): Promise<Delivery> {
  const link = document.createElement('a');
  link.download = filename;
  link.href = URL.createObjectURL(new Blob([content], { type: FILE_TYPES[type].mimeType }));
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFE_MS);
  return 'saved';
}

/** A browser's downloads belong to the user, and the app keeps no copy. */
export async function clearDownloads(): Promise<void> {}
