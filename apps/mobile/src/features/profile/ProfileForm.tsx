import { zodResolver } from '@hookform/resolvers/zod';
import {
  formatRange,
  MONTH_NAMES,
  periodOf,
  profileFieldsSchema,
  shortMonthName,
} from '@rotorbook/domain';
import { useController, useForm, useFormState } from 'react-hook-form';
import type { z } from 'zod';

import { haptic } from '@/services/haptics';
import { StackScreen } from '@/shell/StackScreen';
import { useLeaveGuard } from '@/shell/useLeaveGuard';
import { saveRecord } from '@/store/logbookActions';
import { useLogbook } from '@/store/logbookStore';
import { useToday } from '@/store/useToday';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { FormTextField } from '@/ui/FormTextField';
import { Grid } from '@/ui/Grid';
import { Stat } from '@/ui/Stat';
import { SubmitButton } from '@/ui/SubmitButton';
import { useAttempt } from '@/ui/useAttempt';

const identitySchema = profileFieldsSchema.omit({ theme: true });

export function ProfileForm() {
  const today = useToday();
  const profile = useLogbook((logbook) => logbook.profile);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(identitySchema),
    defaultValues: {
      displayName: profile.displayName,
      rank: profile.rank,
      birthMonth: profile.birthMonth,
    },
  });
  const { field: birthMonth } = useController({ control, name: 'birthMonth' });
  const leave = useLeaveGuard(useFormState({ control }).isDirty);
  const { attempt, ...progress } = useAttempt();

  const save = async (identity: z.output<typeof identitySchema>) => {
    await saveRecord('profile', { ...profile, ...identity });
    haptic('success');
    leave();
  };
  const submit = () => attempt(handleSubmit(save));

  return (
    <StackScreen
      title="Edit profile"
      dock={<SubmitButton label="Save profile" onPress={submit} {...progress} />}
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
      </Card>
    </StackScreen>
  );
}
