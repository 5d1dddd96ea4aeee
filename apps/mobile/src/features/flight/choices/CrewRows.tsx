import {
  type Aircraft,
  type CrewSeat,
  dutyChoices,
  seatChoices,
  seatLabel,
} from '@rotorbook/domain';
import { useState } from 'react';

import { useLogbook } from '@/store/logbookStore';
import { PickerSheet } from '@/ui/PickerSheet';

import type { PartProps } from '../flightForm';
import { ChoiceRow } from './ChoiceRow';
import { TypedChoiceRow } from './TypedChoiceRow';

/** The aircraft's own two seats, and Other. */
const LIKELY_SEATS = 3;

/** A part's duty and seat. */
export function CrewRows({
  part,
  aircraft,
  errors,
  onChange,
}: PartProps & { aircraft?: Aircraft }) {
  const flights = useLogbook((logbook) => logbook.flights);
  return (
    <>
      <TypedChoiceRow
        name="dutyPosition"
        likely={dutyChoices(flights)}
        value={part.dutyPosition}
        onChange={(dutyPosition) => onChange(() => ({ dutyPosition }))}
        error={errors?.dutyPosition?.message}
      />
      <SeatRow
        designation={aircraft?.designation ?? ''}
        value={part.crewSeat}
        onChange={(crewSeat) => onChange(() => ({ crewSeat }))}
      />
    </>
  );
}

type SeatRowProps = {
  designation: string;
  value: CrewSeat | null;
  onChange: (seat: CrewSeat) => void;
};

function SeatRow({ designation, value, onChange }: SeatRowProps) {
  const [open, setOpen] = useState(false);
  const seats = [...new Set([...seatChoices(designation), value ?? 'other'])].map((seat) => ({
    value: seat,
    label: seatLabel(seat),
  }));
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
