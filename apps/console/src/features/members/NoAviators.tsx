import { peopleOutline } from 'ionicons/icons';

import { EmptyView } from '@/ui/EmptyView';

import { InviteButton } from './InviteButton';

export function NoAviators() {
  return (
    <EmptyView
      icon={peopleOutline}
      title="No aviators yet"
      line="Invite your aviators by e-mail. Each appears here as soon as they accept."
      action={<InviteButton label="Invite aviators" />}
    />
  );
}
