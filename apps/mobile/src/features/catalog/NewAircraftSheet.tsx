import {
  type Aircraft,
  type AircraftFields,
  aircraftFormSchema,
  currencyOffers,
  findAircraftNamed,
  newAircraftFields,
  standardModel,
} from '@rotorbook/domain';

import { useDraft } from '@/shell/forms/useDraft';
import { useRecordForm } from '@/shell/forms/useRecordForm';
import { useLogbook } from '@/store/logbookStore';
import { offerReminders } from '@/store/reminderStore';
import { useToday } from '@/store/useToday';
import { Sheet } from '@/ui/Sheet';
import { SubmitButton } from '@/ui/SubmitButton';

import { AircraftInputs } from './AircraftInputs';
import { type CurrencyChoices, currencyEdits, CurrencySwitches } from './CurrencySwitches';

type NewAircraft = AircraftFields & { currencies: CurrencyChoices };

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
  const logbook = useLogbook();
  const archivedNamed = ({ designation }: AircraftFields) =>
    findAircraftNamed(
      logbook.aircraft.filter((each) => each.archived),
      designation,
    );
  const offersFor = (typed: AircraftFields, id: string) =>
    offersCurrency ? currencyOffers(archivedNamed(typed) ?? { ...typed, id }, logbook, today) : [];

  const { form, changed, newId, submit, busy, failure } = useRecordForm({
    name: 'aircraft/new',
    noun: 'aircraft',
    schema: aircraftFormSchema<NewAircraft>({ others: logbook.aircraft, isNew: true }),
    start: { ...newAircraftFields(''), currencies: {} },
    edits: ({ currencies, ...typed }, id) => {
      const archived = archivedNamed(typed);
      const fields = archived
        ? { id: archived.id, archived: false }
        : { ...typed, id, designation: standardModel(typed.designation) };
      return [{ kind: 'aircraft', fields }, ...currencyEdits(offersFor(typed, id), currencies)];
    },
  });
  const { draft, errors, change } = useDraft(form);

  const add = () =>
    submit(async (save) => {
      const [saved, ...currencies] = await save();
      onClose();
      if (saved?.kind === 'aircraft') onCreated?.(saved.record);
      if (currencies.length > 0) void offerReminders();
    });

  const archived = archivedNamed(draft);
  const label = archived ? `Restore ${archived.designation}` : 'Add aircraft';
  return (
    <Sheet
      title="New aircraft"
      unsaved={changed}
      onClose={onClose}
      footer={<SubmitButton label={label} onPress={add} busy={busy} failure={failure} />}
    >
      <AircraftInputs aircraft={draft} errors={errors} onChange={change} onSubmit={add} />
      <CurrencySwitches
        offers={offersFor(draft, newId)}
        choices={draft.currencies}
        onChange={(currencies) => change({ currencies })}
      />
    </Sheet>
  );
}
