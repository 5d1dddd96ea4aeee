import { aircraftChoices } from '@rotorbook/domain';
import { useState } from 'react';

import { NewAircraftSheet } from '@/features/catalog';
import { useReopenSheet } from '@/shell/forms/useReopenSheet';
import { useLogbook } from '@/store/logbookStore';
import { Button } from '@/ui/Button';
import { PickerSheet } from '@/ui/PickerSheet';

import { ChoiceRow } from './ChoiceRow';
import { useFitsOnLine } from './useFitsOnLine';

const ADD_LABELS = ['New aircraft', 'New', ''];

type AircraftChoiceRowProps = {
  value: string;
  onChange: (aircraftId: string) => void;
  error?: string;
};

/** Every aircraft still flown, the latest first, and the flight's own even if it is archived. */
export function AircraftChoiceRow({ value, onChange, error }: AircraftChoiceRowProps) {
  const aircraft = useLogbook((logbook) => logbook.aircraft);
  const flights = useLogbook((logbook) => logbook.flights);
  const fitsOnLine = useFitsOnLine();
  const [ownId] = useState(value);
  const [picking, setPicking] = useState(false);
  const [adding, setAdding] = useState(false);
  useReopenSheet('aircraft/new', () => setAdding(true));

  const choices = aircraftChoices(flights, aircraft)
    .filter(({ id, archived }) => !archived || id === ownId)
    .map(({ id, designation }) => ({ value: id, label: designation }));
  const addLabel = ADD_LABELS.find((label) => fitsOnLine([...choices, { label, icon: 'add' }]));
  const add = { label: 'New aircraft', icon: 'add', onPress: () => setAdding(true) } as const;

  const newAircraft = adding && (
    <NewAircraftSheet
      onClose={() => setAdding(false)}
      onCreated={({ id }) => {
        setPicking(false);
        onChange(id);
      }}
    />
  );

  return (
    <>
      <ChoiceRow
        label="Aircraft"
        choices={choices}
        value={value}
        onChange={onChange}
        error={error}
        more={
          addLabel === undefined
            ? { label: 'More', 'aria-label': 'More aircraft', onPress: () => setPicking(true) }
            : { ...add, label: addLabel, 'aria-label': add.label }
        }
      />
      {picking ? (
        <PickerSheet
          title="Aircraft"
          options={choices}
          value={value}
          onChange={onChange}
          onClose={() => setPicking(false)}
          footer={
            <>
              <Button {...add} variant="tinted" />
              {newAircraft}
            </>
          }
        />
      ) : (
        newAircraft
      )}
    </>
  );
}
