import { zodResolver } from '@hookform/resolvers/zod';
import {
  countOf,
  type RequirementFields,
  type RequirementKind,
  starterChoicesSchema,
  starterRequirements,
  TEMPLATE_CAUTION,
} from '@rotorbook/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { haptic } from '@/services/haptics';
import { newId } from '@/services/ids';
import { StackScreen } from '@/shell/StackScreen';
import { useLeaveGuard } from '@/shell/useLeaveGuard';
import { saveRecords } from '@/store/logbookActions';
import { useLogbook } from '@/store/logbookStore';
import { offerReminders } from '@/store/reminderStore';
import { showToast } from '@/store/toastStore';
import { useToday } from '@/store/useToday';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/Column';
import { Grid } from '@/ui/Grid';
import { Notice } from '@/ui/Notice';
import { RowGroup } from '@/ui/RowGroup';
import { SectionHeading } from '@/ui/SectionHeading';
import { SubmitButton } from '@/ui/SubmitButton';
import { useAttempt } from '@/ui/useAttempt';

import { StarterRequirementInput } from './StarterRequirementInput';

/** Every template on one screen, so that a new aviator adds them all with one save. */
export function StarterRequirementsForm() {
  const today = useToday();
  const [requirements] = useState(() =>
    starterRequirements(useLogbook.getState(), today).map(
      (requirement): RequirementFields & { id: string } => ({
        ...requirement,
        id: newId(),
      }),
    ),
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(starterChoicesSchema),
    defaultValues: {
      choices: requirements.map((requirement) => ({
        requirement,
        ticked: requirement.kind === 'currency',
        hours: '',
      })),
    },
  });
  const leave = useLeaveGuard(useFormState({ control }).isDirty);
  const { attempt, ...progress } = useAttempt();

  const add = async (chosen: RequirementFields[]) => {
    if (chosen.length === 0) throw new Error('Type the hours of a minimum, or turn an item on');
    await saveRecords(chosen.map((fields) => ({ kind: 'requirement', fields })));
    haptic('success');
    showToast(`${countOf(chosen.length, 'requirement')} added`);
    leave(() => router.navigate('/readiness'));
    void offerReminders();
  };

  const inputsOf = (kind: RequirementKind) =>
    requirements.flatMap((requirement, index) =>
      requirement.kind === kind ? (
        <StarterRequirementInput
          key={requirement.id}
          control={control}
          index={index}
          requirement={requirement}
        />
      ) : (
        []
      ),
    );
  const currencies = inputsOf('currency');

  return (
    <StackScreen
      title="Your requirements"
      dock={
        <SubmitButton
          label="Add requirements"
          onPress={() => attempt(handleSubmit(add))}
          {...progress}
        />
      }
    >
      <Notice message={TEMPLATE_CAUTION} />
      {currencies.length > 0 && <RowGroup title="Currency">{currencies}</RowGroup>}
      <Column gap="xs">
        <SectionHeading title="Semiannual hours" note="Fill in those that apply" />
        <Card>
          <Grid>{inputsOf('semiannual_min')}</Grid>
        </Card>
      </Column>
      <RowGroup
        title="Every year"
        footnote="Each is proposed for the end of your birth month. Open it in Readiness to change the date."
      >
        {inputsOf('readiness_item')}
      </RowGroup>
    </StackScreen>
  );
}
