import {
  formatDay,
  formatHours,
  SEAT_LABELS,
  totalTenths,
  type ImportFlight,
} from '@rotorbook/domain';
import { StyleSheet } from 'react-native';

import { timePills } from '@/features/flight';
import { haptic } from '@/services/haptics';
import { corners, space, useTheme } from '@/theme';
import { CheckMark } from '@/ui/CheckMark';
import { Column } from '@/ui/Column';
import { Pill } from '@/ui/Pill';
import { Row } from '@/ui/Row';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

import { ROW_STATUS_LABELS } from '../importWords';
import type { ChosenRow } from './useRowChoices';

type RowFlightProps = Pick<ChosenRow, 'status' | 'ticked'> & {
  flight: ImportFlight;
  onToggle: () => void;
};

/** A previewed flight as one checkbox. */
export function RowFlight({ flight, status, ticked, onToggle }: RowFlightProps) {
  const { accents } = useTheme();
  const day = formatDay(flight.date);
  const hours = formatHours(totalTenths(flight.tenths));
  const seat = flight.crewSeat === 'other' ? '' : SEAT_LABELS[flight.crewSeat];
  const details = [
    flight.aircraft,
    flight.tailNumber,
    flight.mission,
    flight.dutyPosition,
    seat,
  ].filter(Boolean);
  const pills = [
    ...timePills(flight.tenths),
    ...flight.tags.map((label) => ({ label, swatch: accents.action })),
  ];
  const spoken = [
    ROW_STATUS_LABELS[status],
    day,
    `${hours} hours`,
    ...details,
    ...pills.map((pill) => pill.label),
  ];
  const toggle = () => {
    haptic('select');
    onToggle();
  };

  return (
    <Tappable
      role="checkbox"
      aria-checked={ticked}
      aria-label={spoken.join(', ')}
      onPress={toggle}
      style={styles.row}
    >
      <CheckMark checked={ticked} />
      <Column gap="xxs" grow>
        <Row gap="xs" wrap>
          <Text weight="bold">{day}</Text>
          <Pill
            label={ROW_STATUS_LABELS[status]}
            icon={status === 'new' ? 'add-circle' : 'copy-outline'}
            swatch={status === 'new' ? accents.action : undefined}
          />
        </Row>
        <Text variant="caption" tone="secondary">
          {details.join('\u00a0· ')}
        </Text>
        <Row gap="xxs" wrap>
          {pills.map((pill, index) => (
            <Pill key={index} {...pill} />
          ))}
        </Row>
        {flight.notes ? (
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {flight.notes}
          </Text>
        ) : null}
      </Column>
      <Text variant="number" tone={ticked ? 'primary' : 'secondary'} maxFontSizeMultiplier={1.4}>
        {hours}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: corners.card,
    outlineOffset: -3,
  },
});
