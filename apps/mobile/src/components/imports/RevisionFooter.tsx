import { SubmitButton } from '@/components/ui/SubmitButton';

import type { Reading } from './useImportPreview';

type RevisionFooterProps = { reading: Reading; onDone: () => void };

/** Closes a sheet whose switches have the files read again, and shows how that is going. */
export function RevisionFooter({ reading, onDone }: RevisionFooterProps) {
  return (
    <SubmitButton label="Done" onPress={onDone} busy={reading.busy} failure={reading.failure} />
  );
}
