import {
  chosenRequirements,
  countOf,
  type RequirementKind,
  type StarterChoices,
  type StarterDraft,
  starterFormSchema,
  starterOffers,
  TEMPLATE_CAUTION,
  TRAINING_STAGES,
  type TrainingStage,
} from '@rotorbook/domain';
import { useWatch } from 'react-hook-form';

import { useRecordForm } from '@/shell/forms/useRecordForm';
import { openTab } from '@/shell/openTab';
import { StackScreen } from '@/shell/StackScreen';
import { useLeaveGuard } from '@/shell/useLeaveGuard';
import type { Edit } from '@/store/logbookActions';
import { useLogbook } from '@/store/logbookStore';
import { offerReminders } from '@/store/reminderStore';
import { showToast } from '@/store/toastStore';
import { useReadiness } from '@/store/useReadiness';
import { useToday } from '@/store/useToday';
import { Caption } from '@/ui/Caption';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { Column } from '@/ui/Column';
import { FoldAway } from '@/ui/FoldAway';
import { FormDateField } from '@/ui/FormDateField';
import { Notice } from '@/ui/Notice';
import { RowGroup } from '@/ui/RowGroup';
import { SectionHeading } from '@/ui/SectionHeading';
import { SubmitButton } from '@/ui/SubmitButton';

import { OfferHours, OfferLastFlown, OfferSwitches } from './StarterInputs';

const STAGES: Record<TrainingStage, { label: string; hint: string }> = {
  student: { label: 'Student', hint: 'In flight school: no goggle currency or minimums yet' },
  progression: { label: 'In progression', hint: 'At a unit, before your minimums begin' },
  trained: { label: 'Fully trained', hint: 'With minimums and yearly evaluations' },
};

/** Every template that fits the pilot on one screen, to add them all with one save. */
export function StarterRequirementsForm() {
  const today = useToday();
  const logbook = useLogbook();
  // Offers follow the live logbook, so what another device adds meanwhile is not added twice.
  const requirementsOf = (choices: StarterChoices) =>
    chosenRequirements(choices, starterOffers(choices.stage, logbook, today));
  // Currency that came with an aircraft needs a starting point as much as what is added here.
  const unflown = useReadiness()
    .items.filter(({ standing }) => standing === 'no_flight')
    .map(({ requirement }) => ({ key: requirement.id, requirement, proposed: true }));
  const startingPointsOf = ({ lastFlown }: StarterChoices) =>
    unflown.flatMap(({ key: id }): Edit[] => {
      const asOf = lastFlown[id];
      return asOf
        ? [{ kind: 'requirement', fields: { id, startingPoint: { asOf, tenths: 0 } } }]
        : [];
    });
  const { form, changed, submit, busy, failure } = useRecordForm<StarterDraft, StarterChoices>({
    name: 'first-requirements',
    noun: 'set-up',
    schema: starterFormSchema(today),
    start: {
      stage: logbook.profile.trainingStage,
      ticked: {},
      required: {},
      soFar: {},
      soFarOn: today,
      lastFlown: {},
    },
    edits: (choices) => [
      ...requirementsOf(choices).map((fields): Edit => ({ kind: 'requirement', fields })),
      ...startingPointsOf(choices),
      {
        kind: 'profile',
        fields: { trainingStage: choices.stage ?? logbook.profile.trainingStage },
      },
    ],
  });
  const { control } = form;
  const leave = useLeaveGuard(changed);
  const [stage, ticked, required] = useWatch({ control, name: ['stage', 'ticked', 'required'] });

  const add = () =>
    submit(async (save, choices) => {
      const count = requirementsOf(choices).length;
      const isEmpty = count + startingPointsOf(choices).length === 0;
      if (isEmpty && choices.stage === logbook.profile.trainingStage) {
        throw new Error('Type the hours of a minimum, or turn an item on');
      }
      await save();
      showToast(count > 0 ? `${countOf(count, 'requirement')} added` : 'Saved');
      leave(() => openTab('/readiness'));
      if (count > 0) void offerReminders();
    });

  const offers = starterOffers(stage, logbook, today);
  const offersOf = (kind: RequirementKind) =>
    offers.filter(({ requirement }) => requirement.kind === kind);
  const currencies = offersOf('currency');
  const minimums = offersOf('semiannual_min');
  const yearly = offersOf('readiness_item');
  const chosenCurrencies = [...unflown, ...currencies].filter(
    ({ key, proposed }) => ticked[key] ?? proposed,
  );
  const chosenMinimums = minimums.filter(({ key }) => required[key]);

  return (
    <StackScreen
      title="Your requirements"
      dock={<SubmitButton label="Add requirements" busy={busy} failure={failure} onPress={add} />}
    >
      <Card>
        <ChipGroup
          label="Where are you in training?"
          hint={(stage && STAGES[stage]?.hint) ?? 'This decides what is offered below'}
        >
          {TRAINING_STAGES.map((each) => (
            <Chip
              key={each}
              label={STAGES[each].label}
              selected={each === stage}
              onPress={() => form.setValue('stage', each)}
            />
          ))}
        </ChipGroup>
      </Card>
      <Notice message={TEMPLATE_CAUTION} />
      {currencies.length > 0 && (
        <RowGroup title="Currency">
          <OfferSwitches control={control} offers={currencies} />
        </RowGroup>
      )}
      {minimums.length > 0 && (
        <Column gap="xs">
          <SectionHeading title="Semiannual hours" note="Fill in those that apply" />
          <Card>
            <OfferHours control={control} offers={minimums} name="required" />
          </Card>
        </Column>
      )}
      {chosenCurrencies.length + chosenMinimums.length > 0 && (
        <FoldAway
          title="Joining mid-period?"
          summary="Start from where you stand, with no flights to retype"
        >
          <Caption>These stand in for flights that are not in this logbook.</Caption>
          <OfferLastFlown control={control} offers={chosenCurrencies} />
          <OfferHours control={control} offers={chosenMinimums} name="soFar" />
          {chosenMinimums.length > 0 && (
            <FormDateField
              control={control}
              name="soFarOn"
              label="Hours as of"
              hint="Flights after this day add to them"
              max={today}
            />
          )}
        </FoldAway>
      )}
      {yearly.length > 0 && (
        <RowGroup
          title="Every year"
          footnote="Each is proposed for the end of your birth month. Open it in Readiness to change the date."
        >
          <OfferSwitches control={control} offers={yearly} />
        </RowGroup>
      )}
    </StackScreen>
  );
}
