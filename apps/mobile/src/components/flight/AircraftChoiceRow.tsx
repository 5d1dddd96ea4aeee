import { aircraftUsage } from '@rotorbook/domain';
import { useState } from 'react';

import { NewAircraftSheet } from '@/components/catalog/NewAircraftSheet';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { useLogbook } from '@/store/logbookStore';

type AircraftChoiceRowProps = {
  value: string;
  onChange: (aircraftId: string) => void;
  error?: string;
};

/** Every aircraft still flown, the latest first, and the flight's own even if it is archived. */
export function AircraftChoiceRow({ value, onChange, error }: AircraftChoiceRowProps) {
  const aircraft = useLogbook((logbook) => logbook.aircraft);
  const flights = useLogbook((logbook) => logbook.flights);
  const [ownId] = useState(value);
  const [adding, setAdding] = useState(false);
  const offered = aircraftUsage({ aircraft, flights })
    .map((usage) => usage.aircraft)
    .filter(({ id, archived }) => !archived || id === ownId);

  return (
    <>
      <ChipGroup inline label="Aircraft" error={error}>
        {offered.map(({ id, designation }) => (
          <Chip key={id} label={designation} selected={id === value} onPress={() => onChange(id)} />
        ))}
        <Chip
          icon="add"
          label={offered.length < 2 ? 'New aircraft' : ''}
          aria-label="New aircraft"
          onPress={() => setAdding(true)}
        />
      </ChipGroup>
      {adding && (
        <NewAircraftSheet onClose={() => setAdding(false)} onCreated={({ id }) => onChange(id)} />
      )}
    </>
  );
}
