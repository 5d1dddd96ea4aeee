import {
  coveredFlightsWords,
  formatHours,
  totalTenths,
  type BroughtForward,
  type BroughtForwardDraft,
} from '@rotorbook/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { NewAircraftSheet } from '@/features/catalog';
import { useReopenSheet } from '@/shell/forms/useReopenSheet';
import { useLogbook } from '@/store/logbookStore';
import { useToday } from '@/store/useToday';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { FormDateField } from '@/ui/FormDateField';
import { Notice } from '@/ui/Notice';

import { useCoverage } from './useCoverage';

type BroughtForwardSourceProps = { ownAircraftId?: string; newId: string };

/** The totals' aircraft and date. Choosing an aircraft that has an entry opens that entry. */
export function BroughtForwardSource({ ownAircraftId, newId }: BroughtForwardSourceProps) {
  const { control } = useFormContext<BroughtForwardDraft>();
  const aircraft = useController({ control, name: 'aircraftId' });
  const { covered } = useCoverage();
  const today = useToday();
  const fleet = useLogbook((logbook) => logbook.aircraft);
  const entries = useLogbook((logbook) => logbook.broughtForward);
  const [adding, setAdding] = useState(false);
  useReopenSheet('aircraft/new', () => setAdding(true));

  const chosenId = aircraft.field.value;
  const entryOf = (aircraftId: string) =>
    aircraftId === ownAircraftId
      ? undefined
      : entries.find((entry) => entry.aircraftId === aircraftId && entry.id !== newId);
  const open = ({ id }: BroughtForward) => router.replace(`/brought-forward/${id}`);
  const choose = ({ id }: { id: string }) => {
    const entry = entryOf(id);
    if (entry) open(entry);
    else aircraft.field.onChange(id);
  };
  // Another device can make one while this form is open.
  const taken = entryOf(chosenId);
  return (
    <Card>
      <ChipGroup label="Aircraft" error={aircraft.fieldState.error?.message}>
        {fleet.map((each) => (
          <Chip
            key={each.id}
            label={each.designation}
            selected={each.id === chosenId}
            onPress={() => choose(each)}
          />
        ))}
        <Chip label="New aircraft" icon="add" onPress={() => setAdding(true)} />
      </ChipGroup>
      {taken && (
        <Notice
          tone="amber"
          message={`${formatHours(totalTenths(taken.tenths))} h were entered for this aircraft in the meantime.`}
          action={{ label: 'Open them', onPress: () => open(taken) }}
        />
      )}
      <FormDateField
        control={control}
        name="asOf"
        label="As of"
        hint={coveredFlightsWords(covered) || 'The last day that your DA 759 covers'}
        max={today}
      />
      {adding && (
        <NewAircraftSheet
          offersCurrency={false}
          onClose={() => setAdding(false)}
          onCreated={choose}
        />
      )}
    </Card>
  );
}
