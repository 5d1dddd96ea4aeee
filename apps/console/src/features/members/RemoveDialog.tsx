import type { UnitMember } from '@rotorbook/domain';
import { useState } from 'react';

import { api } from '@/services/api';
import { useMembers, useUnit } from '@/store/useUnits';
import { Button } from '@/ui/Button';
import { Checkbox } from '@/ui/Checkbox';
import { Dialog } from '@/ui/Dialog';
import { useChange } from '@/ui/useChange';

const OTHER_ROLE = {
  active: { manager: 'Also remove them as a manager', aviator: 'Also remove them from the roster' },
  invited: {
    manager: 'Also withdraw their invitation to manage',
    aviator: 'Also withdraw their invitation to join',
  },
};

type Props = { member: UnitMember; onClose: () => void };

export function RemoveDialog({ member: { id, name, email, role }, onClose }: Props) {
  const { unitId, unitName } = useUnit();
  const other = useMembers().data?.find((each) => each.email === email && each.role !== role);
  const [wantsBoth, setWantsBoth] = useState(role === 'aviator');
  const both = Boolean(other) && wantsBoth;
  const remove = useChange(() => api.units.removeMember(unitId, id, both), onClose);
  const staysManager = !both && other?.role === 'manager' && other.status === 'active';

  return (
    <Dialog
      title={`Remove ${name}?`}
      onClose={onClose}
      problem={remove.error?.message}
      onSubmit={() => remove.mutate()}
      action={
        <Button type="submit" variant="danger" busy={remove.isPending}>
          Remove
        </Button>
      }
    >
      <p>
        {(both || role === 'aviator') &&
          `They leave the roster of ${unitName} at once, and keep its requirements as their own. `}
        {(both || role === 'manager') && `They will no longer see or manage ${unitName}. `}
        {staysManager && 'They stay a manager, and still see everyone. '}
        They are told by e-mail.
      </p>
      {other && (
        <Checkbox
          label={OTHER_ROLE[other.status][other.role]}
          checked={wantsBoth}
          onChange={(event) => setWantsBoth(event.target.checked)}
        />
      )}
    </Dialog>
  );
}
