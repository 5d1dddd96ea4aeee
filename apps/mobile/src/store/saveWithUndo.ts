import { type Edit, saveRecords } from './logbookActions';
import { showToast, toastFailure } from './toastStore';

/** Saves `edits`, then says so in a toast whose Undo saves `undo`. */
export async function saveWithUndo(
  message: string,
  edits: readonly Edit[],
  undo: readonly Edit[] = [],
): Promise<void> {
  await saveRecords(edits);
  const onPress = () => void saveRecords(undo).catch(toastFailure);
  showToast(message, { action: { label: 'Undo', onPress } });
}
