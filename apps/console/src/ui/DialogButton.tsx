import { type ComponentProps, useContext } from 'react';

import { Button } from './Button';
import { type DrawDialog, OpenDialog } from './DialogHost';

type Props = ComponentProps<typeof Button> & { dialog: DrawDialog };

/** Its dialog keeps the props that it was opened with. */
export function DialogButton({ dialog, ...button }: Props) {
  const open = useContext(OpenDialog);
  return <Button aria-haspopup="dialog" onClick={() => open(dialog)} {...button} />;
}
