import { isLastManager } from '@rotorbook/domain';
import { useNavigate } from 'react-router';

import { api } from '@/services/api';
import { useUnit } from '@/store/useUnits';
import { ConfirmButton } from '@/ui/ConfirmButton';
import { DialogButton } from '@/ui/DialogButton';

import { HandOverDialog } from './HandOverDialog';

type Props = { variant: 'secondary' | 'quiet' };

export function LeaveButton({ variant }: Props) {
  const unit = useUnit();
  const navigate = useNavigate();
  if (isLastManager(unit)) {
    return (
      <DialogButton variant={variant} dialog={(close) => <HandOverDialog onClose={close} />}>
        Leave
      </DialogButton>
    );
  }
  return (
    <ConfirmButton
      label="Leave"
      variant={variant}
      title={`Stop managing ${unit.unitName}?`}
      confirmLabel="Leave"
      onConfirm={() => api.units.leave(unit.unitId, { role: 'manager' })}
      onDone={() => void navigate('/', { replace: true })}
    >
      <p>Its other managers carry on, and one of them can invite you back.</p>
    </ConfirmButton>
  );
}
