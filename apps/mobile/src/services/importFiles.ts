import type { ImportFile } from '@rotorbook/client';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { checkImportSize } from './importSize';

/** Expo's fetch refuses React Native's `{uri}` parts. It sends whatever has a name and `bytes()`. */
async function inMemory({ uri, name }: DocumentPickerAsset): Promise<ImportFile> {
  const content = await new File(uri).bytes();
  return { name, size: content.length, bytes: async () => content };
}

/** Empty if the pilot cancels. Any type can be picked, as mail and cloud apps mislabel CSV files. */
export async function pickImportFiles(): Promise<ImportFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
  if (!assets) return [];
  try {
    checkImportSize(assets);
    return await Promise.all(assets.map(inMemory));
  } finally {
    // A form names the whole crew, so the picker's copies do not stay on the phone.
    for (const { uri } of assets) new File(uri).delete();
  }
}
