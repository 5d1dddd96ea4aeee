import {
  describeStartingPoint,
  formatAmount,
  simCreditOf,
  startingPointFormSchema,
  type Requirement,
} from '@rotorbook/domain';

import { useRecordForm } from '@/shell/forms/useRecordForm';
import { useToday } from '@/store/useToday';
import { Button } from '@/ui/Button';
import { FormDateField } from '@/ui/FormDateField';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Sheet } from '@/ui/Sheet';
import { SubmitButton } from '@/ui/SubmitButton';

import { AmountField, amountWord } from '../AmountField';
import { changeRequirement } from '../requirementActions';
import { useFormSheet } from './useFormSheet';

type StartingPointRowProps = { requirement: Requirement };

export function StartingPointRow({ requirement }: StartingPointRowProps) {
  const sheet = useFormSheet(`starting-point/${requirement.id}`);
  const given = describeStartingPoint(requirement);
  return (
    <RowGroup>
      <ListRow
        icon="flag-outline"
        title={given ? 'Starting point' : 'Add a starting point'}
        subtitle={given ?? 'For flying that is not in this logbook'}
        onPress={sheet.open}
      />
      {sheet.props && <StartingPointSheet requirement={requirement} {...sheet.props} />}
    </RowGroup>
  );
}

type StartingPointSheetProps = StartingPointRowProps & { name: string; onClose: () => void };

function StartingPointSheet({ name, requirement, onClose }: StartingPointSheetProps) {
  const today = useToday();
  const { id, kind, startingPoint } = requirement;
  const measure = kind === 'currency' ? null : requirement.measure;
  const { form, changed, submit, busy, failure } = useRecordForm({
    name,
    noun: 'starting point',
    schema: startingPointFormSchema(measure, today),
    start: {
      asOf: startingPoint?.asOf ?? (measure && today),
      tenths: startingPoint && measure ? formatAmount(startingPoint.tenths, measure) : '',
    },
    edits: (given) => [{ kind: 'requirement', fields: { id, startingPoint: given } }],
  });
  const save = () => submit((store) => store('Starting point saved').then(onClose));
  const remove = () => {
    changeRequirement({ id, startingPoint: null }, 'Starting point removed');
    onClose();
  };

  return (
    <Sheet
      title="Starting point"
      subtitle={
        measure
          ? 'It stands in for the period’s flights up to that day. If they add up to more, they count instead.'
          : 'The currency runs from that day, until a later flight renews it.'
      }
      unsaved={changed}
      onClose={onClose}
      footer={
        <>
          <SubmitButton label="Save starting point" busy={busy} failure={failure} onPress={save} />
          {startingPoint && <Button label="Remove" variant="dangerQuiet" onPress={remove} />}
        </>
      }
    >
      {measure && (
        <AmountField
          control={form.control}
          name="tenths"
          measure={measure}
          label={`${amountWord(measure)} so far`}
          hint={
            simCreditOf(requirement) > 0
              ? 'Leave out simulator time, or its credit could count twice'
              : undefined
          }
          onSubmitEditing={save}
        />
      )}
      <FormDateField
        control={form.control}
        name="asOf"
        label={measure ? 'As of' : 'Last qualifying flight'}
        hint={measure ? 'Flights after this day add to it' : undefined}
        max={today}
      />
    </Sheet>
  );
}
