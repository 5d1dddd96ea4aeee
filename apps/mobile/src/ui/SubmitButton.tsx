import { Button } from './Button';
import { Notice } from './Notice';

type SubmitButtonProps = {
  label: string;
  onPress: () => void;
  busy: boolean;
  failure?: string;
  destructive?: boolean;
};

/** A form's main button, under the reason that its last press failed. */
export function SubmitButton({ failure, destructive, ...button }: SubmitButtonProps) {
  return (
    <>
      {failure ? <Notice tone="red" message={failure} /> : null}
      <Button {...button} variant={destructive ? 'danger' : 'primary'} />
    </>
  );
}
