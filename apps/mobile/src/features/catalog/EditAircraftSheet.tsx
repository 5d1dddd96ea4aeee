import {
  type Aircraft,
  aircraftFormSchema,
  currencyOffers,
  hasFlownHours,
  hasHours,
  requirementsNeedingAircraft,
} from '@rotorbook/domain';

import { useDraft } from '@/shell/forms/useDraft';
import { useRecordForm } from '@/shell/forms/useRecordForm';
import { useLogbook } from '@/store/logbookStore';
import { useToday } from '@/store/useToday';
import { Sheet } from '@/ui/Sheet';
import { SubmitButton } from '@/ui/SubmitButton';

import { AircraftInputs } from './AircraftInputs';
import { CatalogActions } from './CatalogActions';

type EditAircraftSheetProps = { aircraft: Aircraft; onClose: () => void };

export function EditAircraftSheet({ aircraft, onClose }: EditAircraftSheetProps) {
  const logbook = useLogbook();
  const today = useToday();
  const { id, updatedAt, deleted, ...saved } = aircraft;
  const { form, changed, submit, busy, failure } = useRecordForm({
    name: `aircraft/${id}`,
    noun: 'aircraft',
    schema: aircraftFormSchema({
      others: logbook.aircraft.filter((each) => each.id !== id),
      hasFlownHours: !aircraft.simulator && hasFlownHours(logbook, id),
    }),
    saved,
    edits: (fields) => [{ kind: 'aircraft', fields: { ...fields, id } }],
  });
  const { draft, errors, change } = useDraft(form);
  const saveAndClose = () => submit((save) => save().then(onClose));

  return (
    <Sheet
      title="Edit aircraft"
      unsaved={changed}
      onClose={onClose}
      footer={<SubmitButton label="Save" onPress={saveAndClose} busy={busy} failure={failure} />}
    >
      <AircraftInputs
        id={id}
        aircraft={draft}
        errors={errors}
        onChange={change}
        onSubmit={saveAndClose}
      />
      <CatalogActions
        item={{ kind: 'aircraft', id, name: draft.designation.trim(), archived: aircraft.archived }}
        requirements={requirementsNeedingAircraft(logbook, id)}
        offers={aircraft.archived ? currencyOffers({ ...draft, id }, logbook, today) : []}
        deletion={hasHours(logbook, id) ? undefined : 'No hours are logged in it.'}
        submit={submit}
        onDone={onClose}
      />
    </Sheet>
  );
}
