import {
  countOf,
  describeRenewal,
  type EnteredPart,
  findAlreadyLogged,
  type FlightDraft,
  type flightDraftSchema,
  formatHours,
  looksTooLong,
  type Sortie,
  sortieTenths,
  totalTenths,
} from '@rotorbook/domain';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLogbook } from '@/store/logbookStore';
import { useToday } from '@/store/useToday';
import type { StatusColor } from '@/theme';
import { Button } from '@/ui/Button';
import { useFormScope } from '@/ui/FormScope';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Stat } from '@/ui/Stat';
import { StatusBadge } from '@/ui/StatusBadge';
import { TextLink } from '@/ui/TextLink';

/** Wraps the link onto two lines, which leaves a small phone the room for Save. */
const NEXT_LEG_WIDTH = 104;

type OutlookProps = {
  schema: ReturnType<typeof flightDraftSchema>;
  draft: FlightDraft;
  /** The flight being edited, or the leg before. */
  known?: Sortie;
  /** Whether Save has been pressed, after which what is wrong is counted here. */
  submitted: boolean;
};

type FlightDockProps = OutlookProps & {
  entered: EnteredPart[];
  busy: boolean;
  failure?: string;
  onSave: () => void;
  onNextLeg?: () => void;
};

export function FlightDock({
  entered,
  busy,
  failure,
  onSave,
  onNextLeg,
  ...outlook
}: FlightDockProps) {
  const { fontScale } = useWindowDimensions();
  const { submit } = useFormScope();
  const total = totalTenths(sortieTenths(entered));
  return (
    <>
      {failure ? <Notice tone="red" message={failure} /> : null}
      {!failure && (total > 0 || outlook.submitted) && <Outlook {...outlook} />}
      <Row gap="sm" wrap>
        <View role="group" aria-label="Total" style={styles.total}>
          <Stat label="Total" value={`${formatHours(total)} h`} />
        </View>
        {onNextLeg && (
          <TextLink
            label="Save and add next leg"
            onPress={() => submit(onNextLeg)}
            style={{ width: NEXT_LEG_WIDTH * fontScale }}
          />
        )}
        <Button label="Save flight" grow busy={busy} onPress={onSave} />
      </Row>
    </>
  );
}

/** What saving would do. Only a draft that would be saved as it stands may promise a renewal. */
function Outlook({ schema, draft, known, submitted }: OutlookProps) {
  const logbook = useLogbook();
  const today = useToday();

  const outlook = (): { status: StatusColor; label: string } | null => {
    const { data: parts, error } = schema.safeParse(draft);
    if (error) {
      const fields = new Set(error.issues.map(({ path }) => path.join())).size;
      return submitted ? { status: 'red', label: `${countOf(fields, 'field')} to correct` } : null;
    }
    if (findAlreadyLogged(parts, logbook.flights, known))
      return { status: 'amber', label: 'Looks already logged' };
    if (looksTooLong(parts))
      return { status: 'amber', label: 'A long flight: check the decimal point' };
    const renewal = describeRenewal(parts, logbook, today);
    return renewal ? { status: 'green', label: renewal } : null;
  };
  const badge = outlook();

  return (
    badge && (
      <Row role="status">
        <StatusBadge {...badge} />
      </Row>
    )
  );
}

const styles = StyleSheet.create({
  total: { minWidth: 64 },
});
