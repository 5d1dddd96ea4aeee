import { useState, type ReactNode } from 'react';

import { ListRow, type ListRowProps } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { SubmitButton } from '@/ui/SubmitButton';

import type { Reading } from '../useReading';

type RevisionRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'value'> & {
  question: string;
  hint: string;
  reading: Reading;
  children: ReactNode;
};

/** An assumption that opens into a sheet, whose switches have the files read again. */
export function RevisionRow({ question, hint, reading, children, ...row }: RevisionRowProps) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const done = (
    <SubmitButton label="Done" onPress={close} busy={reading.busy} failure={reading.failure} />
  );
  return (
    <>
      <ListRow {...row} onPress={() => setOpen(true)} />
      <Sheet title={question} subtitle={hint} visible={open} onClose={close} footer={done}>
        {children}
      </Sheet>
    </>
  );
}
