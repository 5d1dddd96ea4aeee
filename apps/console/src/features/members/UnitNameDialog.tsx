import { zodResolver } from '@hookform/resolvers/zod';
import { type Membership, type UnitFields, unitFieldsSchema } from '@rotorbook/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useNavigate } from 'react-router';

import { useKeptDraft } from '@/features/access';
import { api } from '@/services/api';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Field } from '@/ui/Field';
import { useChange } from '@/ui/useChange';

type Props = {
  /** The unit to rename. Without one, the dialog creates a unit and opens it. */
  unit?: Membership;
  onClose: () => void;
};

export function UnitNameDialog({ unit, onClose }: Props) {
  const navigate = useNavigate();
  // A second try after a lost answer then makes no second unit.
  const [id] = useState(() => crypto.randomUUID());
  const form = useForm({
    resolver: zodResolver(unitFieldsSchema),
    defaultValues: { name: unit?.unitName ?? '' },
  });
  const { register, handleSubmit, formState } = form;
  const close = useKeptDraft(`unit/${unit?.unitId ?? 'new'}`, form, onClose);
  const save = useChange(
    async (fields: UnitFields) =>
      unit ? api.units.rename(unit.unitId, fields) : api.units.create({ ...fields, id }),
    (created) => {
      close();
      if (created) void navigate(`/units/${created.id}`);
    },
  );

  return (
    <Dialog
      title={unit ? 'Rename unit' : 'New unit'}
      unsaved={formState.isDirty}
      onClose={close}
      onSubmit={handleSubmit((fields) => save.mutate(fields))}
      action={
        <Button type="submit" variant="primary" busy={save.isPending}>
          {unit ? 'Save' : 'Create unit'}
        </Button>
      }
    >
      <Field
        label="Unit name"
        hint="People see this name when you invite them."
        error={formState.errors.name?.message ?? save.error?.message}
      >
        {(control) => (
          <input placeholder="A Company" autoComplete="off" {...control} {...register('name')} />
        )}
      </Field>
    </Dialog>
  );
}
