import { coveredFlightsWords, type BroughtForwardDraft } from '@rotorbook/domain';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { NewAircraftSheet } from '@/features/catalog';
import { useLogbook } from '@/store/logbookStore';
import { useToday } from '@/store/useToday';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { FormDateField } from '@/ui/FormDateField';

import { useCoveredTotals } from './useCoveredTotals';

type BroughtForwardSourceProps = { ownAircraftId?: string };

/** Which aircraft the totals are for, of those that have none yet, and their date. */
export function BroughtForwardSource({ ownAircraftId }: BroughtForwardSourceProps) {
  const { control } = useFormContext<BroughtForwardDraft>();
  const aircraft = useController({ control, name: 'aircraftId' });
  const covered = useCoveredTotals();
  const today = useToday();
  const fleet = useLogbook((logbook) => logbook.aircraft);
  const entries = useLogbook((logbook) => logbook.broughtForward);
  const [adding, setAdding] = useState(false);

  const chosenId = aircraft.field.value;
  const isOffered = (id: string) =>
    id === ownAircraftId || id === chosenId || entries.every((entry) => entry.aircraftId !== id);
  return (
    <Card>
      <ChipGroup label="Aircraft" error={aircraft.fieldState.error?.message}>
        {fleet
          .filter(({ id }) => isOffered(id))
          .map(({ id, designation }) => (
            <Chip
              key={id}
              label={designation}
              selected={id === chosenId}
              onPress={() => aircraft.field.onChange(id)}
            />
          ))}
        <Chip label="New aircraft" icon="add" onPress={() => setAdding(true)} />
      </ChipGroup>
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
          onCreated={({ id }) => aircraft.field.onChange(id)}
        />
      )}
    </Card>
  );
}
