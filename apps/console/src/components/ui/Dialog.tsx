import { type ReactNode, useId, useLayoutEffect, useRef } from 'react';
import { createPortal } from 'react-dom';

import { Button } from './Button';
import styles from './Dialog.module.css';

type Props = {
  title: string;
  onClose: () => void;
  onSubmit: () => void;
  /** The button that submits. */
  action: ReactNode;
  closeLabel?: string;
  children: ReactNode;
};

/** A modal form, open for as long as it is mounted. */
export function Dialog({
  title,
  onClose,
  onSubmit,
  action,
  closeLabel = 'Cancel',
  children,
}: Props) {
  const ref = useRef<HTMLDialogElement>(null);
  const titleId = useId();

  useLayoutEffect(() => {
    const dialog = ref.current;
    dialog?.showModal();
    // Closing before the element goes is what returns the focus to the button that opened it.
    return () => dialog?.close();
  }, []);

  return createPortal(
    <dialog ref={ref} className={styles.dialog} aria-labelledby={titleId} onCancel={onClose}>
      <form
        noValidate
        onSubmit={(event) => {
          event.preventDefault();
          // React would pass the event on to the form of a dialog that opened this one.
          event.stopPropagation();
          onSubmit();
        }}
      >
        <h2 id={titleId}>{title}</h2>
        {children}
        <div className={styles.buttons}>
          <Button onClick={onClose}>{closeLabel}</Button>
          {action}
        </div>
      </form>
    </dialog>,
    document.body,
  );
}
