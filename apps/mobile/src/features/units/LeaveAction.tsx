import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

type LeaveActionProps = { label: string; onPress: () => void; busy: boolean; failure?: string };

/** Drawn quietly, because most people open these sheets for something else. */
export function LeaveAction({ failure, ...button }: LeaveActionProps) {
  return (
    <>
      {failure ? <Notice tone="red" message={failure} /> : null}
      <Button {...button} variant="dangerQuiet" />
    </>
  );
}
