import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Aircraft,
  type AircraftFields,
  aircraftFormSchema,
  currencyTemplatesFor,
  findAircraftNamed,
  standardModel,
  TEMPLATE_CAUTION,
  type TemplateId,
} from '@rotorbook/domain';
import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { newId } from '@/services/ids';
import { saveRecords } from '@/store/logbookActions';
import { useLogbook } from '@/store/logbookStore';
import { offerReminders } from '@/store/reminderStore';
import { useToday } from '@/store/useToday';
import { RowGroup } from '@/ui/RowGroup';
import { Sheet } from '@/ui/Sheet';
import { SubmitButton } from '@/ui/SubmitButton';
import { useAttempt } from '@/ui/useAttempt';

import { AircraftInputs } from './AircraftInputs';
import { currencyEdits } from './catalogEdits';
import { CurrencyOffer } from './CurrencyOffer';

type NewAircraftSheetProps = {
  /** Turn it off where the aircraft may not be one that is still flown. */
  offersCurrency?: boolean;
  onClose: () => void;
  onCreated?: (aircraft: Aircraft) => void;
};

/** Adds an aircraft with its currency. Naming an archived one restores it instead. */
export function NewAircraftSheet({
  offersCurrency = true,
  onClose,
  onCreated,
}: NewAircraftSheetProps) {
  const today = useToday();
  const fleet = useLogbook((logbook) => logbook.aircraft);
  const requirements = useLogbook((logbook) => logbook.requirements);
  const { attempt, ...progress } = useAttempt();
  const [declined, setDeclined] = useState<TemplateId[]>([]);
  const form = useForm({
    resolver: zodResolver(aircraftFormSchema(fleet.filter((each) => !each.archived))),
    defaultValues: { designation: '', simulator: false },
  });
  const { isDirty } = useFormState({ control: form.control });
  const [designation, simulator = false] = useWatch({
    control: form.control,
    name: ['designation', 'simulator'],
  });

  const archived = findAircraftNamed(
    fleet.filter((each) => each.archived),
    designation,
  );
  const offered = offersCurrency
    ? currencyTemplatesFor(archived ?? { designation, simulator }, requirements)
    : [];

  const add = async (typed: AircraftFields) => {
    const aircraft = archived ?? {
      ...typed,
      id: newId(),
      designation: standardModel(typed.designation),
    };
    const wanted = offered.filter((id) => !declined.includes(id));
    const [saved] = await saveRecords([
      { kind: 'aircraft', fields: { ...aircraft, archived: false } },
      ...currencyEdits(aircraft.id, wanted, today),
    ]);
    onClose();
    if (saved?.kind === 'aircraft') onCreated?.(saved.record);
    if (wanted.length > 0) void offerReminders();
  };
  const submit = () => attempt(form.handleSubmit(add));

  const label = archived ? `Restore ${archived.designation}` : 'Add aircraft';
  return (
    <Sheet
      title="New aircraft"
      unsaved={isDirty}
      onClose={onClose}
      footer={<SubmitButton label={label} onPress={submit} {...progress} />}
    >
      <AircraftInputs form={form} isNew onSubmit={submit} />
      {offered.length > 0 && (
        <RowGroup footnote={TEMPLATE_CAUTION}>
          <CurrencyOffer templates={offered} declined={declined} onChange={setDeclined} />
        </RowGroup>
      )}
    </Sheet>
  );
}
