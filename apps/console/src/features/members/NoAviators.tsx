import { peopleOutline } from 'ionicons/icons';

import { Placard } from '@/ui/Placard';

import { InviteButton } from './InviteButton';

export function NoAviators() {
  return (
    <Placard
      icon={peopleOutline}
      title="No aviators yet"
      line="Invite your aviators by e-mail. Each appears here as soon as they accept."
      action={<InviteButton label="Invite aviators" />}
    />
  );
}
