import {
  AIRCRAFT_CLASS_LABELS,
  AIRCRAFT_CLASSES,
  CREW_SEATS,
  dutyChoices,
  SEAT_LABELS,
} from '@rotorbook/domain';
import { useController, useWatch } from 'react-hook-form';

import { useLogbook } from '@/store/logbookStore';
import { FoldAway } from '@/ui/FoldAway';

import { NarrowingChips } from '../NarrowingChips';
import type { RequirementControl } from './requirementForm.types';

const SEATS = CREW_SEATS.map((value) => ({ value, label: SEAT_LABELS[value] }));
const CLASSES = AIRCRAFT_CLASSES.map((value) => ({ value, label: AIRCRAFT_CLASS_LABELS[value] }));

type RequirementCrewFoldProps = { control: RequirementControl };

export function RequirementCrewFold({ control }: RequirementCrewFoldProps) {
  const [seats, duties, aircraftClass] = useWatch({
    control,
    name: ['seats', 'duties', 'aircraftClass'],
  });
  const summary = [
    seats.map((seat) => SEAT_LABELS[seat]).join('/') || 'Any seat',
    duties.join('/') || 'any duty',
    aircraftClass && AIRCRAFT_CLASS_LABELS[aircraftClass].toLowerCase(),
  ];
  return (
    <FoldAway title="Seat, duty and class" summary={summary.filter(Boolean).join(' · ')}>
      <CrewFields control={control} />
    </FoldAway>
  );
}

function CrewFields({ control }: RequirementCrewFoldProps) {
  const flights = useLogbook((logbook) => logbook.flights);
  const { value: seats, onChange: setSeats } = useController({ control, name: 'seats' }).field;
  const {
    field: { value: duties, onChange: setDuties },
    fieldState,
  } = useController({ control, name: 'duties' });
  const { value: aircraftClass, onChange: setClass } = useController({
    control,
    name: 'aircraftClass',
  }).field;
  return (
    <>
      <NarrowingChips
        label="Seat"
        anyLabel="Any seat"
        options={SEATS}
        value={seats}
        onChange={setSeats}
      />
      <NarrowingChips
        label="Duty"
        anyLabel="Any duty"
        options={[...new Set([...dutyChoices(flights), ...duties])].map((value) => ({
          value,
          label: value,
        }))}
        value={duties}
        onChange={setDuties}
        error={fieldState.error?.message}
      />
      <NarrowingChips
        label="Class"
        anyLabel="Any class"
        options={CLASSES}
        value={aircraftClass ? [aircraftClass] : []}
        onChange={(chosen) => setClass(chosen.at(-1) ?? null)}
      />
    </>
  );
}
