import {
  completionFormSchema,
  countOf,
  formatDay,
  nextDueDate,
  shiftMonths,
  type Day,
  type Requirement,
} from '@rotorbook/domain';
import { useController, useWatch } from 'react-hook-form';

import { useRecordForm } from '@/shell/forms/useRecordForm';
import { useToday } from '@/store/useToday';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { DateField } from '@/ui/DateField';
import { FormDateField } from '@/ui/FormDateField';
import { Sheet } from '@/ui/Sheet';
import { SubmitButton } from '@/ui/SubmitButton';

/** The first is the one proposed. An item that does not repeat has none. */
function dueChoices(requirement: Requirement, doneOn: Day) {
  const { repeatMonths, countsCivil } = requirement;
  if (!repeatMonths) return [];
  return [
    {
      label: countsCivil ? 'End of the month' : 'On its cycle',
      day: nextDueDate(requirement, doneOn),
    },
    {
      label: `${countOf(repeatMonths, 'month')} from the day done`,
      day: shiftMonths(doneOn, repeatMonths),
    },
  ];
}

type MarkDoneSheetProps = { name: string; requirement: Requirement; onClose: () => void };

export function MarkDoneSheet({ name, requirement, onClose }: MarkDoneSheetProps) {
  const today = useToday();
  const repeats = requirement.repeatMonths !== null;
  const { form, changed, submit, busy, failure } = useRecordForm({
    name,
    noun: 'date',
    schema: completionFormSchema(today, repeats),
    start: { lastDoneOn: today, dueDate: nextDueDate(requirement, today) },
    edits: ({ lastDoneOn, dueDate }) => [
      {
        kind: 'requirement',
        fields: {
          id: requirement.id,
          lastDoneOn,
          dueDate: dueDate ?? requirement.dueDate,
          completed: !dueDate,
        },
      },
    ],
  });
  const { control } = form;
  const { field: done, fieldState } = useController({ control, name: 'lastDoneOn' });
  const dueDate = useWatch({ control, name: 'dueDate' });
  const choices = dueChoices(requirement, done.value ?? today);
  const chosen = choices.findIndex(({ day }) => day === dueDate);

  // The next date follows the day done, unless the pilot has typed their own.
  const setDoneOn = (day: Day) => {
    done.onChange(day);
    const following = dueChoices(requirement, day)[chosen];
    if (following) form.setValue('dueDate', following.day);
  };
  const save = () =>
    submit((store, dates) =>
      store(dates.dueDate ? `Next due ${formatDay(dates.dueDate)}` : 'Kept as complete').then(
        onClose,
      ),
    );

  return (
    <Sheet
      title="Mark done"
      subtitle={requirement.name}
      unsaved={changed}
      onClose={onClose}
      footer={<SubmitButton label="Save" busy={busy} failure={failure} onPress={save} />}
    >
      <DateField
        label="Done on"
        value={done.value}
        max={today}
        onChange={setDoneOn}
        error={fieldState.error?.message}
      />
      <FormDateField
        control={control}
        name="dueDate"
        label="Next due"
        optional={!repeats}
        hint={repeats ? undefined : 'Leave it blank to keep this item as complete'}
      />
      {repeats && (
        <ChipGroup label="Count it">
          {choices.map(
            ({ label, day }, index) =>
              day && (
                <Chip
                  key={label}
                  label={label}
                  selected={index === chosen}
                  onPress={() => form.setValue('dueDate', day)}
                />
              ),
          )}
        </ChipGroup>
      )}
    </Sheet>
  );
}
