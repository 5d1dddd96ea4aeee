import {
  describeRequirement,
  formatDay,
  MAX_MINIMUM_TENTHS,
  requirementShortName,
  requirementTitle,
  type StarterChoices,
  type StarterDraft,
  type StarterOffer,
} from '@rotorbook/domain';
import { type Control, useController } from 'react-hook-form';

import { useLogbook } from '@/store/logbookStore';
import { useToday } from '@/store/useToday';
import { DateField } from '@/ui/DateField';
import { Grid } from '@/ui/Grid';
import { HoursStepper } from '@/ui/HoursStepper';
import { SwitchRow } from '@/ui/SwitchRow';

type InputsProps = {
  control: Control<StarterDraft, unknown, StarterChoices>;
  offers: readonly StarterOffer[];
};

export function OfferSwitches({ control, offers }: InputsProps) {
  const logbook = useLogbook();
  const { value, onChange } = useController({ control, name: 'ticked' }).field;
  return offers.map(({ key, requirement, proposed }) => (
    <SwitchRow
      key={key}
      title={requirementTitle(requirement, logbook)}
      subtitle={
        requirement.dueDate
          ? `Due ${formatDay(requirement.dueDate)}`
          : describeRequirement(requirement, logbook)
      }
      value={value[key] ?? proposed}
      onChange={(ticked) => onChange({ ...value, [key]: ticked })}
    />
  ));
}

export function OfferHours({
  control,
  offers,
  name,
}: InputsProps & { name: 'required' | 'soFar' }) {
  const {
    field: { value, onChange },
    formState: { errors },
  } = useController({ control, name });
  return (
    <Grid>
      {offers.map(({ key, requirement }) => (
        <HoursStepper
          key={key}
          label={requirementShortName(requirement) + (name === 'soFar' ? ' so far' : '')}
          stepTenths={10}
          maxTenths={MAX_MINIMUM_TENTHS}
          value={value[key] ?? ''}
          onChangeText={(hours) => onChange({ ...value, [key]: hours })}
          error={errors[name]?.[key]?.message}
        />
      ))}
    </Grid>
  );
}

export function OfferLastFlown({ control, offers }: InputsProps) {
  const logbook = useLogbook();
  const today = useToday();
  const { value, onChange } = useController({ control, name: 'lastFlown' }).field;
  return offers.map(({ key, requirement }) => (
    <DateField
      key={key}
      label={`Last flight for ${requirementTitle(requirement, logbook)}`}
      value={value[key] ?? null}
      max={today}
      onChange={(day) => onChange({ ...value, [key]: day })}
      onClear={() => onChange({ ...value, [key]: null })}
    />
  ));
}
