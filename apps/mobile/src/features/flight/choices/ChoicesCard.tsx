import {
  type Aircraft,
  type FlightDraft,
  formatSeat,
  missionChoices,
  tailChoices,
  withAircraft,
} from '@rotorbook/domain';
import { useState } from 'react';
import type { FieldErrors } from 'react-hook-form';

import { useLogbook } from '@/store/logbookStore';
import { usePreferences } from '@/store/preferenceStore';
import { corners, space, themed } from '@/theme';
import { Caption } from '@/ui/Caption';
import { Card } from '@/ui/Card';
import { Folded } from '@/ui/Folded';
import { Row } from '@/ui/Row';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

import { type ChangeDraft, partChanger } from '../flightForm';
import { AircraftChoiceRow } from './AircraftChoiceRow';
import { CrewRows } from './CrewRows';
import { DateRow } from './DateRow';
import { TypedChoiceRow } from './TypedChoiceRow';

type ChoicesProps = {
  draft: FlightDraft;
  aircraft?: Aircraft;
  isNew: boolean;
  errors: FieldErrors<FlightDraft>;
  onChange: ChangeDraft;
};

/** The date, over the choices remembered from the last flight: one line, until it is tapped. */
export function ChoicesCard(props: ChoicesProps) {
  const { draft, aircraft, errors, onChange } = props;
  const styles = useStyles();
  const [open, setOpen] = useState(!aircraft || !draft.parts[0]?.dutyPosition);
  // A new part needs the room for its duty and hours.
  const [partCount, setPartCount] = useState(draft.parts.length);
  if (partCount !== draft.parts.length) {
    setPartCount(draft.parts.length);
    if (aircraft && partCount < draft.parts.length) setOpen(false);
  }

  const [only] = draft.parts.length === 1 ? draft.parts : [];
  const model = aircraft?.designation ?? 'No aircraft';
  const chosen = [
    draft.tailNumber,
    ...new Set(draft.parts.map((part) => part.mission)),
    ...(only ? [only.dutyPosition, formatSeat(only.crewSeat)] : []),
  ].filter(Boolean);

  return (
    <Card style={styles.card}>
      <DateRow
        value={draft.date}
        error={errors.date?.message}
        onChange={(date) => onChange({ date })}
      />
      {!open && (
        <Tappable
          aria-label={`Change ${[model, ...chosen].join(', ')}`}
          aria-expanded={false}
          onPress={() => setOpen(true)}
          style={styles.line}
        >
          <Row justify="space-between">
            <Text weight="bold">{model}</Text>
            <Caption tone="action" weight="semibold" style={styles.change}>
              Change
            </Caption>
          </Row>
          <Caption>{chosen.join('\u00a0· ')}</Caption>
        </Tappable>
      )}
      <Folded
        open={open}
        valid={Object.keys(errors).length === 0}
        onOpen={() => setOpen(true)}
        style={styles.rows}
      >
        <ChoiceRows {...props} />
      </Folded>
    </Card>
  );
}

function ChoiceRows({ draft, aircraft, isNew, errors, onChange }: ChoicesProps) {
  const flights = useLogbook((logbook) => logbook.flights);
  const hoursMode = usePreferences((preferences) => preferences.hoursMode);
  const [first] = draft.parts;
  if (!first) return null;

  const chooseAircraft = (aircraftId: string) =>
    onChange((now) => withAircraft(now, { aircraftId, isNew, hoursMode }, useLogbook.getState()));
  const chooseMission = (mission: string) =>
    onChange(({ parts }) => ({ parts: parts.map((part) => ({ ...part, mission })) }));

  return (
    <>
      <AircraftChoiceRow
        value={draft.aircraftId}
        onChange={chooseAircraft}
        error={errors.aircraftId?.message}
      />
      <TypedChoiceRow
        name="tailNumber"
        likely={tailChoices(flights, draft.aircraftId)}
        value={draft.tailNumber}
        onChange={(tailNumber) => onChange({ tailNumber })}
        error={errors.tailNumber?.message}
      />
      {(!aircraft?.civil || first.mission !== '') && (
        <TypedChoiceRow
          name="mission"
          likely={missionChoices(flights)}
          value={first.mission}
          onChange={chooseMission}
          error={errors.parts?.[0]?.mission?.message}
        />
      )}
      {draft.parts.length === 1 && (
        <CrewRows
          part={first}
          aircraft={aircraft}
          errors={errors.parts?.[0]}
          onChange={partChanger(onChange, first.id)}
        />
      )}
    </>
  );
}

const useStyles = themed(({ colors }) => ({
  card: { gap: 6, paddingVertical: space.sm },
  rows: { gap: 6 },
  change: { flexShrink: 0 },
  line: {
    marginTop: 6,
    marginBottom: -space.sm,
    marginHorizontal: -space.md,
    paddingVertical: 10,
    paddingHorizontal: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    borderBottomLeftRadius: corners.card,
    borderBottomRightRadius: corners.card,
  },
}));
