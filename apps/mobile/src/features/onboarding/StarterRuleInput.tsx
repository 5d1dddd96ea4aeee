import {
  describeRule,
  formatDay,
  type RequirementFields,
  ruleTitle,
  type starterChoicesSchema,
} from '@rotorbook/domain';
import { type Control, useController } from 'react-hook-form';
import type { z } from 'zod';

import { useLogbook } from '@/store/logbookStore';
import { HoursStepper } from '@/ui/HoursStepper';
import { SwitchRow } from '@/ui/SwitchRow';

type StarterRuleInputProps = {
  control: Control<z.input<typeof starterChoicesSchema>, unknown, RequirementFields[]>;
  index: number;
  rule: RequirementFields;
};

export function StarterRuleInput({ control, index, rule }: StarterRuleInputProps) {
  const logbook = useLogbook();
  const { field: hours, fieldState } = useController({ control, name: `choices.${index}.hours` });
  const { field: ticked } = useController({ control, name: `choices.${index}.ticked` });

  if (rule.kind === 'semiannual_min') {
    return (
      <HoursStepper
        label={rule.name.replace(/ hours$/, '')}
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
      title={ruleTitle(rule, logbook)}
      subtitle={rule.dueDate ? `Due ${formatDay(rule.dueDate)}` : describeRule(rule, logbook)}
      value={ticked.value}
      onChange={ticked.onChange}
    />
  );
}
