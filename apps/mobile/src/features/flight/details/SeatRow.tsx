import { SEAT_LABELS, seatChoices } from '@rotorbook/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { PickerSheet } from '@/ui/PickerSheet';

import type { FlightControl } from '../flightForm';
import { ChoiceRow } from './ChoiceRow';

/** The aircraft's own two seats, and Other. */
const LIKELY_SEATS = 3;

type SeatRowProps = { control: FlightControl; designation: string };

export function SeatRow({ control, designation }: SeatRowProps) {
  const {
    field: { value, onChange },
  } = useController({ control, name: 'crewSeat' });
  const [open, setOpen] = useState(false);
  const seats = seatChoices(designation).map((seat) => ({ value: seat, label: SEAT_LABELS[seat] }));
  return (
    <>
      <ChoiceRow
        label="Seat"
        choices={seats.filter((seat, index) => index < LIKELY_SEATS || seat.value === value)}
        value={value}
        onChange={onChange}
        more={{ label: 'More', 'aria-label': 'More seats', onPress: () => setOpen(true) }}
      />
      {open && (
        <PickerSheet
          title="Crew seat"
          options={seats}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
