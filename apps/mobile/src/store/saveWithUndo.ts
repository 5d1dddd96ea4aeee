import type { KindedRecord } from '@rotorbook/domain';

import { type Edit, saveEdits } from './logbookActions';
import { showToast, toastFailure } from './toastStore';

export function offerUndo(message: string, undo: readonly Edit[]): void {
  const onPress = () => void saveEdits(undo).catch(toastFailure);
  showToast(message, undo.length > 0 ? { action: { label: 'Undo', onPress } } : {});
}

/** Saves `edits`, then says so in a toast whose Undo takes back what they changed, and no more. */
export async function saveWithUndo(
  message: string,
  edits: readonly Edit[],
): Promise<KindedRecord[]> {
  const { records, undo } = await saveEdits(edits);
  offerUndo(message, undo);
  return records;
}
