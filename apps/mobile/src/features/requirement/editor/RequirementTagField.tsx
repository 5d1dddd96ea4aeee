import { taskTagIds } from '@rotorbook/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { NewTagSheet } from '@/features/catalog';
import { useReopenSheet } from '@/shell/forms/useReopenSheet';
import { useLogbook } from '@/store/logbookStore';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';

import type { RequirementControl } from './requirementForm.types';

type RequirementTagFieldProps = { control: RequirementControl };

export function RequirementTagField({ control }: RequirementTagFieldProps) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'tagId' });
  const tags = useLogbook((logbook) => logbook.tags);
  const tasks = taskTagIds(useLogbook((logbook) => logbook.requirements));
  const [startedOn] = useState(value);
  const [creating, setCreating] = useState(false);
  useReopenSheet('tag/new', () => setCreating(true));
  return (
    <>
      <ChipGroup label="Tag" error={fieldState.error?.message}>
        {tags
          .filter(
            ({ id, archived }) => !(archived || tasks.has(id)) || id === value || id === startedOn,
          )
          .map(({ id, name }) => (
            <Chip key={id} label={name} selected={id === value} onPress={() => onChange(id)} />
          ))}
        <Chip label="New tag" icon="add" onPress={() => setCreating(true)} />
      </ChipGroup>
      {creating && (
        <NewTagSheet onClose={() => setCreating(false)} onCreated={({ id }) => onChange(id)} />
      )}
    </>
  );
}
