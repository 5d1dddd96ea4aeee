import { detailsForAircraft, dutyChoices, missionChoices, tailChoices } from '@rotorbook/domain';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useLogbook } from '@/store/logbookStore';
import { space } from '@/theme';
import { Card } from '@/ui/Card';

import type { FlightForm } from '../flightForm';
import { AircraftChoiceRow } from './AircraftChoiceRow';
import { DateRow } from './DateRow';
import { SeatRow } from './SeatRow';
import { TypedChoiceRow } from './TypedChoiceRow';

type DetailsCardProps = { form: FlightForm; isNew: boolean };

export function DetailsCard({ form: { control, getValues, setValue }, isNew }: DetailsCardProps) {
  const flights = useLogbook((logbook) => logbook.flights);
  const {
    field: { value: aircraftId, onChange },
    fieldState,
  } = useController({ control, name: 'aircraftId' });
  const designation = useLogbook(
    (logbook) => logbook.aircraftById.get(aircraftId)?.designation ?? '',
  );

  const chooseAircraft = (id: string) => {
    // On a saved flight this corrects the model, and the rest stays as it was flown.
    if (isNew) {
      const details = detailsForAircraft(getValues(), id, flights);
      setValue('tailNumber', details.tailNumber);
      setValue('dutyPosition', details.dutyPosition, {
        shouldValidate: details.dutyPosition !== '',
      });
      setValue('crewSeat', details.crewSeat);
    }
    onChange(id);
  };

  return (
    <Card style={styles.card}>
      <DateRow control={control} />
      <AircraftChoiceRow
        value={aircraftId}
        onChange={chooseAircraft}
        error={fieldState.error?.message}
      />
      <TypedChoiceRow
        control={control}
        name="tailNumber"
        likely={tailChoices(flights, aircraftId)}
      />
      <TypedChoiceRow control={control} name="mission" likely={missionChoices(flights)} />
      <TypedChoiceRow control={control} name="dutyPosition" likely={dutyChoices(flights)} />
      <SeatRow control={control} designation={designation} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: space.sm },
});
