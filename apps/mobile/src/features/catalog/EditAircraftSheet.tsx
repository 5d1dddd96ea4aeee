import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Aircraft,
  type AircraftFields,
  aircraftFormSchema,
  requirementsNeedingAircraft,
} from '@rotorbook/domain';
import { useForm, useFormState } from 'react-hook-form';

import { saveRecord } from '@/store/logbookActions';
import { useLogbook } from '@/store/logbookStore';
import { RowGroup } from '@/ui/RowGroup';
import { Sheet } from '@/ui/Sheet';
import { SubmitButton } from '@/ui/SubmitButton';
import { useAttempt } from '@/ui/useAttempt';

import { AircraftInputs } from './AircraftInputs';
import { ArchiveRow } from './ArchiveRow';

type EditAircraftSheetProps = { aircraft: Aircraft; onClose: () => void };

export function EditAircraftSheet({ aircraft, onClose }: EditAircraftSheetProps) {
  const logbook = useLogbook();
  const { attempt, ...progress } = useAttempt();
  const { id, designation, simulator, archived } = aircraft;
  const others = logbook.aircraft.filter((each) => each.id !== id);
  const hasFlownHours =
    !simulator &&
    logbook.flights.some((flight) => flight.aircraftId === id && flight.tenths.sim === 0);
  const form = useForm({
    resolver: zodResolver(aircraftFormSchema(others, hasFlownHours)),
    defaultValues: { designation, simulator, archived },
  });
  const { isDirty } = useFormState({ control: form.control });

  const save = async (fields: AircraftFields) => {
    await saveRecord('aircraft', { ...fields, id });
    onClose();
  };
  const submit = () => attempt(form.handleSubmit(save));

  return (
    <Sheet
      title="Edit aircraft"
      unsaved={isDirty}
      onClose={onClose}
      footer={<SubmitButton label="Save" onPress={submit} {...progress} />}
    >
      <AircraftInputs form={form} onSubmit={submit} />
      <RowGroup>
        <ArchiveRow
          item={{ kind: 'aircraft', fields: aircraft }}
          requirements={requirementsNeedingAircraft(logbook, id)}
          onDone={onClose}
        />
      </RowGroup>
    </Sheet>
  );
}
