import { type ReactNode, useState } from 'react';
import { flushSync } from 'react-dom';

import { Button } from './Button';
import { Modal } from './Modal';

type Props = {
  title: string;
  onClose: () => void;
  onSubmit: () => void;
  /** The button that submits. */
  action: ReactNode;
  closeLabel?: string;
  /** Something has been typed, so closing asks first. */
  unsaved?: boolean;
  children: ReactNode;
};

export function Dialog({ onClose, action, closeLabel = 'Cancel', unsaved, ...form }: Props) {
  const [asking, setAsking] = useState(false);
  const close = unsaved ? () => setAsking(true) : onClose;
  const keep = () => setAsking(false);
  return (
    <>
      <Modal
        {...form}
        onDismiss={close}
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
