import {
  CREW_SEATS,
  DUTY_POSITIONS,
  formatModes,
  type SetRequirementDraft,
  type SetRequirementFields,
  suggestedWarning,
  TASK_FORM_MODES,
} from '@rotorbook/domain';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { Checkbox, CheckboxRow } from '@/ui/Checkbox';
import { Disclosure } from '@/ui/Disclosure';
import { InputField, SelectField } from '@/ui/FormFields';

import {
  AIRCRAFT_FIELD,
  capitalized,
  CATEGORY_CHOICES,
  MEASURE_CHOICES,
  SPANS,
  WINDOW_UNITS,
} from './formChoices';

type Props = { form: UseFormReturn<SetRequirementDraft, unknown, SetRequirementFields> };

/** The warning follows the window, until one is typed. */
export function suggestWarning(form: Props['form']): void {
  if (!form.getFieldState('warnDays').isTouched)
    form.setValue('warnDays', suggestedWarning(form.getValues()));
}

const useCounted = ({ control }: Props['form']) =>
  useWatch({ control, name: ['kind', 'measure', 'category'] });

/** What a currency or a minimum counts, how much of it and how often. */
export function CountingFields({ form }: Props) {
  const [kind, measure, category] = useCounted(form);
  const isCurrency = kind === 'currency';
  return (
    <>
      <InputField form={form} {...AIRCRAFT_FIELD} />
      <SelectField
        form={form}
        name="measure"
        label="Counts"
        choices={MEASURE_CHOICES}
        onChange={(next) => next === 'iterations' && form.setValue('category', 'tag')}
      />
      <SelectField form={form} name="category" label="Kind of flying" choices={CATEGORY_CHOICES} />
      {category === 'tag' && (
        <InputField
          form={form}
          name="tag"
          label="Tag"
          hint="It is added to a logbook that lacks it"
        />
      )}
      {measure === 'hours' && (
        <InputField
          form={form}
          name="minTenths"
          label="Hours required"
          inputMode="decimal"
          placeholder={isCurrency ? 'Any flight' : ''}
        />
      )}
      {measure !== 'hours' && (
        <InputField form={form} name="minCount" label="Number required" inputMode="numeric" />
      )}
      {isCurrency && (
        <>
          <InputField
            form={form}
            name="window"
            label="Window"
            inputMode="numeric"
            onChange={() => suggestWarning(form)}
          />
          <SelectField
            form={form}
            name="windowUnit"
            label="Window in"
            choices={WINDOW_UNITS}
            onChange={() => suggestWarning(form)}
          />
        </>
      )}
      {!isCurrency && <SelectField form={form} name="span" label="Period" choices={SPANS} />}
      {!isCurrency && measure === 'hours' && (
        <InputField
          form={form}
          name="simCreditTenths"
          label="Simulator credit (hours)"
          inputMode="decimal"
          placeholder={category === 'total' ? 'All' : 'None'}
        />
      )}
    </>
  );
}

export function NarrowingFields({ form }: Props) {
  const [kind, , category] = useCounted(form);
  const { register } = form;
  const duties = new Set([...DUTY_POSITIONS, ...(form.formState.defaultValues?.duties ?? [])]);
  return (
    <Disclosure label="Seats, duties and more">
      <CheckboxRow label="Only from these seats">
        {CREW_SEATS.map((seat) => (
          <Checkbox key={seat} label={capitalized(seat)} value={seat} {...register('seats')} />
        ))}
      </CheckboxRow>
      <CheckboxRow label="Only in these duties">
        {[...duties].map((duty = '') => (
          <Checkbox key={duty} label={duty} value={duty} {...register('duties')} />
        ))}
      </CheckboxRow>
      {category === 'tag' && (
        <CheckboxRow label="Only in these modes">
          {TASK_FORM_MODES.flat().map((mode) => (
            <Checkbox key={mode} label={formatModes([mode])} value={mode} {...register('modes')} />
          ))}
        </CheckboxRow>
      )}
      {(category === 'tag' || category === 'total') && (
        <Checkbox label="Simulator flights count in full" {...register('countsSimulator')} />
      )}
      {kind === 'currency' && (
        <Checkbox label="Several flights can add up to it" {...register('accumulate')} />
      )}
    </Disclosure>
  );
}
