import { useQueryClient } from '@tanstack/react-query';
import { type ComponentProps, type ReactNode, useState } from 'react';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { useChange } from './useChange';

type Props = {
  label: string;
  variant?: ComponentProps<typeof Button>['variant'];
  title: string;
  confirmLabel: string;
  /** The change takes nothing away, so its button is not drawn as a danger. */
  safe?: boolean;
  onConfirm: () => Promise<unknown>;
  onDone?: () => void;
  children: ReactNode;
};

/** Asks first. The question stays open until the change is made, and shows why if it fails. */
export function ConfirmButton({
  label,
  variant = 'quiet',
  title,
  confirmLabel,
  safe,
  onConfirm,
  onDone,
  children,
}: Props) {
  const [asking, setAsking] = useState(false);
  const change = useChange(onConfirm, () => {
    setAsking(false);
    onDone?.();
  });
  const queries = useQueryClient();
  const close = () => {
    setAsking(false);
    // A refusal most often means that the page is out of date.
    if (change.isError) void queries.invalidateQueries({ queryKey: ['units'] });
  };
  const ask = () => {
    change.reset();
    setAsking(true);
  };
  return (
    <>
      <Button variant={variant} aria-haspopup="dialog" onClick={ask}>
        {label}
      </Button>
      {asking && (
        <Dialog
          title={title}
          onClose={close}
          problem={change.error?.message}
          onSubmit={() => change.mutate()}
          action={
            <Button type="submit" variant={safe ? 'primary' : 'danger'} busy={change.isPending}>
              {confirmLabel}
            </Button>
          }
        >
          {children}
        </Dialog>
      )}
    </>
  );
}
