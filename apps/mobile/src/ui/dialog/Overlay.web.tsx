import type { ReactNode, SyntheticEvent } from 'react';
import { createPortal } from 'react-dom';

// React passes a portal's events up to where it was rendered, which may be inside a row.
const keepInside = (event: SyntheticEvent) => event.stopPropagation();

export function Overlay({ children }: { children: ReactNode }) {
  return createPortal(
    <div className="overlay" onClick={keepInside} onKeyDown={keepInside} onPointerDown={keepInside}>
      {children}
    </div>,
    document.body,
  );
}
