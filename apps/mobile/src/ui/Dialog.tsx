import { useId, useLayoutEffect } from 'react';

import { putDialog, removeDialog, type DialogContent } from '@/store/dialogStore';
import { dismissToast } from '@/store/toastStore';

/**
 * Shows its children in a panel over the app for as long as it is mounted. `DialogHost` draws
 * them, so they get the app's contexts, and not their screen's route or form.
 */
export function Dialog({ label, onClose, children }: DialogContent) {
  const id = useId();
  useLayoutEffect(
    () => putDialog(id, { label, onClose, children }),
    [id, label, onClose, children],
  );
  useLayoutEffect(() => {
    // Older news would lie over the panel's words.
    dismissToast();
    return () => removeDialog(id);
  }, [id]);
  return null;
}
