import type { ReactNode } from 'react';
import { create } from 'zustand';

import { useQuestion } from './confirmStore';
import { dismissToast } from './toastStore';

export type DialogContent = { label: string; onClose: () => void; children: ReactNode };

/** The open sheets and questions by id, the topmost last. */
export const useDialogs = create<{ dialogs: ReadonlyMap<string, DialogContent> }>(() => ({
  dialogs: new Map(),
}));

/** Opens a dialog on top of the others, or updates an open one in its place. */
export function putDialog(id: string, content: DialogContent): void {
  useDialogs.setState(({ dialogs }) => ({ dialogs: new Map(dialogs).set(id, content) }));
}

export function removeDialog(id: string): void {
  const dialogs = new Map(useDialogs.getState().dialogs);
  dialogs.delete(id);
  useDialogs.setState({ dialogs });
}

/** For the end of a session: answers no to a question and removes a toast. Sheets go with their screens. */
export function closeOverlays(): void {
  useQuestion.getState().question?.answer(false);
  dismissToast();
}
