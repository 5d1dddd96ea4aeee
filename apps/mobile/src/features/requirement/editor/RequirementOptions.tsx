import { convertedWindow, readHours } from '@rotorbook/domain';
import { useController, useWatch } from 'react-hook-form';

import { FoldAway } from '@/ui/FoldAway';
import { FormTextField } from '@/ui/FormTextField';
import { RowGroup } from '@/ui/RowGroup';
import { SwitchRow } from '@/ui/SwitchRow';

import { AmountField } from '../AmountField';
import type { RequirementControl, RequirementFieldsProps } from './requirementForm.types';

export function RequirementOptions({ control, onSubmit }: RequirementFieldsProps) {
  const draft = useWatch({ control });
  const { kind, category, measure, minTenths = '', simCreditTenths = '', warnDays = '' } = draft;

  const inHours = measure === 'hours';
  const isHoursMinimum = kind === 'semiannual_min' && inHours;
  const offersCredit = isHoursMinimum && category !== 'sim';
  const hasCredit = offersCredit && simCreditTenths.trim() !== '';
  const offersSimulator =
    !hasCredit && (category === 'tag' || (category === 'total' && !isHoursMinimum));
  const countsSimulator = offersSimulator
    ? draft.countsSimulator
    : !hasCredit && category === 'total';
  const offersAccumulate =
    kind === 'currency' &&
    (inHours ? Boolean(readHours(minTenths)?.tenths) : measure !== 'flights');
  const accumulateTitle = inHours ? 'Hours add up' : 'Flights add up';
  const summary = [
    `${warnDays.trim() || 0}-day warning`,
    hasCredit && `${simCreditTenths.trim()} h simulator credit`,
    countsSimulator ? 'simulator counts' : offersCredit && !hasCredit && 'no simulator credit',
    offersAccumulate && draft.accumulate && accumulateTitle.toLowerCase(),
    draft.countsCivil && 'civil',
  ];

  return (
    <FoldAway title="More options" summary={summary.filter(Boolean).join(' · ')}>
      <FormTextField
        control={control}
        name="warnDays"
        label="Warning"
        suffix="days before"
        hint="When it turns amber, and you are reminded"
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={onSubmit}
      />
      {offersCredit && (
        <AmountField
          control={control}
          name="simCreditTenths"
          measure="hours"
          label="Simulator credit"
          placeholder={category === 'total' ? 'All' : 'None'}
          hint={
            category === 'total' || category === 'aircraft' || category === 'tag'
              ? 'The most simulator time that counts in a period'
              : 'The most that counts in a period, of simulator time logged in this condition'
          }
          onSubmitEditing={onSubmit}
        />
      )}
      <RowGroup>
        {offersSimulator && (
          <Switch control={control} name="countsSimulator" title="Simulator flights count" />
        )}
        {offersAccumulate && (
          <Switch
            control={control}
            name="accumulate"
            title={accumulateTitle}
            subtitle="Across the flights in the window"
          />
        )}
        {kind === 'currency' && <WindowUnitSwitch control={control} />}
        <Switch
          control={control}
          name="countsCivil"
          title={kind === 'readiness_item' ? 'A civil item' : 'Civil flying counts'}
          subtitle="It is then shown apart from your Army status"
        />
      </RowGroup>
    </FoldAway>
  );
}

function WindowUnitSwitch({ control }: { control: RequirementControl }) {
  const unit = useController({ control, name: 'windowUnit' }).field;
  const window = useController({ control, name: 'window' }).field;
  const choose = (chosen: typeof unit.value) => {
    unit.onChange(chosen);
    window.onChange(convertedWindow(window.value, chosen));
  };
  return (
    <SwitchRow
      title="Window in calendar months"
      subtitle="It runs to the end of the last month"
      value={unit.value === 'months'}
      onChange={(inMonths) => choose(inMonths ? 'months' : 'days')}
    />
  );
}

type SwitchProps = {
  control: RequirementControl;
  name: 'countsSimulator' | 'accumulate' | 'countsCivil';
  title: string;
  subtitle?: string;
};

function Switch({ control, name, ...words }: SwitchProps) {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow {...words} value={value} onChange={onChange} />;
}
