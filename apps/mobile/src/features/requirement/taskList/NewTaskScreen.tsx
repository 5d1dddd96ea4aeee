import {
  CONDITIONS,
  formatModes,
  oneTaskFormSchema,
  TASK_FORM_MODES,
  type TagMode,
} from '@rotorbook/domain';
import { useFormState, useWatch } from 'react-hook-form';

import { StackScreen } from '@/shell/StackScreen';
import { Card } from '@/ui/Card';
import { FieldError } from '@/ui/FieldError';
import { FormTextField } from '@/ui/FormTextField';
import { Grid } from '@/ui/Grid';
import { SubmitButton } from '@/ui/SubmitButton';

import { AircraftChips } from '../AircraftChips';
import { SpanField } from '../SpanField';
import { STARTING_SCOPE, useTasksForm } from './useTasksForm';

function labelOf([mode]: readonly TagMode[]): string {
  if (!mode) return 'Any mode';
  return mode === 'SIM' ? 'Simulator' : `${mode} · ${CONDITIONS[mode].meaning}`;
}

const NO_TIMES = Object.fromEntries(TASK_FORM_MODES.map((modes) => [formatModes(modes), '']));

export function NewTaskScreen() {
  const { form, saving } = useTasksForm({
    name: 'task/new',
    noun: 'task',
    schema: oneTaskFormSchema,
    start: { ...STARTING_SCOPE, name: '', times: NO_TIMES },
  });
  const { control, setValue } = form;
  const [span, aircraftIds] = useWatch({ control, name: ['span', 'aircraftIds'] });
  const { errors } = useFormState({ control });

  return (
    <StackScreen title="New task" dock={<SubmitButton label="Save task" {...saving} />}>
      <Card>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="1058 VMC approach"
          onSubmitEditing={saving.onPress}
        />
        <SpanField value={span} onChange={(chosen) => setValue('span', chosen)} />
      </Card>
      <Card title="Times required">
        <Grid>
          {TASK_FORM_MODES.map((modes) => (
            <FormTextField
              key={formatModes(modes)}
              control={control}
              name={`times.${formatModes(modes)}`}
              label={labelOf(modes)}
              placeholder="0"
              inputMode="numeric"
              selectTextOnFocus
              onSubmitEditing={saving.onPress}
            />
          ))}
        </Grid>
        <FieldError message={errors.times?.all?.message} />
      </Card>
      <Card>
        <AircraftChips value={aircraftIds} onChange={(ids) => setValue('aircraftIds', ids)} />
      </Card>
    </StackScreen>
  );
}
