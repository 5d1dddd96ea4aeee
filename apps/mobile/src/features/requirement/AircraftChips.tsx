import { useState } from 'react';

import { NewAircraftSheet } from '@/features/catalog';
import { useReopenSheet } from '@/shell/forms/useReopenSheet';
import { useLogbook } from '@/store/logbookStore';
import { Chip } from '@/ui/Chip';

import { NarrowingChips } from './NarrowingChips';

type AircraftChipsProps = {
  value: string[];
  onChange: (aircraftIds: string[]) => void;
  countsCivil?: boolean;
  error?: string;
};

export function AircraftChips({ value, onChange, countsCivil, error }: AircraftChipsProps) {
  const fleet = useLogbook((logbook) => logbook.aircraft);
  const [creating, setCreating] = useState(false);
  useReopenSheet('aircraft/new', () => setCreating(true));
  const anyHint = !countsCivil && fleet.some(({ civil }) => civil) && 'Civil aircraft do not count';
  const hint =
    value.length === 0 ? anyHint : value.length > 1 && 'A flight in any one of these counts';

  return (
    <>
      <NarrowingChips
        label="Aircraft"
        anyLabel="Any aircraft"
        hint={hint || undefined}
        error={error}
        options={fleet
          .filter(({ id, archived }) => !archived || value.includes(id))
          .map(({ id, designation }) => ({ value: id, label: designation }))}
        value={value}
        onChange={onChange}
      >
        <Chip label="New aircraft" icon="add" onPress={() => setCreating(true)} />
      </NarrowingChips>
      {creating && (
        <NewAircraftSheet
          offersCurrency={false}
          onClose={() => setCreating(false)}
          onCreated={({ id }) => onChange([...value, id])}
        />
      )}
    </>
  );
}
