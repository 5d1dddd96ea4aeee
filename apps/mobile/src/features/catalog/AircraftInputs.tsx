import {
  type AircraftFields,
  type aircraftFieldsSchema,
  isSimulatorModel,
} from '@rotorbook/domain';
import { useController, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { FieldError } from '@/ui/FieldError';
import { FormTextField } from '@/ui/FormTextField';
import { RowGroup } from '@/ui/RowGroup';
import { SwitchRow } from '@/ui/SwitchRow';

import { ModelSuggestions } from './ModelSuggestions';

type AircraftInputsProps = {
  form: UseFormReturn<z.input<typeof aircraftFieldsSchema>, unknown, AircraftFields>;
  /** Suggests models, and marks a simulator by its number until the switch is used. */
  isNew?: boolean;
  onSubmit: () => void;
};

export function AircraftInputs({
  form: { control, setValue },
  isNew,
  onSubmit,
}: AircraftInputsProps) {
  const { field: model } = useController({ control, name: 'designation' });
  const { field: simulator, fieldState } = useController({ control, name: 'simulator' });

  const changeModel = (designation: string) => {
    model.onChange(designation);
    if (isNew && !fieldState.isTouched) setValue('simulator', isSimulatorModel(designation));
  };

  return (
    <>
      <FormTextField
        control={control}
        name="designation"
        label="Model"
        placeholder={isNew ? 'Type or pick one' : undefined}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={changeModel}
        onSubmitEditing={onSubmit}
      />
      {isNew && <ModelSuggestions typed={model.value} onPick={changeModel} />}
      <RowGroup>
        <SwitchRow
          title="Simulator"
          subtitle="Takes only sim hours"
          value={simulator.value ?? false}
          onChange={(value) =>
            setValue('simulator', value, { shouldTouch: true, shouldValidate: true })
          }
        />
      </RowGroup>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
