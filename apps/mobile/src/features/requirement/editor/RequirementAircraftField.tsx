import { useState } from 'react';
import { useController } from 'react-hook-form';

import { NewAircraftSheet } from '@/features/catalog';
import { useLogbook } from '@/store/logbookStore';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';

import type { RequirementControl } from './requirementForm.types';

type RequirementAircraftFieldProps = { control: RequirementControl };

export function RequirementAircraftField({ control }: RequirementAircraftFieldProps) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'aircraftIds' });
  const fleet = useLogbook((logbook) => logbook.aircraft);
  const [creating, setCreating] = useState(false);
  const offered = fleet.filter(({ id, archived }) => !archived || value.includes(id));
  const toggle = (id: string) =>
    onChange(value.includes(id) ? value.filter((each) => each !== id) : [...value, id]);

  return (
    <>
      <ChipGroup
        label="Aircraft"
        hint={value.length > 1 ? 'A flight in any one of these counts' : undefined}
        error={fieldState.error?.message}
      >
        <Chip
          label="Any aircraft"
          multiple
          selected={value.length === 0}
          onPress={() => onChange([])}
        />
        {offered.map(({ id, designation }) => (
          <Chip
            key={id}
            label={designation}
            multiple
            selected={value.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
        <Chip label="New aircraft" icon="add" onPress={() => setCreating(true)} />
      </ChipGroup>
      {creating && (
        <NewAircraftSheet
          offersCurrency={false}
          onClose={() => setCreating(false)}
          onCreated={({ id }) => onChange([...value, id])}
        />
      )}
    </>
  );
}
