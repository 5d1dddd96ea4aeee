import { CallFailure } from '@rotorbook/client';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { FILE_TYPES, type Delivery, type Download } from './downloads.types';

const downloadsFolder = () => new Directory(Paths.cache, 'downloads');

// Android takes a broken download for a whole one, and behind a proxy it has no length to check.
const hasPdfEnding = (content: Uint8Array) =>
  String.fromCharCode(...content.slice(-16)).includes('%%EOF');

/** Opens the share sheet. The file stays, since the chosen app may read it after the sheet closes. */
export async function deliverFile({ filename, type, content }: Download): Promise<Delivery> {
  if (type === 'pdf' && !hasPdfEnding(content)) {
    throw new CallFailure('offline', 'The file was cut short. Check your signal and try again.');
  }
  const folder = downloadsFolder();
  folder.create({ idempotent: true });
  const file = new File(folder, filename);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, FILE_TYPES[type]);
  return 'offered';
}

export async function clearDownloads(): Promise<void> {
  const folder = downloadsFolder();
  if (folder.exists) folder.delete();
}
