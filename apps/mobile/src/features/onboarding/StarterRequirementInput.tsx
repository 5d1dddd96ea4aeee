import {
  describeRequirement,
  formatDay,
  type RequirementFields,
  requirementTitle,
  type starterChoicesSchema,
} from '@rotorbook/domain';
import { type Control, useController } from 'react-hook-form';
import type { z } from 'zod';

import { useLogbook } from '@/store/logbookStore';
import { HoursStepper } from '@/ui/HoursStepper';
import { SwitchRow } from '@/ui/SwitchRow';

type StarterRequirementInputProps = {
  control: Control<z.input<typeof starterChoicesSchema>, unknown, RequirementFields[]>;
  index: number;
  requirement: RequirementFields;
};

export function StarterRequirementInput({
  control,
  index,
  requirement,
}: StarterRequirementInputProps) {
  const logbook = useLogbook();
  const { field: hours, fieldState } = useController({ control, name: `choices.${index}.hours` });
  const { field: ticked } = useController({ control, name: `choices.${index}.ticked` });

  if (requirement.kind === 'semiannual_min') {
    return (
      <HoursStepper
        label={requirement.name.replace(/ hours$/, '')}
        stepTenths={10}
        maxTenths={9990}
        value={hours.value}
        onChangeText={hours.onChange}
        error={fieldState.error?.message}
      />
    );
  }
  return (
    <SwitchRow
      title={requirementTitle(requirement, logbook)}
      subtitle={
        requirement.dueDate
          ? `Due ${formatDay(requirement.dueDate)}`
          : describeRequirement(requirement, logbook)
      }
      value={ticked.value}
      onChange={ticked.onChange}
    />
  );
}
