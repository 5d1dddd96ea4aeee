import { useController, useWatch } from 'react-hook-form';

import { Card } from '@/ui/Card';
import { PickerField } from '@/ui/PickerField';

import { categoryOptions } from './categoryOptions';
import { RuleAircraftField } from './RuleAircraftField';
import type { RuleControl } from './ruleForm.types';
import { RuleTagField } from './RuleTagField';

type RuleScopeCardProps = { control: RuleControl };

/** Which flying a currency or a minimum counts. */
export function RuleScopeCard({ control }: RuleScopeCardProps) {
  const kind = useWatch({ control, name: 'kind' });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'category' });
  return (
    <Card>
      <PickerField
        label="What counts"
        options={categoryOptions(kind)}
        value={value}
        onChange={onChange}
        error={fieldState.error?.message}
      />
      {value === 'tag' && <RuleTagField control={control} />}
      <RuleAircraftField control={control} />
    </Card>
  );
}
