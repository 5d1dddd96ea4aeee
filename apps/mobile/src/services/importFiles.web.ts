import type { ImportFile } from '@rotorbook/client';
import { getDocumentAsync } from 'expo-document-picker';

/** Empty if the pilot cancels. */
export async function pickImportFiles(): Promise<ImportFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return (assets ?? []).flatMap(({ uri, file }) => {
    URL.revokeObjectURL(uri);
    return file ?? [];
  });
}
