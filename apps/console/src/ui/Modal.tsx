import { type ReactNode, type SyntheticEvent, useId, useLayoutEffect, useRef } from 'react';
import { createPortal } from 'react-dom';

import styles from './Modal.module.css';

type Props = {
  title: string;
  onDismiss: () => void;
  onSubmit: () => void;
  buttons: ReactNode;
  /** Stays in view above the buttons, however long the form is. */
  notice?: ReactNode;
  wide?: boolean;
  children: ReactNode;
};

/** Keeps an event from the browser, and from a modal that opened this one. */
const handleWith = (handler: () => void) => (event: SyntheticEvent) => {
  event.preventDefault();
  event.stopPropagation();
  handler();
};

/** A form over the page, open for as long as it is mounted. */
export function Modal({ title, onDismiss, onSubmit, buttons, notice, wide, children }: Props) {
  const ref = useRef<HTMLDialogElement>(null);
  const titleId = useId();

  useLayoutEffect(() => {
    const dialog = ref.current;
    dialog?.showModal();
    // Closing before the element goes is what returns the focus to the button that opened it.
    return () => dialog?.close();
  }, []);

  const dismiss = handleWith(onDismiss);
  return createPortal(
    <dialog
      ref={ref}
      className={styles.dialog}
      data-wide={wide || undefined}
      aria-labelledby={titleId}
      onCancel={dismiss}
      // A browser lets a page refuse one `cancel`, and closes the dialog at a second Escape.
      onKeyDown={(event) => event.key === 'Escape' && dismiss(event)}
    >
      <form noValidate onSubmit={handleWith(onSubmit)}>
        <h2 id={titleId}>{title}</h2>
        {children}
        <div className={styles.foot}>
          {notice}
          <div className={styles.buttons}>{buttons}</div>
        </div>
      </form>
    </dialog>,
    document.body,
  );
}
