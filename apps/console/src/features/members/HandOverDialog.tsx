import { lapsedManagerWarning } from '@rotorbook/domain';
import { useQuery } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';
import { useNavigate } from 'react-router';

import { api } from '@/services/api';
import { useUnit } from '@/store/useUnits';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Field } from '@/ui/Field';
import { Loaded } from '@/ui/Loaded';
import { Notice } from '@/ui/Notice';
import { useChange } from '@/ui/useChange';

import { DissolveButton } from './DissolveButton';

type Props = { onClose: () => void };

export function HandOverDialog({ onClose }: Props) {
  const { unitId, unitName } = useUnit();
  const navigate = useNavigate();
  const candidates = useQuery({
    queryKey: ['successors', unitId],
    queryFn: () => api.units.successors(unitId),
    gcTime: 0,
  });
  const form = useForm({ defaultValues: { successorId: '' } });
  const { register, handleSubmit, formState } = form;
  const chosenId = useWatch({ control: form.control, name: 'successorId' });
  const chosen = candidates.data?.successors.find(({ id }) => id === chosenId);
  const handOver = useChange(
    (successorId: string) => api.units.leave(unitId, { role: 'manager', successorId }),
    () => void navigate('/', { replace: true }),
  );
  const nobody = candidates.data?.successors.length === 0;

  return (
    <Dialog
      title={`Hand over ${unitName}`}
      onClose={onClose}
      onSubmit={handleSubmit(({ successorId }) => handOver.mutate(successorId))}
      action={
        nobody ? (
          <DissolveButton />
        ) : (
          candidates.data && (
            <Button type="submit" variant="primary" busy={handOver.isPending}>
              Hand over and leave
            </Button>
          )
        )
      }
    >
      <p>You are its only manager, so someone must take over before you leave.</p>
      <Loaded query={candidates}>
        {({ successors }) =>
          nobody ? (
            <p>
              Nobody else has joined. Invite a manager and wait for them to accept, or dissolve the
              unit.
            </p>
          ) : (
            <Field
              label="New manager"
              hint="For someone outside the unit, first invite them as a manager."
              error={formState.errors.successorId?.message ?? handOver.error?.message}
            >
              {(control) => (
                <select
                  {...control}
                  {...register('successorId', { required: 'Choose who takes over' })}
                >
                  <option value="">Choose a member</option>
                  {successors.map(({ id, name }) => (
                    <option key={id} value={id}>
                      {name}
                    </option>
                  ))}
                </select>
              )}
            </Field>
          )
        }
      </Loaded>
      {chosen?.lapsed && <Notice variant="failure">{lapsedManagerWarning(chosen.name)}</Notice>}
    </Dialog>
  );
}
