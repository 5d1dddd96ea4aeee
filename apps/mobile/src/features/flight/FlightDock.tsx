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
import { useDeferredValue } from 'react';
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
import { usePaneWidth } from '@/ui/usePane';

const NEXT_LEG = 'Save and add next leg';

/** Wraps the link onto two lines, which leaves a small phone the room for Save. */
const NEXT_LEG_WIDTH = 104;

const NEXT_LEG_FROM = 340;

/** Whether the dock's one line has room for the next leg. A second would crowd out the form. */
export function useDocksNextLeg(): boolean {
  const { fontScale } = useWindowDimensions();
  return usePaneWidth() >= NEXT_LEG_FROM * fontScale;
}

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
  draft,
  schema,
  known,
  submitted,
}: FlightDockProps) {
  // A keystroke shows in the total without waiting for the currencies to be judged.
  const judged = useDeferredValue(draft);
  const { fontScale } = useWindowDimensions();
  const { submit } = useFormScope();
  const total = totalTenths(sortieTenths(entered));
  return (
    <>
      {failure ? <Notice tone="red" message={failure} /> : null}
      {!failure && (total > 0 || submitted) && (
        <Outlook schema={schema} draft={judged} known={known} submitted={submitted} />
      )}
      <Row gap="sm" wrap>
        <View role="group" aria-label="Total" style={styles.total}>
          <Stat label="Total" value={`${formatHours(total)} h`} />
        </View>
        {onNextLeg && (
          <TextLink
            label={NEXT_LEG}
            onPress={() => submit(onNextLeg)}
            style={{ width: NEXT_LEG_WIDTH * fontScale }}
          />
        )}
        <Button label="Save flight" grow busy={busy} onPress={onSave} />
      </Row>
    </>
  );
}

/** Ends the form where the dock has no room for it. */
export function NextLegButton({ onPress }: { onPress: () => void }) {
  const { submit } = useFormScope();
  return <Button label={NEXT_LEG} variant="secondary" onPress={() => submit(onPress)} />;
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
