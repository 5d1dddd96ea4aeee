import {
  broughtForwardDraftTenths,
  coverageWords,
  coversFlight,
  formatHours,
  hoursBeyondEntry,
  totalsOf,
  totalTenths,
  type BroughtForwardDraft,
} from '@rotorbook/domain';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Stat } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { useLogbook } from '@/store/logbookStore';

type BroughtForwardDockProps = { busy: boolean; failure?: string; onSave: () => void };

export function BroughtForwardDock({ busy, failure, onSave }: BroughtForwardDockProps) {
  const { control } = useFormContext<BroughtForwardDraft>();
  const { errors } = useFormState({ control });
  const [aircraftId, asOf, tenths] = useWatch({ control, name: ['aircraftId', 'asOf', 'tenths'] });
  const flights = useLogbook((logbook) => logbook.flights);

  const entered = broughtForwardDraftTenths(tenths);
  const total = totalTenths(entered);
  const covered = totalsOf(flights.filter((flight) => coversFlight({ aircraftId, asOf }, flight)));
  // Until hours are typed there is nothing for the logged flights to exceed.
  const held = total > 0 ? entered : covered;
  const coverage = coverageWords(held, covered);
  return (
    <>
      {failure ? <Notice tone="red" message={failure} /> : null}
      {Object.keys(errors).length > 0 ? (
        <FieldError message="Correct the marked fields above" />
      ) : (
        coverage !== null && (
          <Text
            variant="caption"
            tone={hoursBeyondEntry(held, covered).length > 0 ? 'amber' : 'secondary'}
          >
            {coverage}
          </Text>
        )
      )}
      <Row gap="md">
        <Stat label="Total" value={`${formatHours(total)} h`} />
        <Button label="Save totals" grow busy={busy} onPress={onSave} />
      </Row>
    </>
  );
}
