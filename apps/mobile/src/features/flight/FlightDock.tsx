import {
  countOf,
  describeRenewal,
  enteredTenths,
  findAlreadyLogged,
  type Flight,
  type FlightDraft,
  flightDraftSchema,
  formatHours,
  looksTooLong,
  totalTenths,
} from '@rotorbook/domain';
import { StyleSheet, View } from 'react-native';

import { useLogbook } from '@/store/logbookStore';
import { useToday } from '@/store/useToday';
import type { StatusColor } from '@/theme';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Stat } from '@/ui/Stat';
import { StatusBadge } from '@/ui/StatusBadge';

type FlightDockProps = {
  id: string;
  draft: FlightDraft;
  editing?: Flight;
  /** Whether Save has been pressed, after which what is wrong is counted here. */
  submitted: boolean;
  busy: boolean;
  failure?: string;
  onSave: () => void;
};

export function FlightDock({
  id,
  draft,
  editing,
  submitted,
  busy,
  failure,
  onSave,
}: FlightDockProps) {
  const logbook = useLogbook();
  const today = useToday();
  const tenths = enteredTenths(draft.hours, logbook.aircraftById.get(draft.aircraftId)?.simulator);

  // Only a draft that would be saved as it stands may promise a renewal.
  const outlook = (): { status: StatusColor; label: string } | null => {
    const { data, error } = flightDraftSchema(today, logbook.aircraft).safeParse(draft);
    if (error) {
      const fields = new Set(error.issues.map(({ path }) => path.join())).size;
      return submitted ? { status: 'red', label: `${countOf(fields, 'field')} to correct` } : null;
    }
    if (findAlreadyLogged({ ...data, id }, logbook.flights, editing))
      return { status: 'amber', label: 'Looks already logged' };
    if (looksTooLong(data))
      return { status: 'amber', label: 'A long flight: check the decimal point' };
    const renewal = describeRenewal({ ...data, id }, logbook, today);
    return renewal ? { status: 'green', label: renewal } : null;
  };
  const badge = outlook();

  return (
    <>
      {failure ? <Notice tone="red" message={failure} /> : null}
      {badge && !failure && (
        <Row role="status">
          <StatusBadge {...badge} />
        </Row>
      )}
      <Row gap="md">
        <View role="group" aria-label="Total" style={styles.total}>
          <Stat label="Total" value={`${formatHours(totalTenths(tenths))} h`} />
        </View>
        <Button label="Save flight" grow busy={busy} onPress={onSave} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  total: { minWidth: 64 },
});
