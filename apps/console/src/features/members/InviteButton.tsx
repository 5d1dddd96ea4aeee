import { personAddOutline } from 'ionicons/icons';

import { DialogButton } from '@/ui/DialogButton';

import { InviteDialog } from './InviteDialog';

type Props = { label?: string };

export function InviteButton({ label = 'Invite' }: Props) {
  return (
    <DialogButton
      variant="primary"
      icon={personAddOutline}
      dialog={(close) => <InviteDialog onClose={close} />}
    >
      {label}
    </DialogButton>
  );
}
