import { readHours } from '@rotorbook/domain';
import { useController, useFormState, useWatch } from 'react-hook-form';

import { FoldAway } from '@/ui/FoldAway';
import { FormTextField } from '@/ui/FormTextField';
import { RowGroup } from '@/ui/RowGroup';
import { SwitchRow } from '@/ui/SwitchRow';

import type { RequirementFieldsProps } from './requirementForm.types';

export function RequirementOptions({ control, onSubmit }: RequirementFieldsProps) {
  const [kind, category, hours, warnDays, aircraftIds] = useWatch({
    control,
    name: ['kind', 'category', 'minTenths', 'warnDays', 'aircraftIds'],
  });
  const {
    field: { value: countsSimulator, onChange: setCountsSimulator },
  } = useController({ control, name: 'countsSimulator' });
  const {
    field: { value: accumulate, onChange: setAccumulate },
  } = useController({ control, name: 'accumulate' });
  const { errors } = useFormState({ control, name: 'warnDays' });

  const offersSimulator = category === 'tag' || (category === 'total' && kind === 'currency');
  const offersAccumulate = kind === 'currency' && Boolean(readHours(hours)?.tenths);
  const summary = [
    `${warnDays.trim() || 0}-day warning`,
    offersSimulator && countsSimulator && 'simulator counts',
    offersAccumulate && accumulate && 'hours add up',
  ];

  return (
    <FoldAway
      title="More options"
      summary={summary.filter(Boolean).join(' · ')}
      forceOpen={Boolean(errors.warnDays)}
    >
      <FormTextField
        control={control}
        name="warnDays"
        label="Warning"
        suffix="days before"
        hint="When it turns amber, and your phone reminds you"
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={onSubmit}
      />
      {(offersSimulator || offersAccumulate) && (
        <RowGroup>
          {offersSimulator && (
            <SwitchRow
              title="Simulator flights count"
              subtitle={
                aircraftIds.length > 0 ? 'Choose the simulator under Aircraft too' : undefined
              }
              value={countsSimulator}
              onChange={setCountsSimulator}
            />
          )}
          {offersAccumulate && (
            <SwitchRow
              title="Hours add up"
              subtitle="Across the flights in the window"
              value={accumulate}
              onChange={setAccumulate}
            />
          )}
        </RowGroup>
      )}
    </FoldAway>
  );
}
