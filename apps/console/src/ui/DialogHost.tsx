import { createContext, Fragment, type ReactNode, useCallback, useState } from 'react';

export type DrawDialog = (close: () => void) => ReactNode;

export const OpenDialog = createContext<(dialog: DrawDialog) => void>(() => undefined);

/** Holds a page's dialogs, so that one stays open when fresh data takes away the button behind it. */
export function DialogHost({ children }: { children: ReactNode }) {
  const [dialogs, setDialogs] = useState<DrawDialog[]>([]);
  const open = useCallback((dialog: DrawDialog) => setDialogs((below) => [...below, dialog]), []);
  return (
    <OpenDialog value={open}>
      {children}
      {dialogs.map((dialog, depth) => (
        <Fragment key={depth}>{dialog(() => setDialogs((all) => all.slice(0, depth)))}</Fragment>
      ))}
    </OpenDialog>
  );
}
