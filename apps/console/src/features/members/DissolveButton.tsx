import { DISSOLVE_WARNING } from '@rotorbook/domain';
import { useNavigate } from 'react-router';

import { api } from '@/services/api';
import { useUnit } from '@/store/useUnits';
import { ConfirmButton } from '@/ui/ConfirmButton';

export function DissolveButton() {
  const { unitId, unitName } = useUnit();
  const navigate = useNavigate();
  return (
    <ConfirmButton
      label="Dissolve unit"
      variant="danger"
      title={`Dissolve ${unitName}?`}
      confirmLabel="Dissolve"
      onConfirm={() => api.units.dissolve(unitId)}
      onDone={() => void navigate('/', { replace: true })}
    >
      <p>{DISSOLVE_WARNING}</p>
    </ConfirmButton>
  );
}
