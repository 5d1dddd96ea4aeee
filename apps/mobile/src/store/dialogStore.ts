import { create } from 'zustand';

import { useQuestion } from './confirmStore';
import { dismissToast } from './toastStore';

/** The ids of the open dialogs, the topmost last. A phone's sheets are the system's, and not here. */
export const useDialogs = create<{ ids: readonly string[] }>(() => ({ ids: [] }));

export const useIsDialogOpen = () => useDialogs(({ ids }) => ids.length > 0);

/** Returns the way to say that it has closed. */
export function addDialog(id: string): () => void {
  useDialogs.setState(({ ids }) => ({ ids: [...ids, id] }));
  return () => useDialogs.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
}

/** For the end of a session: answers no to a question and removes a toast. Sheets go with their screens. */
export function closeOverlays(): void {
  useQuestion.getState().question?.answer(false);
  dismissToast();
}
