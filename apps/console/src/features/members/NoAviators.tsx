import { peopleOutline } from 'ionicons/icons';

import { useScope } from '@/store/useUnits';
import { EmptyView } from '@/ui/EmptyView';

import { InviteButton } from './InviteButton';

export function NoAviators() {
  const { unitId } = useScope();
  return (
    <EmptyView
      icon={peopleOutline}
      title="No aviators yet"
      line="Invite your aviators by e-mail. Each appears here as soon as they accept."
      action={unitId && <InviteButton label="Invite aviators" />}
    />
  );
}
