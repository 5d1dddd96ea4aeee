import { formatModes, TAG_MODES } from '@rotorbook/domain';
import { useController, useWatch } from 'react-hook-form';

import { Card } from '@/ui/Card';
import { PickerField } from '@/ui/PickerField';

import { AircraftChips } from '../AircraftChips';
import { NarrowingChips } from '../NarrowingChips';
import { countedOptions, fieldsOfCounted, type Counted } from './countedOptions';
import type { RequirementFormState } from './requirementForm.types';
import { RequirementTagField } from './RequirementTagField';

const MODES = TAG_MODES.map((value) => ({ value, label: formatModes([value]) }));

type RequirementScopeCardProps = { form: RequirementFormState };

/** Which flying a currency or a minimum counts. */
export function RequirementScopeCard({ form: { control, setValue } }: RequirementScopeCardProps) {
  const [kind, measure, countsCivil] = useWatch({
    control,
    name: ['kind', 'measure', 'countsCivil'],
  });
  const category = useController({ control, name: 'category' });
  const modes = useController({ control, name: 'modes' });
  const aircraft = useController({ control, name: 'aircraftIds' });

  const choose = (counted: Counted) => {
    const chosen = fieldsOfCounted(counted);
    category.field.onChange(chosen.category);
    if (chosen.measure === measure) return;
    setValue('measure', chosen.measure);
    // Landings and the like usually add up across flights, and hours usually do not.
    setValue('accumulate', kind === 'currency' && chosen.measure !== 'hours');
  };

  return (
    <Card>
      <PickerField
        label="What counts"
        options={countedOptions(kind)}
        value={measure === 'hours' ? category.field.value : measure}
        onChange={choose}
        error={category.fieldState.error?.message}
      />
      {category.field.value === 'tag' && (
        <>
          <RequirementTagField control={control} />
          <NarrowingChips
            label="Mode"
            anyLabel="Any mode"
            options={MODES}
            value={modes.field.value}
            onChange={modes.field.onChange}
          />
        </>
      )}
      <AircraftChips
        value={aircraft.field.value}
        onChange={aircraft.field.onChange}
        countsCivil={countsCivil}
        error={aircraft.fieldState.error?.message}
      />
    </Card>
  );
}
