import {
  formatDay,
  formatRange,
  joinWords,
  MONTH_NAMES,
  movedWithBirthMonth,
  periodOf,
  profileFieldsSchema,
  shortMonthName,
} from '@rotorbook/domain';
import { useController } from 'react-hook-form';

import { useRecordForm } from '@/shell/forms/useRecordForm';
import { StackScreen } from '@/shell/StackScreen';
import { useLeaveGuard } from '@/shell/useLeaveGuard';
import type { Edit } from '@/store/logbookActions';
import { useLogbook } from '@/store/logbookStore';
import { useToday } from '@/store/useToday';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { FormTextField } from '@/ui/FormTextField';
import { Grid } from '@/ui/Grid';
import { Notice } from '@/ui/Notice';
import { Stat } from '@/ui/Stat';
import { SubmitButton } from '@/ui/SubmitButton';

const identitySchema = profileFieldsSchema.pick({
  displayName: true,
  rank: true,
  birthMonth: true,
});

export function ProfileForm() {
  const today = useToday();
  const { displayName, rank, birthMonth: month } = useLogbook((logbook) => logbook.profile);
  const requirements = useLogbook((logbook) => logbook.requirements);
  const movedBy = (chosen: number | null) => movedWithBirthMonth(requirements, month, chosen);
  const { form, changed, submit, busy, failure } = useRecordForm({
    name: 'profile',
    noun: 'profile',
    schema: identitySchema,
    saved: { displayName, rank, birthMonth: month },
    edits: (fields) => [
      { kind: 'profile', fields },
      ...movedBy(fields.birthMonth).map(({ id, dueDate }): Edit => ({
        kind: 'requirement',
        fields: { id, dueDate },
      })),
    ],
  });
  const { control, setFocus } = form;
  const { field: birthMonth } = useController({ control, name: 'birthMonth' });
  const moves = movedBy(birthMonth.value ?? null).map(
    ({ name, dueDate }) => `${name} to ${formatDay(dueDate)}`,
  );
  const leave = useLeaveGuard(changed);
  const saveAndLeave = () => submit((save) => save().then(() => leave()));

  return (
    <StackScreen
      title="Edit profile"
      dock={
        <SubmitButton label="Save profile" onPress={saveAndLeave} busy={busy} failure={failure} />
      }
    >
      <Card>
        <FormTextField
          control={control}
          name="displayName"
          label="Name"
          hint="For reports, and to find you on a 2408-12"
          autoCapitalize="words"
          autoComplete="name"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('rank')}
        />
        <FormTextField
          control={control}
          name="rank"
          label="Rank"
          placeholder="Such as CW2"
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </Card>
      <Card title="Birth month" role="group" aria-label="Birth month">
        <Grid columns={4} minCellWidth={68}>
          {MONTH_NAMES.map((name, index) => (
            <Chip
              key={name}
              label={shortMonthName(index + 1)}
              aria-label={name}
              selected={birthMonth.value === index + 1}
              onPress={() => birthMonth.onChange(index + 1)}
            />
          ))}
        </Grid>
        <Stat
          size="small"
          label="Current semiannual period"
          value={
            birthMonth.value
              ? formatRange(periodOf(today, birthMonth.value))
              : 'Set by your birth month'
          }
        />
        {moves.length > 0 && <Notice message={`Due dates move with it: ${joinWords(moves)}.`} />}
      </Card>
    </StackScreen>
  );
}
