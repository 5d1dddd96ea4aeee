import { useController, useWatch } from 'react-hook-form';

import { Card } from '@/ui/Card';
import { PickerField } from '@/ui/PickerField';

import { categoryOptions } from './categoryOptions';
import { RequirementAircraftField } from './RequirementAircraftField';
import type { RequirementControl } from './requirementForm.types';
import { RequirementTagField } from './RequirementTagField';

type RequirementScopeCardProps = { control: RequirementControl };

/** Which flying a currency or a minimum counts. */
export function RequirementScopeCard({ control }: RequirementScopeCardProps) {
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
      {value === 'tag' && <RequirementTagField control={control} />}
      <RequirementAircraftField control={control} />
    </Card>
  );
}
