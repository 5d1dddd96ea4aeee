import { useIsMutating } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { flushSync } from 'react-dom';

import { Button } from './Button';
import { Modal } from './Modal';
import { Notice } from './Notice';
import { CHANGE } from './useChange';

type Props = {
  title: string;
  onClose: () => void;
  onSubmit: () => void;
  /** The button that submits. */
  action: ReactNode;
  closeLabel?: string;
  /** Something has been typed, so closing asks first. */
  unsaved?: boolean;
  /** Why the last save failed. */
  problem?: string;
  wide?: boolean;
  children: ReactNode;
};

export function Dialog({
  onClose,
  action,
  closeLabel = 'Cancel',
  unsaved,
  problem,
  ...form
}: Props) {
  const [asking, setAsking] = useState(false);
  const [heldOpen, setHeldOpen] = useState(false);
  const isSending = useIsMutating(CHANGE) > 0;
  if (heldOpen && !isSending) setHeldOpen(false);
  const close = () => {
    if (isSending) setHeldOpen(true);
    else if (unsaved) setAsking(true);
    else onClose();
  };
  const keep = () => setAsking(false);
  return (
    <>
      <Modal
        {...form}
        onDismiss={close}
        notice={
          heldOpen ? (
            <Notice>
              This is already on its way and cannot be canceled. The result comes next.
            </Notice>
          ) : (
            problem && <Notice variant="failure">{problem}</Notice>
          )
        }
        buttons={
          <>
            <Button onClick={close}>{closeLabel}</Button>
            {action}
          </>
        }
      />
      {asking && (
        <Modal
          title="Discard changes?"
          onDismiss={keep}
          onSubmit={() => {
            // The question goes first, so that the focus finds its way back to the page.
            flushSync(keep);
            onClose();
          }}
          buttons={
            <>
              <Button onClick={keep}>Keep editing</Button>
              <Button type="submit" variant="danger">
                Discard
              </Button>
            </>
          }
        >
          <p>What you entered has not been saved.</p>
        </Modal>
      )}
    </>
  );
}
